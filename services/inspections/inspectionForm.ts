import { z } from 'zod';

import type { ChecklistItem, Defect, InspectionRecord } from '@/api/types';
import type { InspectionAnswer, InspectionDraft, Photo } from '@/database/documents';

export const MAX_NOTE_LENGTH = 500;
const MAX_ODOMETER = 9_999_999;

const UNANSWERED: InspectionAnswer = { result: null, note: '', photos: [] };

/** Reads a whole number typed with or without thousands separators. */
export function parseWholeNumber(text: string): number | null {
  const isWholeNumber = /^(\d+|\d{1,3}([., ]\d{3})+)$/.test(text.trim());
  return isWholeNumber ? Number(text.replace(/\D/g, '')) : null;
}

const wholeNumberText = (max: number, message: string) =>
  z.string().refine((text) => (parseWholeNumber(text) ?? Infinity) <= max, message);

const answerSchema = z
  .object({
    result: z.enum(['pass', 'fail', 'na']).nullable(),
    note: z.string().max(MAX_NOTE_LENGTH),
    photos: z.array(z.custom<Photo>()),
  })
  .refine(({ result }) => result !== null, { path: ['result'], error: 'Check this item' })
  .refine(({ result, note }) => result !== 'fail' || note.trim() !== '', {
    path: ['note'],
    error: 'Say what is wrong',
  });

export const inspectionFormSchema = z.object({
  odometer: wholeNumberText(MAX_ODOMETER, 'Enter the whole number shown'),
  energyPct: wholeNumberText(100, 'Enter 0 to 100'),
  answers: z.record(z.string(), answerSchema),
});

/** Returns `draft` with exactly one answer for each item, since the checklist may have changed. */
export function fitDraftToChecklist(
  draft: InspectionDraft | null,
  items: ChecklistItem[],
): InspectionDraft {
  return {
    odometer: draft?.odometer ?? '',
    energyPct: draft?.energyPct ?? '',
    answers: Object.fromEntries(items.map(({ id }) => [id, draft?.answers[id] ?? UNANSWERED])),
  };
}

/** Returns null for a form that is incomplete. Only a failed item keeps its note and photos. */
export function readInspectionForm(draft: InspectionDraft, items: ChecklistItem[]) {
  const form = inspectionFormSchema.safeParse(fitDraftToChecklist(draft, items)).data;
  if (!form) return null;

  const photos: Photo[] = [];
  const results = items.map(({ id, label, critical }): InspectionRecord['results'][number] => {
    const answer = form.answers[id] ?? UNANSWERED;
    const item = { itemId: id, label, critical, result: answer.result ?? 'na' };
    if (answer.result !== 'fail') return { ...item, note: null, photoIds: [] };
    photos.push(...answer.photos);
    return { ...item, note: answer.note.trim(), photoIds: answer.photos.map((photo) => photo.id) };
  });
  const criticalDefects: Defect[] = results
    .filter(({ critical, result }) => critical && result === 'fail')
    .map(({ itemId, label, note, critical }) => ({ itemId, label, note, critical }));

  return {
    odometer: parseWholeNumber(form.odometer) ?? 0,
    energyPct: parseWholeNumber(form.energyPct) ?? 0,
    results,
    photos,
    criticalDefects,
  };
}
