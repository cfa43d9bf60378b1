import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { FREE_MONTHLY_RATING_LIMIT, MIN_INGREDIENT_COUNT } from '@domain/contracts/rateIngredients';
import { getLabelAwardKey } from '@domain/label/awardKey';
import { getSkinAnswers } from '@domain/profile/profile';
import { getMonth } from '@domain/time/localDate';
import { getRoutineDate, getWallClock, toIsoString } from '@domain/time/zonedTime';

import { saveOrReport } from '@/components/saveOrReport';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsPro } from '@/hooks/useProAccess';
import { useRegimen } from '@/hooks/useRegimen';
import { useNow } from '@/providers/NowProvider';
import { useServices } from '@/providers/services';
import { useSession } from '@/providers/session';
import type { IngredientScan } from '@/store/schemas/ingredientScan';

import { runRemoteOperation } from './apiClient';

/** Opening the scanner can wait for this request, and the server enforces the quota regardless. */
const RATING_COUNT_TIMEOUT_MS = 3000;

export interface RatedLabel {
  label: IngredientScan;
  isXpAwarded: boolean;
}

/** The server's quota month changes at local midnight, not at the routine date boundary. */
function useQuotaMonth(): { month: string; queryKey: QueryKey } {
  const month = getMonth(getWallClock(useNow()).date);
  return { month, queryKey: ['remainingRatingCount', month] };
}

/** The free ratings left this month. It is not requested for a Pro user. */
export function useRemainingRatingCount(): UseQueryResult<number> {
  const { backend, network } = useServices();
  const { month, queryKey } = useQuotaMonth();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  return useQuery({
    queryKey,
    queryFn: () =>
      runRemoteOperation(network, RATING_COUNT_TIMEOUT_MS, async () =>
        Math.max(0, FREE_MONTHLY_RATING_LIMIT - (await backend.getRatingCount(month))),
      ),
    enabled: isOnline && !isPro,
    refetchOnMount: false,
  });
}

/** Sends a JPEG as base64, and resolves to its text. */
export function useRecognizeLabel(): UseMutationResult<string, Error, string> {
  const { api } = useSession();
  return useMutation({
    mutationFn: async (imageBase64) =>
      (await api.call('recognizeLabel', { imageBase64 })).text.trim(),
  });
}

/**
 * Rates a text for the current profile and awards its XP, without saving the label. Resolves to
 * null for fewer than MIN_INGREDIENT_COUNT ingredients, which uses no quota.
 */
export function useRateLabel(): UseMutationResult<RatedLabel | null, Error, string> {
  const { api, database } = useSession();
  const { clock, system } = useServices();
  const profile = getSkinAnswers(useRegimen().profile);
  const queryClient = useQueryClient();
  const { queryKey } = useQuotaMonth();

  async function rateLabel(text: string): Promise<RatedLabel | null> {
    const { items, remainingScanCount } = await api.call('rateIngredients', { text, profile });
    if (remainingScanCount !== null) queryClient.setQueryData(queryKey, remainingScanCount);
    if (items.length < MIN_INGREDIENT_COUNT) return null;

    const now = clock.getNow();
    const date = getRoutineDate(now);
    const award = database.activity.awardScanXp(getLabelAwardKey(text), date);
    const isXpAwarded = (await saveOrReport(award)) && (await award);
    const label: IngredientScan = {
      id: system.createId(),
      takenAt: toIsoString(now),
      date,
      rawText: text,
      items,
      productName: null,
      profile,
    };
    return { label, isXpAwarded };
  }

  return useMutation({
    mutationFn: rateLabel,
    // The server may have counted a request whose reply was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
