import type { ReactElement } from 'react';

import { getLabelErrorCopy, isFreeQuotaError } from '@/copy/label';
import { useIsPro } from '@/hooks/useProAccess';

import { Notice } from '../Notice';

export function LabelErrorNotice({ error }: { error: Error }): ReactElement {
  const isPro = useIsPro();
  const { title, message } = getLabelErrorCopy(error, isPro);
  return isFreeQuotaError(error, isPro) ? (
    <Notice tone="accent" icon="lock-closed" title={title} message={message} />
  ) : (
    <Notice tone="warning" icon="alert-circle" title={title} message={message} />
  );
}
