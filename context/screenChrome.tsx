import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';

/** What the app shell draws on or around every screen. */
interface ScreenChrome {
  /** The alert, connection and device warnings that go under a screen's top bar. */
  banners: ReactNode;
  hasSosButton: boolean;
  /** Sheets and toasts leave this many dp at the top of the window uncovered. */
  reservedTop: number;
  setReservedTop(reservedTop: number): void;
  /** When above 0, sheets open inside this many dp at the right edge, and toasts outside them. */
  sidebarWidth: number;
  setSidebarWidth(sidebarWidth: number): void;
}

const ScreenChromeContext = createContext<ScreenChrome>({
  banners: null,
  hasSosButton: false,
  reservedTop: 0,
  setReservedTop: () => undefined,
  sidebarWidth: 0,
  setSidebarWidth: () => undefined,
});

export function useScreenChrome(): ScreenChrome {
  return useContext(ScreenChromeContext);
}

type ScreenChromeProviderProps = Pick<ScreenChrome, 'banners' | 'hasSosButton'> & {
  children: ReactNode;
};

export function ScreenChromeProvider({
  banners,
  hasSosButton,
  children,
}: ScreenChromeProviderProps) {
  const [reservedTop, setReservedTop] = useState(0);
  const [sidebarWidth, setSidebarWidth] = useState(0);
  const chrome = useMemo(
    () => ({ banners, hasSosButton, reservedTop, setReservedTop, sidebarWidth, setSidebarWidth }),
    [banners, hasSosButton, reservedTop, sidebarWidth],
  );
  return <ScreenChromeContext value={chrome}>{children}</ScreenChromeContext>;
}
