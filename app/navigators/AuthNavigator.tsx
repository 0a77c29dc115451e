import { SetPasswordScreen } from '@/app/screens/auth/SetPasswordScreen';
import { SignInScreen } from '@/app/screens/auth/SignInScreen';

import { RootStack, Stack } from './RootStack';

export function AuthNavigator({ mustSetPassword }: { mustSetPassword: boolean }) {
  return (
    <RootStack>
      {mustSetPassword ? (
        <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </RootStack>
  );
}
