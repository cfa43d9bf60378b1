import type { ReactElement } from 'react';

import { FACIAL_HAIR_LABELS } from '@domain/profile/labels';
import { FACIAL_HAIR_STYLES, type FacialHair } from '@domain/profile/profile';

import { SegmentedControl } from '../SegmentedControl';

const OPTIONS = FACIAL_HAIR_STYLES.map((value) => ({ value, label: FACIAL_HAIR_LABELS[value] }));

export function FacialHairPicker(props: {
  value: FacialHair | undefined;
  onChange(value: FacialHair): void;
}): ReactElement {
  return <SegmentedControl accessibilityLabel="Facial hair" options={OPTIONS} {...props} />;
}
