import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
