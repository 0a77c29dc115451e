export interface DeviceModel {
  label: string;
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
  cornerRadius: number;
}

export const DEVICE_MODELS = {
  phone: {
    label: 'Phone',
    width: 390,
    height: 844,
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    cornerRadius: 44,
  },
  small: {
    label: 'Small',
    width: 360,
    height: 640,
    insets: { top: 24, right: 0, bottom: 0, left: 0 },
    cornerRadius: 8,
  },
  landscape: {
    label: 'Landscape',
    width: 844,
    height: 390,
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
    cornerRadius: 44,
  },
  tablet: {
    label: 'Tablet',
    width: 1180,
    height: 820,
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
    cornerRadius: 18,
  },
} satisfies Record<string, DeviceModel>;

export type DeviceModelName = keyof typeof DEVICE_MODELS;
