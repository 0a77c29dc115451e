import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { ChecklistItem } from '@/api/types';
import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SPACING } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import type { InspectionDraft } from '@/database/documents';
import { useFocusedFieldScroll } from '@/hooks/useFocusedFieldScroll';
import { useRecoveredPhotos } from '@/hooks/usePhotoPicker';
import { useTypingLock } from '@/hooks/useTypingLock';
import { parseWholeNumber } from '@/services/inspections/inspectionForm';
import type { InspectionKind } from '@/services/inspections/inspections';
import type { Shift } from '@/services/shift/shiftRecord';
import { formatCount } from '@/utils/text';

import { ChecklistCard } from './ChecklistCard';
import { VehicleReadings } from './VehicleReadings';
import { useInspectionForm } from './useInspectionForm';

interface InspectionFormProps {
  title: string;
  kind: InspectionKind;
  shift: Shift;
  items: ChecklistItem[];
  storedDraft: InspectionDraft | null;
  onBack(): void;
  onSubmitted(result: 'passed' | 'out_of_service'): void;
}

export function InspectionForm(props: InspectionFormProps) {
  const { title, kind, shift, items, storedDraft, onBack, onSubmitted } = props;
  const { inspections } = useDriverServices();
  const odometerUnit = useAgency().units === 'metric' ? 'km' : 'mi';
  const pre = useStore(inspections.store, (state) => state.pre);
  const isTypingLocked = useTypingLock();
  const { form, answeredCount } = useInspectionForm(kind, items, storedDraft);
  const listRef = useRef<FlashListRef<ChecklistItem>>(null);
  useFocusedFieldScroll(() => listRef.current?.getNativeScrollRef());
  const [step, setStep] = useState<'editing' | 'confirming_odometer' | 'not_saved'>('editing');

  const { vehicle } = shift;
  const lastOdometer = pre?.odometer ?? vehicle.lastOdometer;
  const defects = pre?.results.filter(({ result }) => result === 'fail') ?? vehicle.defects;
  const remainingCount = items.length - answeredCount;

  // The camera was opened from a failed item, which is the last one still without a photo.
  useRecoveredPhotos(shift.id, (photos) => {
    const [itemId] =
      Object.entries(form.getValues('answers')).findLast(
        ([, answer]) => answer.result === 'fail' && answer.photos.length === 0,
      ) ?? [];
    if (itemId) form.setValue(`answers.${itemId}.photos`, photos.slice(0, 1));
  });

  async function submitInspection() {
    const result = await inspections.submitInspection(kind, form.getValues(), items);
    if (result === 'passed' || result === 'out_of_service') onSubmitted(result);
    else setStep('not_saved');
  }

  async function checkOdometer({ odometer }: InspectionDraft) {
    const isLower = (parseWholeNumber(odometer) ?? 0) < (lastOdometer ?? 0);
    if (isLower) setStep('confirming_odometer');
    else await submitInspection();
  }

  function showFirstError({ odometer, energyPct, answers }: FieldErrors<InspectionDraft>) {
    if (odometer || energyPct) return listRef.current?.scrollToTop({ animated: true });
    const index = items.findIndex(({ id }) => answers?.[id]);
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  const footer = (
    <>
      {step === 'not_saved' && <Notice title="Couldn’t save the inspection" detail="Try again." />}
      <Button
        label={remainingCount > 0 ? `${formatCount(remainingCount, 'item')} left` : 'Submit'}
        isDisabled={remainingCount > 0}
        isLoading={form.formState.isSubmitting}
        onPress={() => void form.handleSubmit(checkOdometer, showFirstError)()}
      />
    </>
  );

  return (
    <ScreenFrame
      title={title}
      subtitle={`Bus ${vehicle.fleetNumber} · ${answeredCount} of ${items.length} checked`}
      onBack={onBack}
      subheader={<ProgressBar fraction={answeredCount / Math.max(1, items.length)} />}
      isScrollable={false}
      footer={footer}
    >
      <FlashList
        ref={listRef}
        data={items}
        extraData={isTypingLocked}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <VehicleReadings
            control={form.control}
            energyKind={vehicle.energyKind}
            odometerUnit={odometerUnit}
            defects={defects}
            isTypingLocked={isTypingLocked}
          />
        }
        renderItem={({ item }) => (
          // The key keeps a recycled cell from carrying over another item's field and picker state.
          <ChecklistCard
            key={item.id}
            item={item}
            control={form.control}
            shiftId={shift.id}
            isTypingLocked={isTypingLocked}
          />
        )}
      />
      <ConfirmationSheet
        isOpen={step === 'confirming_odometer'}
        title="Check the odometer"
        message={`The last reading was ${lastOdometer?.toLocaleString('en-US')} ${odometerUnit}. Yours is lower.`}
        confirmLabel="It’s correct, submit"
        cancelLabel="Change reading"
        onConfirm={submitInspection}
        onClose={() => {
          setStep('editing');
          listRef.current?.scrollToTop({ animated: true });
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.gutter, paddingTop: SPACING.md },
});
