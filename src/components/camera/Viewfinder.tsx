import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useServices } from '@/providers/services';
import type { CameraHandle } from '@/services/camera/Camera';
import { createThemedStyles, RADIUS, SCREEN_PADDING, SPACING, useTheme } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { GuideOverlay, type GuideShape } from './GuideOverlay';

const SHUTTER_SIZE = 76;
const SIDE_BUTTON_SIZE = 52;

export interface ViewfinderContent {
  /** A face is taken with the front camera, and a label with the back camera and its torch. */
  shape: GuideShape;
  hint: string;
  tips: readonly { icon: IconName; text: string }[];
}

interface ViewfinderProps extends ViewfinderContent {
  header: ReactNode;
  footer: ReactNode;
  isBusy: boolean;
  onShutter(camera: CameraHandle): void;
  onPickPhoto(): void;
  onError(): void;
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { shape, isBusy } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const { Preview } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [guideArea, setGuideArea] = useState<LayoutRectangle | null>(null);
  return (
    <View style={styles.frame}>
      <Preview
        ref={cameraRef}
        facing={shape === 'face' ? 'front' : 'back'}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={props.onError}
      />
      {guideArea && <GuideOverlay shape={shape} area={guideArea} />}
      <View style={[styles.padded, { paddingTop: insets.top }]}>{props.header}</View>
      <View
        style={styles.guideArea}
        onLayout={({ nativeEvent: { layout } }) => setGuideArea(layout.height > 0 ? layout : null)}
      />
      <Stack
        gap={isShortWindow ? 'sm' : 'lg'}
        style={[styles.padded, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
      >
        <LinearGradient
          colors={[`${colors.background}00`, `${colors.background}E6`, colors.background]}
          locations={[0, 0.22, 1]}
          style={styles.scrimGradient}
        />
        <Stack gap="sm">
          <Text variant={isShortWindow ? 'cardTitle' : 'subtitle'} align="center">
            {props.hint}
          </Text>
          <Row isWrapping justify="center" style={styles.tips}>
            {props.tips.map(({ icon, text }) => (
              <Row key={text} gap="xs">
                <Icon name={icon} size={14} color="accentText" />
                <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
                  {text}
                </Text>
              </Row>
            ))}
          </Row>
        </Stack>
        <Row justify="space-evenly">
          <IconButton
            icon="images-outline"
            accessibilityLabel="Choose a photo"
            isDisabled={isBusy}
            onPress={props.onPickPhoto}
            style={styles.sideButton}
          />
          <Touchable
            accessibilityLabel="Take photo"
            haptic="shutter"
            pressedScale={0.92}
            isDisabled={isBusy || !isReady}
            onPress={() => cameraRef.current && props.onShutter(cameraRef.current)}
            style={styles.shutter}
          >
            <View style={styles.shutterDisc}>
              {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
            </View>
          </Touchable>
          {shape === 'label' ? (
            <IconButton
              role="switch"
              aria-checked={isTorchOn}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              accessibilityLabel="Torch"
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={[styles.sideButton, isTorchOn && styles.activeButton]}
            />
          ) : (
            <View style={styles.sideButton} />
          )}
        </Row>
        {props.footer}
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  scrimGradient: { position: 'absolute', left: 0, right: 0, bottom: 0, top: -SPACING.lg },
  padded: { paddingHorizontal: SCREEN_PADDING },
  guideArea: {
    flex: 1,
    marginHorizontal: SCREEN_PADDING,
    marginTop: SPACING.xs,
    marginBottom: SPACING.lg,
  },
  tips: { columnGap: SPACING.md, rowGap: SPACING.xs },
  sideButton: { width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE },
  activeButton: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  shutterDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
