import { TEXT_VARIANTS, type TextVariant } from '@/constants/theme';

/** The mean advance of Inter Bold in place names, rounded up, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.54;

/**
 * Estimates the width of one line, in dp. Layouts are chosen from this instead of a measurement, so
 * that a new name is never drawn for a frame at the wrong size.
 */
export function estimateTextWidth(text: string, variant: TextVariant, textScale: number): number {
  return text.length * TEXT_VARIANTS[variant].fontSize * textScale * CHARACTER_WIDTH_EM;
}
