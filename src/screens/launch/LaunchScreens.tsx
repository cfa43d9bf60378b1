import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandDial } from '@/components/artwork/BrandDial';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { createThemedStyles } from '@/theme';

/** Continues the splash screen while local data is read. */
export function LoadingScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" accessibilityLabel="Opening Basin" style={styles.splash}>
      <BrandDial size={160} />
    </View>
  );
}

export function LoadFailedScreen({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Screen isCentered footer={<Button label="Try again" variant="ink" onPress={onRetry} />}>
      <StatusMessage
        illustration="error"
        title="We couldn't open your data"
        message="Nothing has been changed or lost. Try again. If it keeps happening, update Basin, free up some space or restart your phone."
      />
    </Screen>
  );
}

export function DeletingScreen(): ReactElement {
  return (
    <Screen isCentered>
      <StatusMessage
        illustration="privacy"
        title="Deleting your data"
        message="We're clearing this phone and our servers. It only takes a moment."
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
