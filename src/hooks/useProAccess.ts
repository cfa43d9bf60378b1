import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { getAccessStatus, type AccessStatus } from '@domain/entitlement/access';

import { hideToast, showToast } from '@/components/Toast';
import type { ProFeature } from '@/navigation/routes';
import { useNow } from '@/providers/NowProvider';
import { useSession } from '@/providers/session';

export function useAccessStatus(): AccessStatus {
  const lastKnown = useStore(useSession().entitlements.lastKnown);
  // `now` advances hourly, so a check that is later than it is the better estimate of the time.
  const nowMs = Math.max(useNow().epochMs, useStore(useSession().entitlements.lastAttemptAtMs));
  return getAccessStatus(lastKnown, nowMs);
}

/** For display. A locked action goes through useProAccess, which checks again. */
export function useIsPro(): boolean {
  return useAccessStatus() === 'pro';
}

const SLOW_CHECK_MS = 500;

async function reportIfSlow(check: Promise<AccessStatus>): Promise<AccessStatus> {
  let isToastShown = false;
  const timer = setTimeout(() => {
    isToastShown = true;
    showToast('Checking your subscription…', 'time');
  }, SLOW_CHECK_MS);
  const status = await check;
  clearTimeout(timer);
  if (isToastShown) hideToast();
  return status;
}

export interface ProAccess {
  isChecking: boolean;
  /**
   * Checks the entitlement, then runs `action` for a Pro user. Any other user sees the paywall
   * for `feature`, or a retry when the check has failed, and `action` runs once he has Pro.
   * Nothing happens when he leaves the screen during the check.
   */
  runWithPro(feature: ProFeature, action?: () => void): Promise<void>;
}

/** The gate of every locked action. */
export function useProAccess(): ProAccess {
  const { entitlements } = useSession();
  const navigation = useNavigation();
  const [isChecking, setIsChecking] = useState(false);
  const isCheckingRef = useRef(false);

  async function runWithPro(feature: ProFeature, action?: () => void): Promise<void> {
    if (isCheckingRef.current) return;
    isCheckingRef.current = true;
    setIsChecking(true);
    const status = await reportIfSlow(entitlements.verifyEntitlement());
    isCheckingRef.current = false;
    setIsChecking(false);

    if (!navigation.isFocused()) return;
    if (status === 'pro') return action?.();
    entitlements.setLockedAction(action);
    navigation.navigate(status === 'free' ? 'Paywall' : 'SubscriptionCheck', { feature });
  }

  return { isChecking, runWithPro };
}

/** Returns a function that closes the paywall and runs the action that opened it. */
export function useResumeLockedAction(): () => void {
  const { entitlements } = useSession();
  const navigation = useNavigation();
  return () => {
    navigation.goBack();
    entitlements.runLockedAction();
  };
}
