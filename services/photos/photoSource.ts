/** A JPEG of at most 1600 px on its long edge, without metadata, already in `FileStorage`. */
export interface PickedPhoto {
  fileName: string;
  widthPx: number;
}

export type PhotoOrigin = 'camera' | 'gallery';

export type PickResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' }
  | { status: 'camera_denied' };

export interface PhotoSource {
  pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<PickResult>;
  /** Returns photos from a picker during which Android ended the app's process. */
  recoverPendingPhotos(): Promise<PickedPhoto[]>;
}
