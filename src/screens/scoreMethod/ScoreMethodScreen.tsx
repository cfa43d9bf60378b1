import type { ReactElement } from 'react';

import { SCORE_NOISE } from '@domain/contracts/analyzeSkin';

import { ScreenHeading } from '@/components/Heading';
import { ListSections, type ListSection } from '@/components/ListSections';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { DiagnosisDisclaimer } from '@/components/skin/DiagnosisDisclaimer';
import { SCORE_LABELS } from '@/copy/skinScan';

const SECTIONS: ListSection[] = [
  {
    title: 'The method',
    rows: [
      {
        icon: 'scan',
        label: 'It finds your face',
        description:
          'A neural network maps 468 points on it. A photo that is too dark, blurred, far away or turned is refused.',
      },
      {
        icon: 'layers-outline',
        label: 'It looks at bare skin',
        description: 'Eyes, brows, lips and facial hair are left out, and shine is allowed for.',
      },
      {
        icon: 'contrast-outline',
        label: 'It measures contrast',
        description:
          'Each patch is compared with the skin around it. Your quiz answers shape the advice, never the scores.',
      },
    ],
  },
  {
    title: 'The scores',
    rows: [
      {
        icon: 'water-outline',
        label: SCORE_LABELS.hydration,
        description:
          "Fine creases that make skin look dry. A photo can't measure water, so this is only how it looks.",
      },
      {
        icon: 'finger-print-outline',
        label: SCORE_LABELS.texture,
        description: 'How much pores and small bumps show.',
      },
      {
        icon: 'sparkles-outline',
        label: SCORE_LABELS.clarity,
        description: 'How much red or dark spots stand out. It never counts them.',
      },
      {
        icon: 'color-filter-outline',
        label: SCORE_LABELS.evenness,
        description: 'How patchy your tone looks.',
      },
      {
        icon: 'speedometer-outline',
        label: SCORE_LABELS.overall,
        description: 'The average of the four, from 0 to 100. Higher is smoother and more even.',
      },
    ],
  },
  {
    title: 'The limits',
    rows: [
      {
        icon: 'swap-vertical',
        label: 'Small changes are noise',
        description: `Two photos in the same light can differ by ${SCORE_NOISE.overall} points overall, so that counts as about the same. Single scores, and photos on different days, vary more.`,
      },
      {
        icon: 'sunny-outline',
        label: 'Light and camera matter',
        description:
          'We tested mostly on studio photos, so compare only with your own scans. Use the same place, light and phone each time, with no filter.',
      },
      {
        icon: 'people-outline',
        label: 'Deeper skin tones',
        description:
          "A scan can miss redness and shine on deeper skin. We haven't tested it on real faces of tones 9 and 10.",
      },
      {
        icon: 'medkit-outline',
        label: "It can't diagnose anything",
        description:
          "Freckles and moles just count as dark spots. It doesn't check them. See a doctor or dermatologist about anything that changes, bleeds, hurts or won't heal.",
      },
    ],
  },
];

export function ScoreMethodScreen(): ReactElement {
  return (
    <Screen header={<NavigationBar />}>
      <ScreenHeading
        title="How scores work"
        description="A score describes how your skin looks in one photo. The trend over several weeks tells you more than any single number."
      />
      <ListSections sections={SECTIONS} />
      <DiagnosisDisclaimer />
    </Screen>
  );
}
