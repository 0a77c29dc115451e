import { useEffect, useState } from 'react';

import { useDriverServices } from '@/context/services';

/** Returns null while the address is being read, and for a missing file. */
export function usePhotoUri(fileName: string): string | null {
  const { photos } = useDriverServices();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    void photos.getPhotoUri(fileName).then(setUri);
  }, [photos, fileName]);
  return uri;
}
