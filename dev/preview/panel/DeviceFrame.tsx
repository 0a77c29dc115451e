import { useEffect, useRef, useState } from 'react';

import type { DeviceModel } from '../device/deviceModels';
import { DEVICE_PAGE_QUERY } from '../previewConfig';

export type PreviewDevice = NonNullable<Window['previewDevice']>;

const BEZEL_PX = 10;
const READY_POLL_INTERVAL_MS = 200;

interface DeviceFrameProps {
  model: DeviceModel;
  /** Called again after each restart of the app. */
  onDeviceReady(device: PreviewDevice): void;
}

/** An iframe, so that the app measures a window of the device's size. It shrinks to fit. */
export function DeviceFrame({ model, onDeviceReady }: DeviceFrameProps) {
  const stageRef = useRef<HTMLDivElement>(null);
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [stageSize, setStageSize] = useState({ width: Infinity, height: Infinity });

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setStageSize(entry!.contentRect));
    observer.observe(stageRef.current!);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const timer = setInterval(() => {
      const device = iframeRef.current?.contentWindow?.previewDevice;
      if (device) onDeviceReady(device);
    }, READY_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [onDeviceReady]);

  const { width, height, cornerRadius } = model;
  const scale = Math.min(
    1,
    stageSize.width / (width + 2 * BEZEL_PX),
    stageSize.height / (height + 2 * BEZEL_PX),
  );
  return (
    <div className="stage" ref={stageRef}>
      <iframe
        ref={iframeRef}
        title="Runcard"
        src={DEVICE_PAGE_QUERY}
        allow="autoplay"
        style={{
          width,
          height,
          transform: `translate(-50%, -50%) scale(${scale})`,
          borderWidth: BEZEL_PX,
          borderRadius: cornerRadius + BEZEL_PX,
        }}
      />
    </div>
  );
}
