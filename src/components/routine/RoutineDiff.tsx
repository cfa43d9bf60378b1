import type { ReactElement } from 'react';

import { formatFrequency } from '@domain/routine/frequency';
import { PERIOD_LABELS, type Period, type StepPlan } from '@domain/routine/routine';
import { getStepTitle, type StepDiff } from '@domain/routine/routineDiff';

import { createThemedStyles, RADIUS, SPACING, type Tone } from '@/theme';

import { PeriodArtwork } from '../artwork/PeriodArtwork';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

type ExplainedDiff = StepDiff & { reason?: string };

function getChangeBadge({ before, after }: StepDiff): {
  label: string;
  tone: Tone;
  icon: IconName;
} {
  if (!before) return { label: 'Added', tone: 'success', icon: 'add' };
  if (!after) return { label: 'Removed', tone: 'neutral', icon: 'remove' };
  if (before.activeIngredientId !== after.activeIngredientId) {
    return { label: 'Swapped', tone: 'accent', icon: 'swap-horizontal' };
  }
  return after.daysPerWeek > before.daysPerWeek
    ? { label: 'More often', tone: 'success', icon: 'arrow-up' }
    : { label: 'Less often', tone: 'accent', icon: 'arrow-down' };
}

interface StepVersionProps {
  step: StepPlan;
  period: Period;
  version: 'before' | 'after';
}

function StepVersion({ step, period, version }: StepVersionProps): ReactElement {
  const styles = useStyles();
  const isAfter = version === 'after';
  const title = getStepTitle(step);
  const frequency = formatFrequency(step.daysPerWeek, period);
  return (
    <Row
      accessible
      accessibilityLabel={`${isAfter ? 'After' : 'Before'}: ${title}, ${frequency.toLowerCase()}`}
      gap="md"
      style={[styles.version, styles[version]]}
    >
      <Icon
        name={isAfter ? 'add-circle' : 'remove-circle-outline'}
        color={isAfter ? 'accentText' : 'textSecondary'}
      />
      <Row isFlexible isWrapping justify="space-between" style={styles.versionText}>
        <Text variant="cardTitle" color={isAfter ? 'text' : 'textSecondary'}>
          {title}
        </Text>
        <Text
          variant={isAfter ? 'smallStrong' : 'small'}
          color={isAfter ? 'accentText' : 'textSecondary'}
          style={!isAfter && styles.replaced}
        >
          {frequency}
        </Text>
      </Row>
    </Row>
  );
}

function ChangeCard({ change }: { change: ExplainedDiff }): ReactElement {
  const styles = useStyles();
  const { period, stepType, before, after, reason } = change;
  return (
    <Card variant="flat" style={styles.card}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm">
          <PeriodArtwork period={period} size={24} />
          <Text variant="smallStrong" maxFontSizeMultiplier={1.5}>
            {`${PERIOD_LABELS[period]} ${stepType}`}
          </Text>
        </Row>
        <Badge {...getChangeBadge(change)} />
      </Row>
      <Stack gap="xs">
        {before && <StepVersion step={before} period={period} version="before" />}
        {after && <StepVersion step={after} period={period} version="after" />}
      </Stack>
      {reason && (
        <Text variant="callout" color="textSecondary">
          {reason}
        </Text>
      )}
    </Card>
  );
}

/** One card per changed step, with its old and new version. */
export function RoutineDiff({ changes }: { changes: ExplainedDiff[] }): ReactElement {
  return (
    <Stack gap="md">
      {changes.map((change) => (
        <ChangeCard key={`${change.period}-${change.stepType}`} change={change} />
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.lg },
  version: { padding: SPACING.md, borderRadius: RADIUS.md },
  versionText: { columnGap: SPACING.md },
  before: { backgroundColor: colors.inset },
  after: { backgroundColor: colors.accentTint },
  replaced: { textDecorationLine: 'line-through' },
}));
