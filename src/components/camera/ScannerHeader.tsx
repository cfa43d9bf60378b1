import type { ReactElement } from 'react';

import { NavigationBar } from '../NavigationBar';
import { Text } from '../Text';

export function ScannerHeader({ title }: { title: string }): ReactElement {
  return (
    <NavigationBar exit="close">
      <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </NavigationBar>
  );
}
