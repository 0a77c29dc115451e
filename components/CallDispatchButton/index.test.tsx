import { fireEvent, render, screen } from '@testing-library/react-native';

import type { Platform } from '@/context/platform';
import { PlatformContext } from '@/context/services';

import { CallDispatchButton } from '.';

// The first render loads much of React Native.
jest.setTimeout(60_000);

test('shows the number on a device that has no dialer', async () => {
  const dialPhone = jest.fn().mockRejectedValue(new Error('No activity handles tel:.'));
  render(
    <PlatformContext value={{ systemLinks: { dialPhone } } as unknown as Platform}>
      <CallDispatchButton phoneNumber="555-0100" />
    </PlatformContext>,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Call dispatch' }));

  expect(await screen.findByText('Use a phone: 555-0100')).toBeOnTheScreen();
});
