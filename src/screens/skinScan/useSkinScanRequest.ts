import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { runSkinScan, type SkinScanOutcome } from '@/api/runSkinScan';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsMounted } from '@/hooks/useIsMounted';
import { useRegimen } from '@/hooks/useRegimen';
import { useOfferPro } from '@/hooks/useOnlineActions';
import { useServices } from '@/providers/services';
import { useSession } from '@/providers/session';

import type { ScanStage } from './ScanProgress';

export interface SkinScanRequest {
  /** Null unless a scan is running. */
  stage: ScanStage | null;
  outcome: SkinScanOutcome | undefined;
  startScan(photoUri: string): void;
  clearOutcome(): void;
}

/** Runs one scan at a time. Leaving the screen cancels it. */
export function useSkinScanRequest(): SkinScanRequest {
  const services = useServices();
  const { api, database } = useSession();
  const regimen = useRegimen();
  const isMounted = useIsMounted();
  const playHaptic = useHaptics();
  const offerPro = useOfferPro('skinScan');
  const [stage, setStage] = useState<ScanStage | null>(null);
  const { mutate, data, reset } = useMutation({
    mutationFn: (photoUri: string) =>
      runSkinScan(
        { ...services, api, database },
        {
          photoUri,
          regimen,
          onUploaded: () => setStage('analysing'),
          isCancelled: () => !isMounted(),
        },
      ),
  });

  function startScan(photoUri: string): void {
    setStage('uploading');
    mutate(photoUri, {
      onSuccess(outcome) {
        if (outcome.status === 'done') playHaptic('scanDone');
        if (outcome.status === 'failed' && outcome.failure === 'proRequired') {
          void offerPro(() => startScan(photoUri));
        }
      },
    });
  }

  function clearOutcome(): void {
    setStage(null);
    reset();
  }

  return { stage: data ? null : stage, outcome: data, startScan, clearOutcome };
}
