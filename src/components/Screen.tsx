import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SCREEN_PADDING, SPACING, useTheme } from '@/theme';

import { useTabBarClearance } from '@/hooks/useTabBarClearance';

interface ScreenFrameProps {
  /** Stays above the content, such as a NavigationBar. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. It holds the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The background, safe areas and keyboard avoidance of a screen that brings its own list. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <LinearGradient
        colors={[colors.backgroundTint, colors.background]}
        style={styles.backgroundGradient}
      />
      <View style={[styles.header, { paddingTop: insets.top }]}>{header}</View>
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** Centres short content vertically. */
  isCentered?: boolean;
  /** A change of this key resets the scroll position, for a screen with several pages. */
  pageKey?: string | number;
}

/** A scrolling screen whose content stays clear of the notch, the tab bar and the keyboard. */
export function Screen({
  isCentered,
  pageKey,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTabScreen ? tabBarClearance : insets.bottom;
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        key={pageKey}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isCentered && styles.centered,
          { paddingBottom: SPACING.xl + (frameProps.footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  backgroundGradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 300 },
  header: { paddingHorizontal: SCREEN_PADDING },
  content: {
    flexGrow: 1,
    gap: SPACING.xxl,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
  },
  centered: { justifyContent: 'center' },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
