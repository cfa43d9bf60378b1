import { memo, type ReactElement } from 'react';

import { getWallClock } from '@domain/time/zonedTime';

import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatTimeOfDay } from '@/copy/dates';
import { useNow } from '@/providers/NowProvider';
import type { CoachMessage } from '@/store/schemas/coachMessage';
import { SPACING } from '@/theme';

import { QuestionBubble, ReplyCard } from './MessageCards';
import { SafetyCard } from './SafetyCard';
import type { ThreadRow } from './threadRows';

function Message({ message }: { message: CoachMessage }): ReactElement {
  const { timeZone } = useNow();
  if (message.role === 'user') return <QuestionBubble text={message.text} />;
  if (message.escalationLevel !== 'none') return <SafetyCard reply={message} />;
  const { time } = getWallClock({ epochMs: Date.parse(message.createdAt), timeZone });
  return <ReplyCard reply={message} time={formatTimeOfDay(time)} />;
}

/** Memoised, because each keystroke in the composer renders the list again. */
export const MessageRow = memo(function MessageRow({ message, dayLabel }: ThreadRow): ReactElement {
  return (
    <Stack gap="md">
      {dayLabel && (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          align="center"
          style={{ marginTop: SPACING.sm }}
        >
          {dayLabel}
        </Text>
      )}
      <Message message={message} />
    </Stack>
  );
});
