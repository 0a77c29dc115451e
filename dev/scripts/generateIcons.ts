// Draws the launcher, splash and notification images in assets/ from the logo.
import sharp from 'sharp';

import { COLORS } from '@/constants/theme';

const { accent, gradientEnd, banner, onBanner } = COLORS.day;
const VIEW_SIZE = 88;
const STOP_CENTERS = ['cx="29" cy="66"', 'cx="60" cy="66"'];

const drawStops = (attributes: string) =>
  STOP_CENTERS.map((center) => `<circle ${center} ${attributes}/>`).join('');

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="${accent}"/><stop offset="1" stop-color="${gradientEnd}"/>
    </linearGradient>
    <rect width="${VIEW_SIZE}" height="${VIEW_SIZE}" rx="${cornerRadius}" fill="url(#fill)"/>`;
}

/** The R, centred and scaled. Without `stopColor` the stops are holes, for single-colour icons. */
function drawLetter(scale: number, stopColor = 'none'): string {
  return `<g transform="translate(44 44) scale(${scale}) translate(-44 -45)">
    <mask id="holes" maskUnits="userSpaceOnUse" x="0" y="0" width="88" height="88">
      <rect width="88" height="88" fill="white"/>${drawStops('r="6" fill="black"')}
    </mask>
    <path d="M29 66V22h19a13 13 0 0 1 0 26h-5l17 18" mask="url(#holes)" fill="none"
      stroke="${onBanner}" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>
    ${drawStops(`r="6" fill="${stopColor}" stroke="${onBanner}" stroke-width="4"`)}
  </g>`;
}

/** A launcher may crop an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.68;

const IMAGES = [
  { name: 'icon', sizePx: 1024, content: drawBackground(0) + drawLetter(1, banner) },
  { name: 'splash-icon', sizePx: 512, content: drawBackground(22) + drawLetter(1, banner) },
  { name: 'adaptive-icon-background', sizePx: 512, content: drawBackground(0) },
  { name: 'adaptive-icon-foreground', sizePx: 512, content: drawLetter(ADAPTIVE_SCALE, banner) },
  { name: 'adaptive-icon-monochrome', sizePx: 512, content: drawLetter(ADAPTIVE_SCALE) },
  { name: 'notification-icon', sizePx: 96, content: drawLetter(1.4) },
];

for (const { name, sizePx, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="0 0 ${VIEW_SIZE} ${VIEW_SIZE}">${content}</svg>`;
  void sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
