import type { ReactElement } from 'react';

import { Badge } from './Badge';

export function XpBadge({ amount }: { amount: number }): ReactElement {
  return <Badge label={`+${amount} XP`} tone="accent" icon="flash" />;
}
