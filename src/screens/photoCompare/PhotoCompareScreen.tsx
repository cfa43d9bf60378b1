import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SUB_SCORES, type SkinScores } from '@domain/contracts/analyzeSkin';
import { getScoreChange, type ScoreName } from '@domain/skin/scoreChange';
import { countDaysBetween } from '@domain/time/localDate';

import { ScreenHeading } from '@/components/Heading';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { Reveal } from '@/components/Reveal';
import { Screen } from '@/components/Screen';
import { DiagnosisDisclaimer } from '@/components/skin/DiagnosisDisclaimer';
import { ProgressPhoto } from '@/components/skin/ProgressPhoto';
import { ScoreChangeBadge } from '@/components/skin/ScoreChangeBadge';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate } from '@/copy/dates';
import { describeScoreChange, SCORE_LABELS } from '@/copy/skinScan';
import { useSkinScan } from '@/hooks/useSkinScan';
import type { ScreenProps } from '@/navigation/routes';
import { hasProgressPhoto, type PhotoScan } from '@/store/schemas/skinScan';
import { SPACING } from '@/theme';

import { COMPARISON_TITLES, describeInterval } from './comparisonCopy';

const SCORE_NAMES: readonly ScoreName[] = ['overall', ...SUB_SCORES];

function DatedPhoto({ scan, label }: { scan: PhotoScan; label: string }): ReactElement {
  return (
    <Stack gap="sm" isFlexible>
      <ProgressPhoto scan={scan} style={styles.photo} />
      <Stack>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="calloutStrong">{formatDate(scan.date, 'long')}</Text>
      </Stack>
    </Stack>
  );
}

interface ScoreRowProps {
  scoreName: ScoreName;
  earlier: SkinScores;
  later: SkinScores;
}

function ScoreRow({ scoreName, earlier, later }: ScoreRowProps): ReactElement {
  const label = SCORE_LABELS[scoreName];
  const change = getScoreChange(scoreName, earlier, later);
  return (
    <Row
      accessible
      accessibilityLabel={`${label}: from ${earlier[scoreName]} to ${later[scoreName]}. ${describeScoreChange(change)}`}
      gap="md"
      style={styles.scoreRow}
    >
      <Row gap="sm" isFlexible isWrapping>
        <Text variant={scoreName === 'overall' ? 'bodyStrong' : 'callout'}>{label}</Text>
        <ScoreChangeBadge change={change} />
      </Row>
      <Row gap="sm">
        <Text variant="cardTitle" color="textSecondary">
          {earlier[scoreName]}
        </Text>
        <Icon name="arrow-forward" size={14} color="textSecondary" />
        <Text variant="cardTitle">{later[scoreName]}</Text>
      </Row>
    </Row>
  );
}

function Comparison({ earlier, later }: { earlier: PhotoScan; later: PhotoScan }): ReactElement {
  const { direction } = getScoreChange('overall', earlier.analysis, later.analysis);
  return (
    <Stack gap="xl">
      <ScreenHeading
        label={describeInterval(Math.abs(countDaysBetween(earlier.date, later.date)))}
        title={COMPARISON_TITLES[direction]}
      />
      <Reveal>
        <Row gap="md" align="flex-start">
          <DatedPhoto scan={earlier} label="Before" />
          <DatedPhoto scan={later} label="After" />
        </Row>
      </Reveal>
      <Reveal index={1}>
        <ListGroup>
          {SCORE_NAMES.map((scoreName) => (
            <ScoreRow
              key={scoreName}
              scoreName={scoreName}
              earlier={earlier.analysis}
              later={later.analysis}
            />
          ))}
        </ListGroup>
      </Reveal>
      <Text variant="small" color="textSecondary">
        Light, angle and a fresh shave move scores too, so small changes count as about the same.
      </Text>
    </Stack>
  );
}

export function PhotoCompareScreen({ route }: ScreenProps<'PhotoCompare'>): ReactElement {
  const [earlier, later] = [useSkinScan(route.params.first), useSkinScan(route.params.second)]
    .filter((scan) => scan !== undefined)
    .filter(hasProgressPhoto)
    .sort((first, second) => first.takenAt.localeCompare(second.takenAt));
  return (
    <Screen header={<NavigationBar />} footer={<DiagnosisDisclaimer />}>
      {earlier && later && <Comparison earlier={earlier} later={later} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%' },
  scoreRow: { minHeight: 50, paddingVertical: SPACING.sm },
});
