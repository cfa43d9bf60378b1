import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/services';

const TICK_INTERVAL_MS = 250;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** An optional countdown. It counts to a clock time, so it stays right while the screen is off. */
export function StepTimer({ durationSeconds }: { durationSeconds: number }): ReactElement {
  const { clock } = useServices();
  const playHaptic = useHaptics();
  const [endMs, setEndMs] = useState<number | null>(null);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = endMs !== null;

  useEffect(() => {
    if (endMs === null) return;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((endMs - clock.getNow().epochMs) / 1000));
      setRemainingSeconds(seconds);
      if (seconds > 0) return;
      setEndMs(null);
      playHaptic('stepDone');
      AccessibilityInfo.announceForAccessibility("Time's up.");
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, endMs, playHaptic]);

  function toggleTimer(): void {
    setRemainingSeconds(durationSeconds);
    setEndMs(isRunning ? null : clock.getNow().epochMs + durationSeconds * 1000);
  }

  const isFinished = remainingSeconds === 0;
  const idleIcon = isFinished ? 'checkmark' : 'play';
  return (
    <Touchable
      accessibilityLabel={isRunning ? 'Stop timer' : `Start a ${durationSeconds} second timer`}
      pressedScale={0.94}
      onPress={toggleTimer}
    >
      <ProgressRing
        accessibilityLabel="Timer"
        fraction={1 - remainingSeconds / durationSeconds}
        size={64}
        strokeWidth={3}
        color={isFinished ? 'success' : 'accent'}
      >
        <Icon
          name={isRunning ? 'stop' : idleIcon}
          size={16}
          color={isFinished ? 'success' : 'accentText'}
        />
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={1.2}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatCountdown(remainingSeconds)}
        </Text>
      </ProgressRing>
    </Touchable>
  );
}
