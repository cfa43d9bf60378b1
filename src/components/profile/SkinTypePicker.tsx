import type { ReactElement } from 'react';

import { SKIN_TYPE_LABELS } from '@domain/profile/labels';
import { SKIN_TYPES, type SkinType } from '@domain/profile/profile';

import { OptionList, type OptionDetails } from './OptionList';

const SKIN_TYPE_DETAILS: Record<SkinType, OptionDetails> = {
  oily: { icon: 'water-outline', description: 'Shiny all over by midday' },
  dry: { icon: 'snow-outline', description: 'Tight or flaky after washing' },
  combination: { icon: 'contrast-outline', description: 'Shiny forehead, drier cheeks' },
  normal: { icon: 'happy-outline', description: 'Rarely shiny, rarely tight' },
  sensitive: { icon: 'leaf-outline', description: 'Stings or flares up easily' },
};

export function SkinTypePicker(props: {
  value?: SkinType;
  onChange(value: SkinType): void;
}): ReactElement {
  return (
    <OptionList
      accessibilityLabel="Skin type"
      values={SKIN_TYPES}
      labels={SKIN_TYPE_LABELS}
      details={SKIN_TYPE_DETAILS}
      {...props}
    />
  );
}
