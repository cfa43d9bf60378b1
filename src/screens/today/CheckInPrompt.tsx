import type { ReactElement } from 'react';

import { XP_AWARDS } from '@domain/progress/xp';

import { Illustration } from '@/components/artwork/Illustration';
import { FeelFace } from '@/components/checkIn/FeelFace';
import { useCheckInEditor } from '@/components/checkIn/useCheckInEditor';
import { Reveal } from '@/components/Reveal';
import { Text } from '@/components/Text';
import { XpBadge } from '@/components/XpBadge';
import { formatCheckIn } from '@/copy/checkIn';

import { PROMPT_ARTWORK_SIZE, PromptCard } from './PromptCard';

export function CheckInPrompt(): ReactElement {
  const { todaysCheckIn, openSheet, sheet } = useCheckInEditor();
  return (
    <Reveal index={4}>
      {todaysCheckIn ? (
        <PromptCard
          accessibilityLabel={`Edit today's check-in. ${formatCheckIn(todaysCheckIn)}`}
          artwork={<FeelFace feelScore={todaysCheckIn.feelScore} size={PROMPT_ARTWORK_SIZE} />}
          title="Checked in"
          description={formatCheckIn(todaysCheckIn)}
          trailing={
            <Text variant="smallStrong" color="accentText" maxFontSizeMultiplier={1.3}>
              Edit
            </Text>
          }
          onPress={openSheet}
        />
      ) : (
        <PromptCard
          accessibilityLabel="Check in. How's your skin today?"
          artwork={<Illustration name="checkIn" size={PROMPT_ARTWORK_SIZE} />}
          title="Check in"
          description="How's your skin today?"
          trailing={<XpBadge amount={XP_AWARDS.checkIn} />}
          onPress={openSheet}
        />
      )}
      {sheet}
    </Reveal>
  );
}
