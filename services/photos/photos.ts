import type { Photo } from '@/database/documents';
import { photoFiles } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import type { OutboxEntry } from '@/services/sync/outbox';

import type { PhotoOrigin, PickedPhoto } from './photoSource';

type AddPhotosResult =
  { status: 'added'; photos: Photo[] } | { status: 'camera_denied' | 'failed' };

/** A photo uploads by itself, but counts as part of the report or inspection `itemId`. */
export function toPhotoEntries(photos: Photo[], shiftId: string, itemId: string): OutboxEntry[] {
  return photos.map((data) => ({ shiftId, itemId, record: { type: 'photo', data } }));
}

export function createPhotosService(scope: DriverScope) {
  async function registerPhotos(shiftId: string, picked: PickedPhoto[]): Promise<AddPhotosResult> {
    if (picked.length === 0) return { status: 'added', photos: [] };
    const rows = picked.map(({ fileName }) => ({ fileName, shiftId }));
    const isSaved = await scope.database.write((queries) =>
      queries.insert(photoFiles).values(rows),
    );
    if (!isSaved) {
      // Pruning finds only registered files.
      await Promise.allSettled(rows.map(({ fileName }) => scope.fileStorage.deleteFile(fileName)));
      return { status: 'failed' };
    }
    return {
      status: 'added',
      photos: picked.map((photo) => ({ ...photo, id: scope.createUuid() })),
    };
  }

  return {
    getPhotoUri: (fileName: string) => scope.fileStorage.getUri(fileName),

    /** A cancelled picker adds no photos. */
    async pickPhotos(shiftId: string, origin: PhotoOrigin, maxCount: number) {
      const result = await scope.photoSource.pickPhotos(origin, maxCount).catch(() => null);
      if (!result) return { status: 'failed' } as const;
      if (result.status === 'camera_denied') return result;
      const picked = result.status === 'picked' ? result.photos.slice(0, maxCount) : [];
      return registerPhotos(shiftId, picked);
    },

    /** Returns the photos of a picker during which Android ended the app's process. */
    async recoverPhotos(shiftId: string): Promise<Photo[]> {
      const picked = await scope.photoSource.recoverPendingPhotos().catch(() => []);
      const result = await registerPhotos(shiftId, picked);
      return result.status === 'added' ? result.photos : [];
    },
  };
}
