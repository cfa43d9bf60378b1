import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RED_FLAGS } from '@domain/safety/redFlags';

import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { CoachMessage } from '@/store/schemas/coachMessage';
import { RADIUS, SPACING, TONE_COLORS, useTheme } from '@/theme';

const HEADINGS = {
  selfHarm: { tone: 'accent', icon: 'heart', label: 'Talk to someone now' },
  urgent: { tone: 'danger', icon: 'alert-circle', label: 'Get urgent help' },
  dermatologist: { tone: 'warning', icon: 'medkit', label: 'Have this looked at' },
} as const;

function getAdviceKind({ escalationLevel, topicId }: CoachMessage): keyof typeof HEADINGS {
  if (topicId === RED_FLAGS.selfHarm.topicId) return 'selfHarm';
  return escalationLevel === 'urgent' ? 'urgent' : 'dermatologist';
}

/** Shows a reply whose `escalationLevel` is dermatologist or urgent, its first sentence in bold. */
export function SafetyCard({ reply }: { reply: CoachMessage }): ReactElement {
  const { colors } = useTheme();
  const { tone, icon, label } = HEADINGS[getAdviceKind(reply)];
  const { fill, text } = TONE_COLORS[tone];
  const [firstSentence, ...otherSentences] = reply.text.split(/(?<=\.) /);
  return (
    <Stack
      gap="sm"
      accessible
      accessibilityLabel={`Coach: ${label}. ${reply.text}`}
      style={[styles.card, { backgroundColor: colors[fill], borderColor: colors[tone] }]}
    >
      <Row gap="sm">
        <Icon name={icon} size={22} color={text} />
        <Text variant="cardTitle" color={text} style={styles.heading}>
          {label}
        </Text>
      </Row>
      <Text selectable variant="bodyStrong">
        {firstSentence}
      </Text>
      <Text selectable variant="callout">
        {otherSentences.join(' ')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.lg, borderWidth: 1.5 },
  heading: { flex: 1 },
});
