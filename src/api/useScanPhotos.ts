import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/providers/services';
import { useDatabase } from '@/providers/session';

import type { ScanPhotoContext } from './scanPhotos';

export function useScanPhotoContext(): ScanPhotoContext {
  const { mediaStore, network } = useServices();
  const database = useDatabase();
  return useMemo(() => ({ database, mediaStore, network }), [database, mediaStore, network]);
}

/** Resolves a progress photo to a local URI. A missing one is fetched again on reconnection. */
export function useProgressPhotoUri(photoRef: string): UseQueryResult<string> {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: ['progressPhoto', photoRef, useIsOnline()],
    queryFn: () => mediaStore.get(photoRef),
    staleTime: Infinity,
  });
}
