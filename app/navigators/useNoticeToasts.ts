import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootStackParamList } from '@/app/routes';
import { presentToast } from '@/components/ToastLayer';
import { useDriverServices } from '@/context/services';
import type { Notice } from '@/services/notices';

type Navigation = NavigationContainerRef<RootStackParamList>;

function isThreadVisible(navigation: Navigation): boolean {
  const routeName: string | undefined = navigation.getCurrentRoute()?.name;
  return routeName === 'Messages' || routeName === 'DispatchThread';
}

function presentNotice(notice: Notice, navigation: Navigation) {
  switch (notice.type) {
    case 'message':
      if (isThreadVisible(navigation)) return;
      return presentToast({
        icon: 'message-text-outline',
        title: 'Dispatch',
        detail: notice.body,
        onPress: () => navigation.navigate('DispatchThread'),
      });
    case 'assignment':
      return presentToast({
        icon: 'calendar-check-outline',
        tone: 'info',
        title: 'New assignment',
        detail: `Your trip list now shows ${notice.blockName}.`,
      });
    case 'vehicle_cleared':
      return presentToast({
        icon: 'check-circle-outline',
        tone: 'success',
        title: `Bus ${notice.fleetNumber} is back in service`,
        detail: 'Dispatch cleared it.',
      });
    case 'shift_closed':
      return presentToast({
        icon: 'exit-to-app',
        tone: 'warning',
        title: 'Dispatch ended your shift',
        detail: 'Location sharing has stopped.',
      });
  }
}

/** Tells the driver what dispatch has just done. */
export function useNoticeToasts(navigation: Navigation): void {
  const { notices } = useDriverServices().scope;
  useEffect(
    () => notices.subscribe((notice) => presentNotice(notice, navigation)),
    [notices, navigation],
  );
}
