import type { ReactElement } from 'react';

import { XP_AWARDS } from '@domain/progress/xp';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Section } from '@/components/Heading';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { LevelProgress } from '@/components/LevelProgress';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useProgress } from '@/hooks/useProgress';

const XP_SOURCES: { icon: IconName; label: string; xp: number }[] = [
  { icon: 'water-outline', label: 'Finish a routine', xp: XP_AWARDS.routine },
  { icon: 'happy-outline', label: 'Check in for the day', xp: XP_AWARDS.checkIn },
  { icon: 'scan-outline', label: 'Scan skin or a label', xp: XP_AWARDS.scan },
];

export function LevelSection(): ReactElement {
  return (
    <Section title="Your level">
      <Card>
        <Stack gap="lg">
          <LevelProgress xp={useProgress().xp} />
          <Divider />
          <Stack gap="md">
            {XP_SOURCES.map(({ icon, label, xp }) => (
              <Row key={label} accessible gap="md">
                <IconTile name={icon} size={36} />
                <Stack isFlexible>
                  <Text variant="calloutStrong">{label}</Text>
                </Stack>
                <Text variant="smallStrong" color="accentText" maxFontSizeMultiplier={1.5}>
                  {`+${xp} XP`}
                </Text>
              </Row>
            ))}
          </Stack>
        </Stack>
      </Card>
    </Section>
  );
}
