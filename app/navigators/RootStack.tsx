import {
  NavigationContainer,
  useTheme,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode, Ref } from 'react';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from '@/app/routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

interface RootStackProps {
  initialState?: InitialState;
  navigationRef?: Ref<NavigationContainerRef<RootStackParamList>>;
  /** `Stack.Screen` elements. */
  children: ReactNode;
}

/** A stack with the host for sheets above it. No screen is a native modal, which would cover SOS. */
export function RootStack({ initialState, navigationRef, children }: RootStackProps) {
  const theme = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer ref={navigationRef} theme={theme} initialState={initialState}>
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          {children}
        </Stack.Navigator>
      </Portal.Host>
    </NavigationContainer>
  );
}
