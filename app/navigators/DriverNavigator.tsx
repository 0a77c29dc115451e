import { useNavigationContainerRef, type InitialState } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { RootStackParamList } from '@/app/routes';
import { IncidentReportScreen } from '@/app/screens/incident/IncidentReportScreen';
import { InspectionScreen } from '@/app/screens/inspection/InspectionScreen';
import { OutOfServiceScreen } from '@/app/screens/inspection/OutOfServiceScreen';
import { PhotoViewerScreen } from '@/app/screens/photo/PhotoViewerScreen';
import { BlockListScreen } from '@/app/screens/shift/BlockListScreen';
import { EndShiftScreen } from '@/app/screens/shift/EndShiftScreen';
import { LocationAccessScreen } from '@/app/screens/shift/LocationAccessScreen';
import { StartShiftScreen } from '@/app/screens/shift/StartShiftScreen';
import { TripRunScreen } from '@/app/screens/trip/TripRunScreen';
import { MessagesScreen } from '@/app/tabs/messages/MessagesScreen';
import { SettingsScreen } from '@/app/tabs/settings/SettingsScreen';
import { ToastLayer } from '@/components/ToastLayer';
import { useDriverServices } from '@/context/services';
import type { Shift } from '@/services/shift/shiftRecord';

import { RootStack, Stack } from './RootStack';
import { TabNavigator } from './TabNavigator';
import { useNoticeToasts } from './useNoticeToasts';

/** Opens a new or restored shift at its current step, with the tabs behind it. */
function getInitialState({ status }: Shift, isTripRunning: boolean): InitialState {
  const routes: InitialState['routes'] = [{ name: 'Tabs' }];
  if (isTripRunning) routes.push({ name: 'TripRun' });
  else if (status === 'pre_trip') routes.push({ name: 'Inspection', params: { kind: 'pre' } });
  else if (status === 'post_trip') routes.push({ name: 'EndShift' });
  return { routes };
}

export function DriverNavigator() {
  const services = useDriverServices();
  const shift = useStore(services.shift.store, (state) => state.shift);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useNoticeToasts(navigationRef);

  return (
    <>
      {shift ? (
        <RootStack
          key={shift.id}
          navigationRef={navigationRef}
          initialState={getInitialState(shift, services.trip.store.getState().run !== null)}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="BlockList" component={BlockListScreen} />
          <Stack.Screen name="Inspection" component={InspectionScreen} />
          <Stack.Screen name="OutOfService" component={OutOfServiceScreen} />
          {/* An edge swipe on the map or a count button must not leave the trip. */}
          <Stack.Screen
            name="TripRun"
            component={TripRunScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="DispatchThread" component={MessagesScreen} />
          <Stack.Screen name="IncidentReport" component={IncidentReportScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          {/* The back swipe would compete with the swipe that ends the shift. */}
          <Stack.Screen
            name="EndShift"
            component={EndShiftScreen}
            options={{ gestureEnabled: false }}
          />
        </RootStack>
      ) : (
        <RootStack navigationRef={navigationRef}>
          <Stack.Screen name="StartShift" component={StartShiftScreen} />
          <Stack.Screen name="BlockList" component={BlockListScreen} />
          <Stack.Screen name="LocationAccess" component={LocationAccessScreen} />
          <Stack.Screen name="OffShiftSettings" component={SettingsScreen} />
        </RootStack>
      )}
      <ToastLayer />
    </>
  );
}
