import { useQuery } from '@tanstack/react-query';

import { useOnForeground } from '@/hooks/useOnForeground';
import { useServices } from '@/providers/services';
import type { PermissionStatus } from '@/services/permission';

/** Asks for the camera on first use, and notices a change made in the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    async queryFn() {
      const status = await camera.getPermissionStatus();
      return status === 'undetermined' ? camera.requestPermission() : status;
    },
  });
  // The system dialog itself causes a foreground event, which must not restart the request.
  useOnForeground(() => void refetch({ cancelRefetch: false }));
  return data ?? (isError ? 'denied' : 'undetermined');
}
