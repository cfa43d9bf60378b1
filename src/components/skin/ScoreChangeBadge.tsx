import type { ReactElement } from 'react';

import type { ScoreChange } from '@domain/skin/scoreChange';

import { describeScoreChange } from '@/copy/skinScan';
import type { Tone } from '@/theme';

import { Badge } from '../Badge';
import type { IconName } from '../Icon';

const APPEARANCES: Record<ScoreChange['direction'], { tone: Tone; icon?: IconName }> = {
  up: { tone: 'success', icon: 'trending-up' },
  down: { tone: 'warning', icon: 'trending-down' },
  same: { tone: 'neutral' },
};

export function ScoreChangeBadge({ change }: { change: ScoreChange }): ReactElement {
  return <Badge label={describeScoreChange(change)} {...APPEARANCES[change.direction]} />;
}
