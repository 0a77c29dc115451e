import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Block } from '@/api/types';
import type { LocationAccess } from '@/services/location/locationSource';

export type InsufficientAccess = Exclude<LocationAccess, 'always' | 'foreground'>;

export type TabParamList = {
  Trips: undefined;
  Messages: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  // Signed out
  SignIn: undefined;
  SetPassword: undefined;
  // Signed in, no shift
  StartShift: { chosenBlock: Block } | undefined;
  LocationAccess: { access: InsufficientAccess };
  OffShiftSettings: undefined;
  // With or without a shift
  BlockList: undefined;
  // On shift
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Inspection: { kind: 'pre' | 'post' };
  OutOfService: undefined;
  TripRun: undefined;
  DispatchThread: undefined;
  IncidentReport: { reportId?: string } | undefined;
  PhotoViewer: { fileName: string };
  EndShift: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
