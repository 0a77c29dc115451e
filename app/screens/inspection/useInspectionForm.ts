import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { ChecklistItem } from '@/api/types';
import { useDriverServices } from '@/context/services';
import type { InspectionDraft } from '@/database/documents';
import { fitDraftToChecklist, inspectionFormSchema } from '@/services/inspections/inspectionForm';
import type { InspectionKind } from '@/services/inspections/inspections';

/** The form's values, which are saved as they change and follow a refreshed checklist. */
export function useInspectionForm(
  kind: InspectionKind,
  items: ChecklistItem[],
  storedDraft: InspectionDraft | null,
) {
  const { inspections } = useDriverServices();
  const [defaultValues] = useState(() => fitDraftToChecklist(storedDraft, items));
  const form = useForm<InspectionDraft>({
    defaultValues,
    resolver: zodResolver(inspectionFormSchema),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void inspections.saveDraft(kind, values),
      }),
    [form, inspections, kind],
  );

  useEffect(() => {
    const values = form.getValues();
    const isSameChecklist = Object.keys(values.answers).join() === items.map(({ id }) => id).join();
    if (!isSameChecklist) form.reset(fitDraftToChecklist(values, items));
  }, [form, items]);

  const answeredCount = useWatch({
    control: form.control,
    name: 'answers',
    compute: (answers) => Object.values(answers).filter(({ result }) => result !== null).length,
  });

  return { form, answeredCount };
}
