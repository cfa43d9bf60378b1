import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { SkinScanFailure } from '@/api/runSkinScan';
import { Button } from '@/components/Button';
import { PhotoStage } from '@/components/camera/PhotoStage';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';

import { FAILURE_COPY } from './failureCopy';

interface ScanFailureProps {
  failure: SkinScanFailure;
  photoUri: string;
  header: ReactNode;
  onRetry(): void;
  onRetake(): void;
}

export function ScanFailure({
  failure,
  photoUri,
  header,
  onRetry,
  onRetake,
}: ScanFailureProps): ReactElement {
  const navigation = useNavigation();
  const { needsNewPhoto, illustration, title, message } = FAILURE_COPY[failure];
  const footer =
    failure === 'quotaExceeded' ? (
      <Button label="Done" onPress={navigation.goBack} />
    ) : (
      <>
        <Button
          label={needsNewPhoto ? 'Retake photo' : 'Try again'}
          onPress={needsNewPhoto ? onRetake : onRetry}
        />
        <Button label="Not now" variant="text" onPress={navigation.goBack} />
      </>
    );
  return (
    <Screen isCentered header={header} footer={footer}>
      {needsNewPhoto ? (
        <PhotoStage isRejected uri={photoUri} title={title} message={message} />
      ) : (
        <StatusMessage illustration={illustration} title={title} message={message} />
      )}
    </Screen>
  );
}
