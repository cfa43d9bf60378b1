import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { RADIUS, SPACING, useTheme } from '@/theme';

import { Badge } from '../Badge';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { PhotoFrame } from './PhotoFrame';

const SWEEP_DURATION_MS = 1800;
const TRAIL_HEIGHT = 90;

/** The share of the window's height that the photo takes. */
const PHOTO_HEIGHT_RATIO = { regular: 0.46, short: 0.34 };

function ScanLine({ distance }: { distance: number }): ReactElement {
  const { accent, accentText } = useTheme().colors;
  const isReducedMotion = useReducedMotion();
  const position = useSharedValue(isReducedMotion ? 0.55 : 0);
  useEffect(() => {
    if (isReducedMotion) return;
    position.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1));
  }, [isReducedMotion, position]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * (distance + TRAIL_HEIGHT) }],
  }));
  return (
    <Animated.View style={[styles.scanLine, { borderColor: accentText }, animatedStyle]}>
      <LinearGradient colors={[`${accent}00`, `${accent}73`]} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

interface PhotoStageProps {
  uri: string;
  title: string;
  message: string;
  /** Sweeps a line over the photo. */
  isScanning?: boolean;
  /** Marks the photo as unusable. */
  isRejected?: boolean;
  children?: ReactNode;
}

/** The photo just taken, above what is happening to it. */
export function PhotoStage({
  uri,
  title,
  message,
  isScanning,
  isRejected,
  children,
}: PhotoStageProps): ReactElement {
  useAnnouncement(`${title} ${message}`);
  const isShortWindow = useIsShortWindow();
  const heightRatio = PHOTO_HEIGHT_RATIO[isShortWindow ? 'short' : 'regular'];
  const height = useWindowDimensions().height * heightRatio;
  return (
    <Stack gap={isShortWindow ? 'md' : 'xl'} align="center">
      <PhotoFrame uri={uri} accessibilityLabel="Your photo" style={[styles.photo, { height }]}>
        {isScanning && <ScanLine distance={height} />}
        {isRejected && (
          <Stack style={styles.rejection}>
            <Badge label="Not usable" tone="warning" icon="alert-circle" />
          </Stack>
        )}
      </PhotoFrame>
      <Stack gap="sm">
        <Text role="heading" variant={isShortWindow ? 'subtitle' : 'title'} align="center">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.sheet },
  rejection: { position: 'absolute', bottom: SPACING.md },
  scanLine: {
    position: 'absolute',
    top: -TRAIL_HEIGHT,
    left: 0,
    right: 0,
    height: TRAIL_HEIGHT,
    borderBottomWidth: 2,
  },
});
