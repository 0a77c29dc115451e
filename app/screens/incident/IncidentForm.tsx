import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { StyleSheet, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { presentToast } from '@/components/ToastLayer';
import { TypingLockNotice } from '@/components/TypingLockNotice';
import { useDriverServices } from '@/context/services';
import type { IncidentDraft } from '@/database/documents';
import { useTypingLock } from '@/hooks/useTypingLock';
import { incidentFormSchema, MAX_DESCRIPTION_LENGTH } from '@/services/incidents/incidentForm';
import type { IncidentReport } from '@/services/incidents/incidents';

import { IncidentTypeChoice } from './IncidentTypeChoice';
import { OccurrenceCard } from './OccurrenceCard';
import { PhotoField } from './PhotoField';

interface IncidentFormProps {
  report: IncidentReport;
  onClose(): void;
}

export function IncidentForm({ report, onClose }: IncidentFormProps) {
  const { incidents } = useDriverServices();
  const isTypingLocked = useTypingLock();
  const isDraftSaved = useStore(incidents.store, ({ reports }) =>
    reports.some(({ id }) => id === report.id),
  );
  const [step, setStep] = useState<'editing' | 'confirming_delete' | 'not_saved'>('editing');
  const scrollRef = useRef<ScrollView>(null);
  const { control, subscribe, handleSubmit, formState, getValues } = useForm<IncidentDraft>({
    defaultValues: report.draft,
    resolver: zodResolver(incidentFormSchema),
  });
  const occurredAt = useController({ control, name: 'occurredAt' }).field;
  const descriptionLength = useWatch({ control, name: 'description' }).length;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void incidents.saveDraft({ ...report, draft: values }),
      }),
    [subscribe, incidents, report],
  );

  async function submitReport(draft: IncidentDraft) {
    const result = await incidents.submitReport({ ...report, draft });
    if (result !== 'submitted') return setStep('not_saved');
    presentToast({ icon: 'check-circle-outline', tone: 'success', title: 'Report filed' });
    onClose();
  }

  function showFirstError(errors: FieldErrors<IncidentDraft>) {
    if (errors.type) scrollRef.current?.scrollTo({ y: 0 });
  }

  async function deleteDraft() {
    await incidents.deleteDraft(report.id);
    onClose();
  }

  const footer = (
    <>
      {step === 'not_saved' && <Notice title="Couldn’t save the report" detail="Try again." />}
      <Button
        label="Submit report"
        isLoading={formState.isSubmitting}
        onPress={() => void handleSubmit(submitReport, showFirstError)()}
      />
    </>
  );

  return (
    <ScreenFrame
      title="Incident report"
      subtitle={isDraftSaved ? 'Draft saved' : undefined}
      onBack={onClose}
      footer={footer}
      scrollRef={scrollRef}
    >
      <IncidentTypeChoice control={control} />
      <OccurrenceCard
        draft={{ ...report.draft, occurredAt: occurredAt.value }}
        onChangeTime={occurredAt.onChange}
      />
      {isTypingLocked && <TypingLockNotice />}
      <FormTextField
        control={control}
        name="description"
        label="Description"
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
        editable={!isTypingLocked}
        hintText={`${descriptionLength.toLocaleString('en-US')} / 2,000`}
        inputStyle={styles.description}
      />
      <PhotoField
        control={control}
        shiftId={report.shiftId}
        onBeforePick={() => incidents.saveDraft({ ...report, draft: getValues() })}
      />
      {isDraftSaved && (
        <Button
          label="Delete draft"
          variant="text"
          isCompact
          onPress={() => setStep('confirming_delete')}
        />
      )}
      <ConfirmationSheet
        isOpen={step === 'confirming_delete'}
        title="Delete this draft?"
        message="Its text and photos will be removed. Dispatch has not seen it."
        confirmLabel="Delete"
        cancelLabel="Keep draft"
        isDestructive
        onConfirm={deleteDraft}
        onClose={() => setStep('editing')}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 104 },
});
