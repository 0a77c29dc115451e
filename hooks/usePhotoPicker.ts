import { useEffect, useEffectEvent, useState } from 'react';

import { useDriverServices } from '@/context/services';
import type { Photo } from '@/database/documents';
import type { PhotoOrigin } from '@/services/photos/photoSource';

export type PhotoProblem = 'camera_denied' | 'failed';

/** Picks photos for a form. `problem` describes the last attempt, if it failed. */
export function usePhotoPicker(shiftId: string, onPicked: (photos: Photo[]) => void) {
  const { photos } = useDriverServices();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [isPicking, setPicking] = useState(false);

  async function pickPhotos(origin: PhotoOrigin, maxCount: number) {
    setPicking(true);
    const result = await photos.pickPhotos(shiftId, origin, maxCount);
    setPicking(false);
    setProblem(result.status === 'added' ? null : result.status);
    if (result.status === 'added' && result.photos.length > 0) onPicked(result.photos);
  }

  return { pickPhotos, problem, isPicking };
}

/** Hands over the photos of a picker during which Android ended the app's process. */
export function useRecoveredPhotos(shiftId: string, onRecovered: (photos: Photo[]) => void) {
  const { photos } = useDriverServices();
  const handleRecovered = useEffectEvent(onRecovered);
  useEffect(() => {
    void photos.recoverPhotos(shiftId).then((recovered) => {
      if (recovered.length > 0) handleRecovered(recovered);
    });
  }, [photos, shiftId]);
}
