import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { CoachMessage } from '@/store/schemas/coachMessage';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

export const BUBBLE_TAIL_RADIUS = 6;

interface Source {
  icon: IconName;
  label: string;
}

const COACH_SOURCE: Source = { icon: 'chatbubble', label: 'Coach' };
const GUIDE_SOURCE: Source = { icon: 'book', label: "From Basin's guide" };
const SOURCES_BY_TOPIC = new Map<string | null, Source>([
  ['my_scan', { icon: 'scan', label: 'From your scans' }],
  ['my_routine', { icon: 'list', label: 'From your routine' }],
  ['my_progress', { icon: 'stats-chart', label: 'From your progress' }],
  ['my_profile', { icon: 'person', label: 'From your profile' }],
  ['off_topic', COACH_SOURCE],
  [null, COACH_SOURCE],
]);

interface ReplyProps {
  reply: Pick<CoachMessage, 'text' | 'topicId'>;
  time?: string;
}

export function QuestionBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <Text selectable color="onAccent" accessibilityLabel={`You: ${text}`}>
        {text}
      </Text>
    </View>
  );
}

/** The first paragraph of a reply answers the question, so the others are set smaller. */
export function ReplyCard({ reply, time }: ReplyProps): ReactElement {
  const styles = useStyles();
  const { icon, label } = SOURCES_BY_TOPIC.get(reply.topicId) ?? GUIDE_SOURCE;
  const [answer, ...details] = reply.text.split('\n\n');
  return (
    <Stack gap="sm" accessible accessibilityLabel={`Coach: ${reply.text}`} style={styles.reply}>
      <Row gap="sm">
        <Icon name={icon} size={14} color="accentText" />
        <Text variant="captionStrong" color="accentText" style={styles.heading}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </Row>
      <Text selectable>{answer}</Text>
      {details.length > 0 && (
        <Stack gap="sm" style={styles.details}>
          {details.map((paragraph, index) => (
            <Text key={index} selectable variant="callout">
              {paragraph}
            </Text>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.lg,
    borderBottomRightRadius: BUBBLE_TAIL_RADIUS,
    backgroundColor: colors.accent,
  },
  reply: {
    marginRight: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderBottomLeftRadius: BUBBLE_TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: { flex: 1 },
  details: {
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.inset,
  },
}));
