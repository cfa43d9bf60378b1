import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useRemainingRatingCount } from '@/api/useLabelRating';
import { Illustration, type IllustrationName } from '@/components/artwork/Illustration';
import { ProBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, FeatureCard } from '@/components/Card';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { describeFreeScans } from '@/copy/label';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useIsPro } from '@/hooks/useProAccess';
import { useStartSkinScan } from '@/hooks/useOnlineActions';
import { SPACING } from '@/theme';

import { useStartIngredientScan } from './useStartIngredientScan';

interface ScannerSummaryProps {
  title: string;
  description: string;
  illustration: IllustrationName;
  badge?: ReactNode;
  onPress(): void;
}

function ScannerSummary({
  title,
  description,
  illustration,
  badge,
  onPress,
}: ScannerSummaryProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    // A larger target for the button below it, which is the one that screen readers announce.
    <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
      <Row gap="md">
        <Stack gap="xs" align="flex-start" isFlexible>
          <Row gap="sm" isWrapping>
            <Text variant="subtitle">{title}</Text>
            {badge}
          </Row>
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        </Stack>
        <Illustration name={illustration} size={isShortWindow ? 64 : 92} />
      </Row>
    </Pressable>
  );
}

export function SkinScanCard(): ReactElement {
  const isPro = useIsPro();
  const startSkinScan = useStartSkinScan();
  return (
    <FeatureCard style={styles.card}>
      <ScannerSummary
        title="Skin Scan"
        description="One selfie, four scores, and what to do about them."
        illustration="skinScan"
        badge={!isPro && <ProBadge />}
        onPress={startSkinScan}
      />
      <Button
        label="Scan my skin"
        accessibilityLabel="Skin Scan: scan my skin"
        icon="scan"
        onPress={startSkinScan}
      />
    </FeatureCard>
  );
}

export function IngredientScanCard(): ReactElement {
  const isPro = useIsPro();
  const remainingCount = useRemainingRatingCount().data;
  const startIngredientScan = useStartIngredientScan();
  const openCamera = (): void => startIngredientScan({ source: 'camera' });
  return (
    <Card style={styles.card}>
      <ScannerSummary
        title="Ingredient Scan"
        description="Find out if a product suits your skin before you buy it."
        illustration="labelScan"
        onPress={openCamera}
      />
      <Row gap="sm" isWrapping>
        <Button
          label="Scan a label"
          accessibilityLabel="Ingredient Scan: scan a label"
          variant="tinted"
          icon="camera-outline"
          onPress={openCamera}
          style={styles.action}
        />
        <Button
          label="Type it"
          accessibilityLabel="Type it in, or paste a list"
          variant="secondary"
          onPress={() => startIngredientScan({ source: 'text' })}
          style={styles.action}
        />
      </Row>
      {!isPro && (
        <Text
          variant="smallStrong"
          color={remainingCount === 0 ? 'warningText' : 'textSecondary'}
          align="center"
        >
          {describeFreeScans(remainingCount)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg }, action: { flexGrow: 1 } });
