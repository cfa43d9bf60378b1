import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useProgressPhotoUri } from '@/api/useScanPhotos';
import { formatDate } from '@/copy/dates';
import type { PhotoScan } from '@/store/schemas/skinScan';
import { SPACING } from '@/theme';

import { PhotoFrame, type PhotoFrameProps } from '../camera/PhotoFrame';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface ProgressPhotoProps extends Pick<PhotoFrameProps, 'style' | 'children'> {
  scan: PhotoScan;
}

export function ProgressPhoto({ scan, style, children }: ProgressPhotoProps): ReactElement {
  const { data: uri, isError } = useProgressPhotoUri(scan.photoRef);
  return (
    <PhotoFrame
      uri={uri}
      accessibilityLabel={`Your photo from ${formatDate(scan.date, 'long')}`}
      style={style}
    >
      {isError && (
        <Stack gap="xs" align="center" style={styles.unavailable}>
          <Icon name="cloud-offline-outline" color="textSecondary" />
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
            Photo not available
          </Text>
        </Stack>
      )}
      {children}
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({ unavailable: { padding: SPACING.sm } });
