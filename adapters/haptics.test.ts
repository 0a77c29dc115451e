import * as ExpoHaptics from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), __esModule: true }));

test('each kind of feedback has its own pattern, and a missing motor raises no error', async () => {
  const playPattern = jest.fn().mockRejectedValue(new Error('No vibrator'));
  Object.assign(ExpoHaptics, { impactAsync: playPattern, notificationAsync: playPattern });
  const haptics = createHaptics();

  haptics.playTick();
  haptics.playSuccess();
  haptics.playWarning();
  await new Promise(setImmediate);

  expect(playPattern.mock.calls.flat()).toEqual(['medium', 'success', 'warning']);
});
