import { getErrorCode } from '@/copy/errors';
import { useOfferPro } from '@/hooks/useOnlineActions';

/** Returns an error handler that opens the paywall when the free quota has refused a request. */
export function useLabelRefusal(): (error: Error, retry: () => void) => void {
  const offerPro = useOfferPro('ingredientScans');
  return (error, retry) => {
    if (getErrorCode(error) === 'quotaExceeded') void offerPro(retry);
  };
}
