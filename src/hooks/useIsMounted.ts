import { useCallback, useEffect, useRef } from 'react';

/** Returns a function that tells an asynchronous task whether its screen is still open. */
export function useIsMounted(): () => boolean {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return useCallback(() => isMountedRef.current, []);
}
