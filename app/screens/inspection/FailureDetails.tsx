import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '@/api/types';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { PhotoProblemNotice } from '@/components/PhotoProblemNotice';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { PHOTO_ORIGINS } from '@/constants/photoOrigins';
import { SPACING } from '@/constants/theme';
import type { InspectionDraft } from '@/database/documents';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { MAX_NOTE_LENGTH } from '@/services/inspections/inspectionForm';

export interface FailureDetailsProps {
  item: ChecklistItem;
  control: Control<InspectionDraft>;
  shiftId: string;
  isTypingLocked: boolean;
}

/** The note and the optional photo of a failed item. */
export function FailureDetails({ item, control, shiftId, isTypingLocked }: FailureDetailsProps) {
  const { field } = useController({ control, name: `answers.${item.id}.photos` });
  const { pickPhotos, problem, isPicking } = usePhotoPicker(shiftId, field.onChange);
  const [photo] = field.value;
  return (
    <>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name={`answers.${item.id}.note`}
          label="What is wrong?"
          maxLength={MAX_NOTE_LENGTH}
          editable={!isTypingLocked}
          multiline
          isOnCard
          style={styles.fill}
        />
        {photo && (
          <PhotoThumbnail
            fileName={photo.fileName}
            label={`photo of ${item.label}`}
            onRemove={() => field.onChange([])}
            style={styles.photo}
          />
        )}
      </View>
      {!photo && (
        <View style={styles.row}>
          {PHOTO_ORIGINS.map(({ origin, ...button }) => (
            <Button
              key={origin}
              {...button}
              variant="outlined"
              isCompact
              isDisabled={isPicking}
              onPress={() => void pickPhotos(origin, 1)}
              style={styles.fill}
            />
          ))}
        </View>
      )}
      <PhotoProblemNotice problem={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  fill: { flex: 1 },
  photo: { width: 80, marginTop: 6 },
});
