import { useNavigation } from '@react-navigation/native';

import { useRemainingRatingCount } from '@/api/useLabelRating';
import { useIsPro, useProAccess } from '@/hooks/useProAccess';
import { useRunWhenOnline } from '@/hooks/useOnlineActions';
import type { RootParamList } from '@/navigation/routes';

/** Returns a function that checks the free quota, then the network, and opens the scanner. */
export function useStartIngredientScan(): (params: RootParamList['IngredientScan']) => void {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const remainingCount = useRemainingRatingCount();
  const { runWithPro } = useProAccess();
  const runWhenOnline = useRunWhenOnline();

  /** A count that cannot be read lets the scan start, because the server enforces the quota. */
  async function isQuotaUsed(): Promise<boolean> {
    if (isPro) return false;
    const count =
      remainingCount.data ?? (await remainingCount.refetch({ cancelRefetch: false })).data;
    return count === 0;
  }

  return async (params) => {
    const openScanner = (): void =>
      void runWhenOnline(() => navigation.navigate('IngredientScan', params));
    const isLocked = await isQuotaUsed();
    if (!navigation.isFocused()) return;
    if (isLocked) await runWithPro('ingredientScans', openScanner);
    else openScanner();
  };
}
