import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PhotoProblemNotice } from '@/components/PhotoProblemNotice';
import { SectionLabel } from '@/components/SectionLabel';
import { Tile } from '@/components/Tile';
import { PHOTO_ORIGINS } from '@/constants/photoOrigins';
import { TEXT_SCALES } from '@/constants/theme';
import type { IncidentDraft, Photo } from '@/database/documents';
import { usePhotoPicker, useRecoveredPhotos } from '@/hooks/usePhotoPicker';
import { MAX_REPORT_PHOTO_COUNT } from '@/services/incidents/incidentForm';
import type { PhotoOrigin } from '@/services/photos/photoSource';

import { PhotoGrid } from './PhotoGrid';

interface PhotoFieldProps {
  control: Control<IncidentDraft>;
  shiftId: string;
  /** Android may end the app while the camera is open. */
  onBeforePick(): Promise<unknown>;
}

export function PhotoField({ control, shiftId, onBeforePick }: PhotoFieldProps) {
  const { field } = useController({ control, name: 'photos' });
  const photos = field.value;
  const freeCount = MAX_REPORT_PHOTO_COUNT - photos.length;
  const addPhotos = (added: Photo[]) => field.onChange([...photos, ...added.slice(0, freeCount)]);
  const { pickPhotos, problem, isPicking } = usePhotoPicker(shiftId, addPhotos);
  useRecoveredPhotos(shiftId, addPhotos);

  async function openPicker(origin: PhotoOrigin) {
    await onBeforePick();
    await pickPhotos(origin, freeCount);
  }

  return (
    <>
      <SectionLabel>{`Photos · ${photos.length} of ${MAX_REPORT_PHOTO_COUNT}`}</SectionLabel>
      <PhotoGrid
        photos={photos}
        onRemove={(removed) => field.onChange(photos.filter(({ id }) => id !== removed.id))}
      >
        {freeCount > 0 &&
          PHOTO_ORIGINS.map(({ origin, label, icon }) => (
            <Tile
              key={origin}
              aria-label={label}
              disabled={isPicking}
              onPress={() => void openPicker(origin)}
              style={styles.tile}
            >
              <Icon name={icon} color={isPicking ? 'textPassed' : 'text'} />
              <AppText variant="label" maxScale={TEXT_SCALES.large}>
                {label}
              </AppText>
            </Tile>
          ))}
      </PhotoGrid>
      <PhotoProblemNotice problem={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, padding: 0 },
});
