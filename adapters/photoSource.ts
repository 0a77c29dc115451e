import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoSource, PickedPhoto, PickResult } from '@/services/photos/photoSource';

import { getStoredFile } from './fileStorage';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

export function createPhotoSource(): PhotoSource {
  return {
    pickPhotos: (origin, maxCount) =>
      origin === 'camera' ? takePhoto() : pickFromGallery(maxCount),

    async recoverPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result && result.assets ? storePhotos(result.assets) : [];
    },
  };
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'camera_denied' };
  try {
    return await convertPickerResult(await ImagePicker.launchCameraAsync());
  } catch (error) {
    // Android 9 and earlier ask for storage access as well, while launching the camera.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS')
      return { status: 'camera_denied' };
    throw error;
  }
}

/** The system picker runs outside the app, so it needs no permission. */
async function pickFromGallery(maxCount: number): Promise<PickResult> {
  // The picker reads a `selectionLimit` of 0 as unlimited.
  if (maxCount < 1) return { status: 'cancelled' };
  return convertPickerResult(
    await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
    }),
  );
}

async function convertPickerResult(result: ImagePicker.ImagePickerResult): Promise<PickResult> {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', photos: await storePhotos(result.assets) };
}

/** Handles one photo at a time: a decoded 48-megapixel image takes about 200 MB. */
async function storePhotos(assets: ImagePicker.ImagePickerAsset[]): Promise<PickedPhoto[]> {
  const photos: PickedPhoto[] = [];
  for (const { uri } of assets) {
    const jpeg = await encodeJpeg(uri);
    // The manipulator writes a uniquely named file to the cache, which the system may purge.
    const file = new File(jpeg.uri);
    const fileName = file.name;
    await file.move(getStoredFile(fileName));
    photos.push({ fileName, widthPx: jpeg.width });
  }
  return photos;
}

/** Re-encodes even a small photo, because that drops its metadata and converts HEIC. */
async function encodeJpeg(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own dimensions can be 0, so they are read from the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  // `resize` would enlarge a smaller photo.
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const resized = await context.renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  resized.release();
  context.release();
  return jpeg;
}
