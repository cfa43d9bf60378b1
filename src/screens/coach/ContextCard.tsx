import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONCERN_LABELS, FACIAL_HAIR_LABELS, SKIN_TYPE_LABELS } from '@domain/profile/labels';
import { formatCount } from '@domain/text/phrases';

import type { CoachContext } from '@/api/useCoachReply';
import { Illustration } from '@/components/artwork/Illustration';
import { Badge } from '@/components/Badge';
import { FeatureCard } from '@/components/Card';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { SPACING } from '@/theme';

const MAX_CONCERN_COUNT = 2;

function listFacts({ profile, scans, checkIns, progress }: CoachContext): string[] {
  const scan = scans.at(-1);
  const otherConcernCount = profile.concerns.length - MAX_CONCERN_COUNT;
  return [
    `${SKIN_TYPE_LABELS[profile.skinType]} skin`,
    `Tone ${profile.monkTone}`,
    ...profile.concerns.slice(0, MAX_CONCERN_COUNT).map((concern) => CONCERN_LABELS[concern]),
    otherConcernCount > 0 && formatCount(otherConcernCount, 'more concern'),
    profile.facialHair && FACIAL_HAIR_LABELS[profile.facialHair],
    'Both routines',
    scan && `Last scan ${scan.overall}`,
    checkIns.length > 0 && formatCount(checkIns.length, 'check-in'),
    progress.currentStreak > 0 && `${progress.currentStreak}-day streak`,
  ].filter((fact) => typeof fact === 'string');
}

/** Shows the data that accompanies each question. */
export function ContextCard({ context }: { context: CoachContext }): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <FeatureCard style={styles.card}>
      <Row gap="md">
        {!isShortWindow && <Illustration name="coach" size={52} />}
        <Stack isFlexible>
          <Text role="heading" variant="cardTitle">
            What the coach knows
          </Text>
          <Text variant="small" color="textSecondary">
            Answers are fitted to this.
          </Text>
        </Stack>
      </Row>
      <Row isWrapping style={styles.facts}>
        {listFacts(context).map((fact) => (
          <Badge key={fact} label={fact} tone="accent" />
        ))}
      </Row>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  facts: { gap: 6 },
});
