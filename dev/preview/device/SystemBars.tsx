import { useEffect, useState, type CSSProperties } from 'react';
import { useWindowDimensions } from 'react-native';

import { DEVICE_MODELS, type DeviceModel } from './deviceModels';

const PIXEL_RATIO = 3;
const CLOCK_REFRESH_INTERVAL_MS = 1000;

/**
 * A desktop browser resolves `env(safe-area-inset-*)` to 0. These rules give an element that is
 * padded by those values the insets of the device model whose size the window has.
 */
const SAFE_AREA_CSS = Object.values(DEVICE_MODELS)
  .map(
    ({ width, height, insets: { top, right, bottom, left } }) =>
      `@media (width: ${width}px) and (height: ${height}px) {
        [style*='safe-area-inset'] { padding: ${top}px ${right}px ${bottom}px ${left}px !important; }
      }`,
  )
  .join('\n');

/** Whatever the mask covers turns black on a light screen and white on a dark one. */
const CONTRASTING_OVERLAY: CSSProperties = {
  position: 'fixed',
  zIndex: 10_000,
  pointerEvents: 'none',
  backdropFilter: 'grayscale(1) invert(1) contrast(50)',
};

function drawStatusBarMask({ width, insets }: DeviceModel, clockText: string): string {
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXEL_RATIO;
  canvas.height = insets.top * PIXEL_RATIO;
  const context = canvas.getContext('2d')!;
  const hasNotch = insets.top > 30;
  const marginPx = hasNotch ? 36 : 16;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(0, insets.top / 2 + (hasNotch ? 3 : 0));
  context.font = `${hasNotch ? 16 : 13}px Inter_600SemiBold, sans-serif`;
  context.textBaseline = 'middle';
  context.fillText(clockText, marginPx, 1);

  context.translate(width - marginPx, 0);
  context.roundRect(-24, -5.5, 22, 11, 3);
  context.roundRect(-1, -2, 1.5, 4, 1);
  [4, 6, 8.5, 11].forEach((barHeight, index) =>
    context.roundRect(-50 + index * 4.5, 5.5 - barHeight, 3, barHeight, 1),
  );
  context.fill();
  return canvas.toDataURL();
}

interface SystemBarsProps {
  getClockText(): string;
}

/** The status bar, the home bar and the safe-area insets of the simulated device. */
export function SystemBars({ getClockText }: SystemBarsProps) {
  const { width, height } = useWindowDimensions();
  const model = Object.values(DEVICE_MODELS).find(
    (candidate) => candidate.width === width && candidate.height === height,
  );
  const [statusBarMask, setStatusBarMask] = useState<string | null>(null);

  useEffect(() => {
    if (!model?.insets.top) return;
    const redrawMask = () => setStatusBarMask(drawStatusBarMask(model, getClockText()));
    redrawMask();
    const timer = setInterval(redrawMask, CLOCK_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [model, getClockText]);

  return (
    <>
      <style>{SAFE_AREA_CSS}</style>
      {model && model.insets.top > 0 && statusBarMask && (
        <div
          style={{
            ...CONTRASTING_OVERLAY,
            inset: '0 0 auto',
            height: model.insets.top,
            mask: `url(${statusBarMask}) 0 0 / 100% 100%`,
          }}
        />
      )}
      {model && model.insets.bottom > 0 && (
        <div
          style={{
            ...CONTRASTING_OVERLAY,
            inset: 'auto calc(50% - 67px) 8px',
            height: 5,
            borderRadius: 3,
          }}
        />
      )}
    </>
  );
}
