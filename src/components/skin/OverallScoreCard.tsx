import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getScoreChange } from '@domain/skin/scoreChange';

import { formatDate } from '@/copy/dates';
import type { FinishedScan } from '@/store/schemas/skinScan';

import { FeatureCard } from '../Card';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { ScoreChangeBadge } from './ScoreChangeBadge';

interface OverallScoreCardProps {
  scan: FinishedScan;
  /** Null for the first scan, and undefined while it is loading. */
  previousScan: FinishedScan | null | undefined;
  picture: ReactNode;
}

export function OverallScoreCard({
  scan: { analysis },
  previousScan,
  picture,
}: OverallScoreCardProps): ReactElement {
  return (
    <FeatureCard>
      <Row gap="md">
        <Stack isFlexible align="flex-start">
          <Stack
            style={styles.score}
            accessible
            accessibilityLabel={`Overall score: ${analysis.overall} out of 100`}
          >
            <Text variant="label" color="accentText">
              Overall
            </Text>
            <Row gap="xs" align="baseline" isWrapping>
              <Text variant="numeral" maxFontSizeMultiplier={1}>
                {analysis.overall}
              </Text>
              <Text variant="cardTitle" color="textSecondary" maxFontSizeMultiplier={1}>
                /100
              </Text>
            </Row>
          </Stack>
          {previousScan && (
            <Row gap="sm" isWrapping>
              <ScoreChangeBadge
                change={getScoreChange('overall', previousScan.analysis, analysis)}
              />
              <Text variant="small" color="textSecondary">
                since {formatDate(previousScan.date, 'short')}
              </Text>
            </Row>
          )}
          {previousScan === null && (
            <Text variant="small" color="textSecondary">
              This is your starting point.
            </Text>
          )}
        </Stack>
        {picture}
      </Row>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({ score: { alignSelf: 'stretch' } });
