import type { ReactElement } from 'react';

import type { RoutineStep } from '@domain/routine/routine';

import { Section } from '../Heading';
import { Icon, type IconName } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

const HOW_ICONS: Record<string, IconName> = {
  Amount: 'water-outline',
  Technique: 'hand-left-outline',
  Time: 'time-outline',
  'How often': 'calendar-outline',
  Avoid: 'close-circle-outline',
  Caution: 'warning-outline',
  'Your tone': 'contrast-outline',
};

function HowRow({ paragraph }: { paragraph: string }): ReactElement {
  const separatorIndex = paragraph.indexOf(': ');
  const label = paragraph.slice(0, separatorIndex);
  const isCaution = label === 'Caution';
  return (
    <Row gap="md" align="flex-start" accessible>
      <Icon
        name={HOW_ICONS[label] ?? 'cut-outline'}
        color={isCaution ? 'warningText' : 'accentText'}
      />
      <Stack isFlexible>
        <Text variant="calloutStrong" color={isCaution ? 'warningText' : 'text'}>
          {label}
        </Text>
        <Text variant="callout" color="textSecondary">
          {paragraph.slice(separatorIndex + 2)}
        </Text>
      </Stack>
    </Row>
  );
}

/** The why, what and how of `step`. */
export function StepExplanation({ step }: { step: RoutineStep }): ReactElement {
  return (
    <Stack gap="xl">
      <Section title="Why it's here">
        <Text variant="callout">{step.why}</Text>
      </Section>
      <Section title="What it does">
        <Text variant="callout">{step.what}</Text>
      </Section>
      <Section title="How to use it">
        {step.how.split('\n').map((paragraph) => (
          <HowRow key={paragraph} paragraph={paragraph} />
        ))}
      </Section>
    </Stack>
  );
}
