import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, DarkTheme, RADIUS, SCREEN_PADDING, SPACING, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { useRegisterOpenSheet } from './SheetProvider';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.55} />
  );
}

function OpenSheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  // The content renders at the provider, outside the theme of a dark screen.
  const isDark = useTheme().scheme === 'dark';
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  useEffect(() => sheetRef.current?.present(), []);
  // The library reports a dismissal after an unmount too, when another sheet may be open.
  const handleDismiss = (): void => {
    if (sheetRef.current) onClose();
  };
  useAndroidBack(onClose);
  useRegisterOpenSheet();
  useAnnouncement(title);
  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}
      >
        <DarkTheme isEnabled={isDark}>
          <Row gap="md">
            <Stack isFlexible>
              <Text role="heading" variant="subtitle">
                {title}
              </Text>
            </Stack>
            <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
          </Row>
          {children}
        </DarkTheme>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet that is open while it is mounted and its screen has the focus. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: { width: 40, height: 5, backgroundColor: colors.borderStrong },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_PADDING },
}));
