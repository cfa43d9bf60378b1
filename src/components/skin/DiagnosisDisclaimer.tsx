import type { ReactElement } from 'react';

import { Text } from '../Text';

export function DiagnosisDisclaimer(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
      Appearance only. Not a medical diagnosis.
    </Text>
  );
}
