import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { DarkTheme } from '@/theme';

/** Makes a screen dark in both schemes, with light status bar text while it is in front. */
export function FocusLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <DarkTheme>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </DarkTheme>
  );
}
