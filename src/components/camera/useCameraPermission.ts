import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { useOnForeground } from '@/hooks/useOnForeground';
import { useServices } from '@/providers/services';
import type { PermissionStatus } from '@/services/permission';

/** Asks for the camera once per mount, and notices a change made in the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera } = useServices();
  const hasRequestedRef = useRef(false);
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    async queryFn() {
      const status = await camera.getPermissionStatus();
      if (status !== 'undetermined') return status;
      if (hasRequestedRef.current) return 'denied';
      hasRequestedRef.current = true;
      return camera.requestPermission();
    },
  });
  // The system dialog itself causes a foreground event, which must not restart the request.
  useOnForeground(() => void refetch({ cancelRefetch: false }));
  return data ?? (isError ? 'denied' : 'undetermined');
}
