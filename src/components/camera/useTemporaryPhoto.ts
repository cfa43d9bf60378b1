import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/providers/services';
import type { JpegPhoto } from '@/services/photos/Photos';
import { discardTemporaryFile } from '@/services/photos/preparePhoto';

/** State that owns a photo's file, and deletes it when it is replaced or the screen closes. */
export function useTemporaryPhoto(): [JpegPhoto | null, (photo: JpegPhoto | null) => void] {
  const { photos } = useServices();
  const [photo, setPhoto] = useState<JpegPhoto | null>(null);
  // A ref, because the screen can close before it has rendered the latest photo.
  const ownedUriRef = useRef<string>(undefined);
  const replacePhoto = useCallback(
    (nextPhoto: JpegPhoto | null) => {
      const ownedUri = ownedUriRef.current;
      if (ownedUri && ownedUri !== nextPhoto?.uri) void discardTemporaryFile(photos, ownedUri);
      ownedUriRef.current = nextPhoto?.uri;
      setPhoto(nextPhoto);
    },
    [photos],
  );
  useEffect(() => () => replacePhoto(null), [replacePhoto]);
  return [photo, replacePhoto];
}
