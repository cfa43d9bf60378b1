import { useEffect, useRef, useState } from 'react';

/** Longer than the gap between the two taps of a double tap. */
export const DOUBLE_TAP_GUARD_MS = 350;

export interface TapGuard {
  isBusy: boolean;
  /** Runs `action`, and ignores further calls until shortly after it has finished. */
  runGuarded(action: () => unknown): Promise<void>;
}

/** Stops the second tap of a double tap from acting on the page that the first one opened. */
export function useTapGuard(): TapGuard {
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  async function runGuarded(action: () => unknown): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      await action();
    } finally {
      timerRef.current = setTimeout(() => {
        isBusyRef.current = false;
        setIsBusy(false);
      }, DOUBLE_TAP_GUARD_MS);
    }
  }

  return { isBusy, runGuarded };
}
