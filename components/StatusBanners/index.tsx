import { useScreenChrome } from '@/context/screenChrome';

/** The shell's alert, offline and device banners. `ScreenFrame` includes them. */
export function StatusBanners() {
  return useScreenChrome().banners;
}
