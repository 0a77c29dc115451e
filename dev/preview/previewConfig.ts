import type { Agency } from '@/api/types';

export interface Login {
  employeeId: string;
  password: string;
  name: string;
}

export interface PreviewConfig {
  serverUrl: string;
  serverKind: 'real' | 'stand_in';
  agency: Agency;
  driverLogins: (Login & { note: string })[];
  dispatcherLogin: Login;
}

declare global {
  interface Window {
    /** Set by tests, which point one static export at many servers. */
    previewConfig?: PreviewConfig;
  }
}

/** The query string of the page that shows the app alone, without the control panel. */
export const DEVICE_PAGE_QUERY = '?device';

export function readPreviewConfig(): PreviewConfig {
  if (window.previewConfig) return window.previewConfig;
  const serializedConfig = process.env.EXPO_PUBLIC_PREVIEW_CONFIG;
  if (!serializedConfig) {
    throw new Error('EXPO_PUBLIC_PREVIEW_CONFIG is not set. Start the preview with `npm run dev`.');
  }
  return JSON.parse(serializedConfig) as PreviewConfig;
}
