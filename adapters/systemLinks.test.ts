import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createSystemLinks } from './systemLinks';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('opens the location switch on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createSystemLinks().openLocationSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test("opens the app's settings on iOS, which has no intents", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createSystemLinks().openLocationSettings();

  expect(openSettings).toHaveBeenCalled();
  expect(startActivityAsync).not.toHaveBeenCalled();
});

test.each([
  ['+1 (306) 555-0142', 'tel:+13065550142'],
  ['555-0142 ext. 12', 'tel:5550142,12'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await createSystemLinks().dialPhone(phoneNumber);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});
