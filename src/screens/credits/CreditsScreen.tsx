import type { ReactElement } from 'react';

import { ScreenHeading } from '@/components/Heading';
import { ListSections, type ListSection } from '@/components/ListSections';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

const CREDITS: Record<string, Record<string, string>> = {
  Data: {
    'Monk Skin Tone Scale':
      'Monk, Ellis. “Monk Skin Tone Scale,” 2019. https://skintone.google. CC BY 4.0.',
    'Ingredient names': 'CosIng, © European Union, CC BY 4.0.',
    'Label data':
      "Open Beauty Facts contributors (ODbL), Nady Inky's Sephora data set (CC BY 4.0) and DailyMed.",
    'Pore-clogging grades': 'Fulton, 1989.',
  },
  Models: {
    'Face landmarks': 'Google MediaPipe BlazeFace and FaceMesh, Apache 2.0.',
    'Label reading': 'PaddleOCR PP-OCRv4, Apache 2.0.',
    'Understanding questions': 'Google Universal Sentence Encoder, Apache 2.0.',
  },
  'Type and icons': {
    'Instrument Serif and Inter': 'SIL Open Font License.',
    Ionicons: 'MIT License.',
  },
};

const SECTIONS: ListSection[] = Object.entries(CREDITS).map(([title, credits]) => ({
  title,
  rows: Object.entries(credits).map(([label, description]) => ({ label, description })),
}));

export function CreditsScreen(): ReactElement {
  return (
    <Screen header={<NavigationBar />}>
      <ScreenHeading title="Credits" description="The public work that Basin builds on." />
      <ListSections sections={SECTIONS} />
    </Screen>
  );
}
