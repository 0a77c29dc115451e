import type { PhotoSource, PickedPhoto } from '@/services/photos/photoSource';

import type { DeviceStore } from '../device/deviceStore';
import type { BrowserFileStorage } from './browserStorage';

const PHOTO_WIDTH_PX = 1600;
const PHOTO_HEIGHT_PX = 1200;

/** Each photo is a different crop of one drawing: a bus with a dented panel. */
const VIEW_BOXES = ['0 0 400 300', '190 110 180 135', '20 90 200 150', '120 50 280 210'];

function getDrawingSvg(viewBox: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="400" height="300">
    <path fill="#BFDDF0" d="M0 0h400v300H0z"/>
    <path fill="#A9B8BE" d="M0 70h70v140H0zM90 30h80v180H90zM300 50h100v160H300z"/>
    <circle fill="#6FA772" cx="235" cy="85" r="48"/>
    <path fill="#C9CCC8" d="M0 200h400v18H0z"/>
    <path fill="#4A5254" d="M0 218h400v82H0z"/>
    <path stroke="#F3F0E4" stroke-width="4" stroke-dasharray="40 28" d="M0 274h400"/>
    <rect fill="#F6F8F7" x="36" y="112" width="330" height="116" rx="14"/>
    <path fill="#007A70" d="M36 186h330v28a14 14 0 0 1-14 14H50a14 14 0 0 1-14-14z"/>
    <path stroke="#20343A" stroke-width="44" stroke-dasharray="46 6" d="M50 150h254"/>
    <rect fill="#20343A" x="314" y="128" width="38" height="92" rx="3"/>
    <path fill="none" stroke="#DDE6E4" stroke-width="1.5" d="M222 196l12 8 8-7 9 12M226 208l20 6"/>
    <g fill="#AEB6B6" stroke="#1B2122" stroke-width="11">
      <circle cx="100" cy="228" r="16"/><circle cx="282" cy="228" r="16"/>
    </g>
  </svg>`;
}

async function drawJpeg(viewBox: string): Promise<Blob> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(getDrawingSvg(viewBox))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX);
  canvas.getContext('2d')!.drawImage(image, 0, 0, PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

/** Every pick, from the camera or the gallery, yields one new JPEG. */
export function createDrawnPhotoSource(store: DeviceStore, files: BrowserFileStorage): PhotoSource {
  let photoCount = 0;

  async function createPhoto(): Promise<PickedPhoto> {
    const fileName = `${crypto.randomUUID()}.jpg`;
    await files.writeBlob(fileName, await drawJpeg(VIEW_BOXES[photoCount++ % VIEW_BOXES.length]!));
    return { fileName, widthPx: PHOTO_WIDTH_PX };
  }

  return {
    async pickPhotos(origin) {
      if (origin === 'camera' && !store.getState().isCameraAllowed) {
        return { status: 'camera_denied' };
      }
      return { status: 'picked', photos: [await createPhoto()] };
    },
    recoverPendingPhotos: async () => [],
  };
}
