import { useEffect, useState } from 'react';

import { useServices } from '@/providers/services';
import type { JpegPhoto } from '@/services/photos/Photos';
import { discardTemporaryFile } from '@/services/photos/preparePhoto';

/** State that owns a photo's file, and deletes it when it is replaced or the screen closes. */
export function useTemporaryPhoto(): [JpegPhoto | null, (photo: JpegPhoto | null) => void] {
  const { photos } = useServices();
  const [photo, setPhoto] = useState<JpegPhoto | null>(null);
  useEffect(() => {
    if (photo) return () => void discardTemporaryFile(photos, photo.uri);
  }, [photo, photos]);
  return [photo, setPhoto];
}
