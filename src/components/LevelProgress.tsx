import type { ReactElement } from 'react';

import { getLevel, getLevelProgress } from '@domain/progress/xp';

import { ProgressBar } from './ProgressBar';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export function LevelProgress({ xp }: { xp: number }): ReactElement {
  const level = getLevel(xp);
  const { remainingXp, fraction } = getLevelProgress(xp);
  return (
    <Stack gap="sm">
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="smallStrong">{`Level ${level} · ${xp.toLocaleString('en-US')} XP`}</Text>
        <Text
          variant="small"
          color="textSecondary"
        >{`${remainingXp} XP to level ${level + 1}`}</Text>
      </Row>
      <ProgressBar accessibilityLabel={`Progress to level ${level + 1}`} fraction={fraction} />
    </Stack>
  );
}
