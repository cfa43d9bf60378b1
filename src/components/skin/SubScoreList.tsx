import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SUB_SCORES, type SkinScores } from '@domain/contracts/analyzeSkin';
import { getScoreChange } from '@domain/skin/scoreChange';

import { describeSubScore, SCORE_LABELS } from '@/copy/skinScan';
import { SPACING } from '@/theme';

import { ListGroup } from '../List';
import { ProgressBar } from '../ProgressBar';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { ScoreChangeBadge } from './ScoreChangeBadge';

interface SubScoreListProps {
  scores: SkinScores;
  previousScores: SkinScores | undefined;
}

export function SubScoreList({ scores, previousScores }: SubScoreListProps): ReactElement {
  return (
    <ListGroup>
      {SUB_SCORES.map((subScore) => (
        <Stack key={subScore} gap="sm" style={styles.row}>
          <Row gap="md">
            <Row gap="sm" isFlexible isWrapping>
              <Text variant="bodyStrong">{SCORE_LABELS[subScore]}</Text>
              {previousScores && (
                <ScoreChangeBadge change={getScoreChange(subScore, previousScores, scores)} />
              )}
            </Row>
            <Text variant="subtitle">{scores[subScore]}</Text>
          </Row>
          <ProgressBar
            accessibilityLabel={`${SCORE_LABELS[subScore]} score`}
            fraction={scores[subScore] / 100}
            height={4}
          />
          <Text variant="small" color="textSecondary">
            {describeSubScore(subScore, scores[subScore])}
          </Text>
        </Stack>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.md, paddingBottom: SPACING.lg } });
