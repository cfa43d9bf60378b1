import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { StepArtwork } from '@/components/artwork/StepArtwork';
import { Card } from '@/components/Card';
import { ScreenHeading, Section } from '@/components/Heading';
import { Reveal } from '@/components/Reveal';
import { StepExplanation } from '@/components/routine/StepExplanation';
import { StepProduct } from '@/components/routine/StepProduct';
import { Stack } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DailyStep } from '@/hooks/useDailyRoutine';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useOwnProductLookup } from '@/hooks/useOwnProductLookup';
import { useIsPro } from '@/hooks/useProAccess';
import { useRegimen } from '@/hooks/useRegimen';
import { SCREEN_PADDING } from '@/theme';

import { StepTimer } from './StepTimer';

interface StepPageProps {
  step: DailyStep;
  stepNumber: number;
  stepCount: number;
}

export function StepPage({ step, stepNumber, stepCount }: StepPageProps): ReactElement {
  const { facialHair } = useRegimen().profile;
  const artworkWidth = Math.min(
    useWindowDimensions().width - 2 * SCREEN_PADDING,
    useIsShortWindow() ? 200 : 290,
  );
  const [pick] = useIsPro() ? step.picks : [];
  const productName = useOwnProductLookup()(step) ?? (pick && `${pick.brand} ${pick.name}`);
  const label = `Step ${stepNumber} of ${stepCount} · ${step.title}`;
  // Screen-reader focus stays on the Done button, so the new page has to be announced.
  useAnnouncement(`${label}. ${step.instruction}`);
  return (
    <Stack gap="xl">
      <Reveal>
        <Stack align="center">
          <StepArtwork
            stepType={step.stepType}
            amount={step.amount}
            facialHair={facialHair}
            width={artworkWidth}
          />
        </Stack>
      </Reveal>
      <Reveal index={1}>
        <ScreenHeading
          label={label}
          title={step.instruction}
          description={productName}
          trailing={<StepTimer durationSeconds={step.durationSeconds} />}
        />
      </Reveal>
      <Reveal index={2}>
        <StepExplanation step={step} />
      </Reveal>
      <Section title="What to use">
        <Card variant="flat">
          <StepProduct step={step} hasAlternatives />
        </Card>
      </Section>
    </Stack>
  );
}
