import type { ReactElement } from 'react';

import { ScreenHeading } from '@/components/Heading';
import { Reveal } from '@/components/Reveal';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';

import { ScanHistory } from './ScanHistory';
import { IngredientScanCard, SkinScanCard } from './ScannerCards';

export function ScanScreen(): ReactElement {
  return (
    <Screen>
      <Stack gap="xl">
        <ScreenHeading label="Scan" title="Take a closer look." />
        <Stack gap="md">
          <Reveal>
            <SkinScanCard />
          </Reveal>
          <Reveal index={1}>
            <IngredientScanCard />
          </Reveal>
        </Stack>
      </Stack>
      <ScanHistory />
    </Screen>
  );
}
