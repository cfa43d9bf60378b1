import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS } from '@/theme';

export interface PhotoFrameProps {
  /** The frame is empty while this is undefined. */
  uri: string | undefined;
  accessibilityLabel: string;
  /** Must set the width or the height. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A photo in a rounded 3:4 frame. */
export function PhotoFrame({
  uri,
  accessibilityLabel,
  style,
  children,
}: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          accessible
          accessibilityLabel={accessibilityLabel}
          source={{ uri }}
          // The default policy would keep a copy on disk after the photo is deleted.
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.inset,
  },
}));
