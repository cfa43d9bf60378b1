import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { XP_AWARDS } from '@domain/progress/xp';

import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { DiagnosisDisclaimer } from '@/components/skin/DiagnosisDisclaimer';
import { SkinScanReport } from '@/components/skin/SkinScanReport';
import { Stack } from '@/components/Stack';
import { XpBadge } from '@/components/XpBadge';
import { useSkinScan } from '@/hooks/useSkinScan';
import type { SkinScanKey } from '@/navigation/routes';

import { ProgressPhotoToggle } from './ProgressPhotoToggle';

export function NewScanResult({
  scanKey,
  photoUri,
}: {
  scanKey: SkinScanKey;
  photoUri: string;
}): ReactElement {
  const navigation = useNavigation();
  const scan = useSkinScan(scanKey);
  return (
    <Screen
      header={<NavigationBar exit="close" trailing={<XpBadge amount={XP_AWARDS.scan} />} />}
      footer={
        <Stack gap="sm">
          <Button label="Done" onPress={navigation.goBack} />
          <DiagnosisDisclaimer />
        </Stack>
      }
    >
      {scan && (
        <SkinScanReport
          scan={scan}
          photoUri={photoUri}
          photoControl={<ProgressPhotoToggle scan={scan} photoUri={photoUri} />}
        />
      )}
    </Screen>
  );
}
