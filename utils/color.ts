/** Above this relative luminance, black text has more contrast than white (WCAG 2). */
const BLACK_TEXT_MIN_LUMINANCE = 0.179;

function getLinearChannel(hexColor: string, offset: number): number {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

/** Returns black or white, whichever reaches 4.5:1 on `backgroundColor` (`#RRGGBB`). */
export function getReadableTextColor(backgroundColor: string): string {
  const luminance =
    0.2126 * getLinearChannel(backgroundColor, 1) +
    0.7152 * getLinearChannel(backgroundColor, 3) +
    0.0722 * getLinearChannel(backgroundColor, 5);
  return luminance > BLACK_TEXT_MIN_LUMINANCE ? '#000000' : '#FFFFFF';
}
