import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStartSkinScan } from '@/hooks/useOnlineActions';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { PHOTO_WIDTH } from './TimelinePhoto';

const LABEL = 'Add a second photo to compare';

export function NextPhotoTile(): ReactElement {
  const styles = useStyles();
  const startSkinScan = useStartSkinScan();
  return (
    <Touchable accessibilityLabel={LABEL} onPress={startSkinScan} style={styles.tile}>
      <IconTile name="add" />
      <Text variant="small" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {LABEL}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: PHOTO_WIDTH,
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
