import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ProgressPhoto } from '@/components/skin/ProgressPhoto';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/copy/dates';
import { formatScanDate } from '@/copy/scanDate';
import { useToday } from '@/providers/NowProvider';
import type { PhotoScan } from '@/store/schemas/skinScan';
import { COLORS, createThemedStyles, RADIUS, SPACING } from '@/theme';

export const PHOTO_WIDTH = 132;
const MARKER_SIZE = 26;

interface TimelinePhotoProps {
  scan: PhotoScan;
  /** Undefined unless photos are being chosen for a comparison. */
  isSelected: boolean | undefined;
  onPress(): void;
}

export function TimelinePhoto({ scan, isSelected, onPress }: TimelinePhotoProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { overall } = scan.analysis;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={`Photo from ${formatDate(scan.date, 'long')}, score ${overall}`}
      onPress={onPress}
      style={styles.item}
    >
      <ProgressPhoto scan={scan} style={styles.photo}>
        {isSelected && <View style={styles.outline} />}
        {isSelected !== undefined && (
          <View style={[styles.marker, isSelected && styles.selectedMarker]}>
            {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
          </View>
        )}
      </ProgressPhoto>
      <Row gap="sm" align="baseline" style={styles.caption}>
        <Text variant="cardTitle">{overall}</Text>
        <Text variant="small" color="textSecondary" style={styles.date}>
          {formatScanDate(scan.date, today)}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { width: PHOTO_WIDTH, gap: SPACING.xs },
  photo: { width: PHOTO_WIDTH },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.lg,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  marker: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: COLORS.light.card,
    backgroundColor: colors.scrim,
  },
  selectedMarker: { backgroundColor: colors.accent },
  caption: { paddingHorizontal: SPACING.xs },
  date: { flexShrink: 1 },
}));
