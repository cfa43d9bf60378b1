import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TONE_COLORS, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.sm, alignItems: 'center', justifyContent: 'center' },
});
