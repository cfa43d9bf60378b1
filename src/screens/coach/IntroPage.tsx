import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenHeading } from '@/components/Heading';
import { IconButton } from '@/components/IconButton';
import { SCREEN_PADDING, SPACING } from '@/theme';

interface IntroPageProps {
  onOpenAbout(): void;
  children: ReactNode;
}

export function AboutButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <IconButton
      icon="information-circle-outline"
      accessibilityLabel="How the coach works"
      onPress={onPress}
    />
  );
}

/** The page that replaces a thread without messages. */
export function IntroPage({ onOpenAbout, children }: IntroPageProps): ReactElement {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ScreenHeading
        label="Coach"
        title="Straight answers."
        description="The coach matches your question to written advice and your data. It isn't a doctor."
        trailing={<AboutButton onPress={onOpenAbout} />}
      />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SCREEN_PADDING, paddingTop: SPACING.md },
});
