export const PHOTO_ORIGINS = [
  { origin: 'camera', label: 'Camera', icon: 'camera-outline' },
  { origin: 'gallery', label: 'Gallery', icon: 'image-multiple-outline' },
] as const;
