import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createCodedError } from '@/dev/nativeFakes/codedError';

import { getStoredFile } from './fileStorage';
import { createPhotoSource } from './photoSource';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const source = createPhotoSource();

/** Decodes a URI such as "4000x3000.heic". A saved file's content is its size and format. */
function createManipulatorContext(uri: string) {
  let [width, height] = uri.match(/\d+/g)!.map(Number) as [number, number];
  async function saveAsync({ format }: { format: string }) {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    file.write(`${width}x${height}.${format}`);
    return { uri: file.uri, width, height };
  }
  return {
    resize(size: { width?: number; height?: number }) {
      const scale = size.width ? size.width / width : size.height! / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    release() {},
  };
}

function createPickerResult(...uris: string[]) {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
}

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(ImageManipulator, { manipulate: createManipulatorContext });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  ['4000x3000.heic', '1600x1200.jpeg', 1600],
  ['3000x4000.jpeg', '1200x1600.jpeg', 1200],
  ['800x600.png', '800x600.jpeg', 800],
])('stores %s durably as %s', async (uri, expectedContent, expectedWidthPx) => {
  picker.launchCameraAsync.mockResolvedValue(createPickerResult(uri));

  const result = await source.pickPhotos('camera', 1);

  const [photo] = result.status === 'picked' ? result.photos : [];
  expect(photo?.widthPx).toBe(expectedWidthPx);
  expect(await getStoredFile(photo!.fileName).text()).toBe(expectedContent);
});

test('a refused camera is reported without being launched', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await source.pickPhotos('camera', 1)).toEqual({ status: 'camera_denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('refused storage access on Android 9 counts as a refused camera', async () => {
  picker.launchCameraAsync.mockRejectedValue(createCodedError('ERR_USER_REJECTED_PERMISSIONS'));

  expect(await source.pickPhotos('camera', 1)).toEqual({ status: 'camera_denied' });
});

test('the gallery offers up to maxCount photos with the camera refused', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult('10x10.png', '20x20.png'));

  const result = await source.pickPhotos('gallery', 4);

  expect(result).toMatchObject({ photos: [{ widthPx: 10 }, { widthPx: 20 }] });
  expect(picker.launchImageLibraryAsync.mock.calls).toMatchObject([[{ selectionLimit: 4 }]]);
});

test('a maxCount of 0 does not open an unlimited gallery', async () => {
  expect(await source.pickPhotos('gallery', 0)).toEqual({ status: 'cancelled' });
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('closing the picker is a cancellation', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await source.pickPhotos('camera', 1)).toEqual({ status: 'cancelled' });
});

test('recovers a photo taken while Android ended the process', async () => {
  picker.getPendingResultAsync.mockResolvedValue(createPickerResult('4000x3000.jpeg'));

  expect(await source.recoverPendingPhotos()).toMatchObject([{ widthPx: 1600 }]);
});

test.each([null, { code: 'ERR_FAILED', message: 'Failed' }, { canceled: true, assets: null }])(
  'recovers nothing from the pending result %j',
  async (pendingResult) => {
    picker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await source.recoverPendingPhotos()).toEqual([]);
  },
);
