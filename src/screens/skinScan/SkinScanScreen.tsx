import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { PhotoCapture } from '@/components/camera/PhotoCapture';
import { PhotoStage } from '@/components/camera/PhotoStage';
import { ScannerHeader } from '@/components/camera/ScannerHeader';
import { useTemporaryPhoto } from '@/components/camera/useTemporaryPhoto';
import type { ViewfinderContent } from '@/components/camera/Viewfinder';
import { Screen } from '@/components/Screen';
import { DiagnosisDisclaimer } from '@/components/skin/DiagnosisDisclaimer';
import type { ScreenProps } from '@/navigation/routes';
import { SELFIE_FORMAT } from '@/services/photos/preparePhoto';

import { NewScanResult } from './NewScanResult';
import { ScanFailure } from './ScanFailure';
import { ScanProgress } from './ScanProgress';
import { useSkinScanRequest } from './useSkinScanRequest';

const VIEWFINDER_CONTENT: ViewfinderContent = {
  shape: 'face',
  hint: 'Fill the guide with your face',
  tips: [
    { icon: 'sunny-outline', text: 'Even light' },
    { icon: 'glasses-outline', text: 'Glasses off' },
    { icon: 'happy-outline', text: 'Relaxed face' },
  ],
};

export function SkinScanScreen({ navigation }: ScreenProps<'SkinScan'>): ReactElement {
  const [photo, setPhoto] = useTemporaryPhoto();
  const { stage, outcome, startScan, clearOutcome } = useSkinScanRequest();
  const header = <ScannerHeader title="Skin Scan" />;

  function retakePhoto(): void {
    clearOutcome();
    setPhoto(null);
  }

  if (!photo) {
    return (
      <PhotoCapture
        {...VIEWFINDER_CONTENT}
        format={SELFIE_FORMAT}
        permissionMessage="Basin needs the camera to take the selfie it scores. The photo is deleted afterwards unless you choose to save it."
        header={header}
        footer={<DiagnosisDisclaimer />}
        onCapture={setPhoto}
      />
    );
  }
  if (outcome?.status === 'done') {
    return <NewScanResult scanKey={outcome.key} photoUri={photo.uri} />;
  }
  if (outcome?.status === 'failed') {
    return (
      <ScanFailure
        failure={outcome.failure}
        photoUri={photo.uri}
        header={header}
        onRetry={() => startScan(photo.uri)}
        onRetake={retakePhoto}
      />
    );
  }
  if (stage) {
    const cancelButton = <Button label="Cancel" variant="text" onPress={navigation.goBack} />;
    return (
      <Screen isCentered header={header} footer={cancelButton}>
        <ScanProgress stage={stage} photoUri={photo.uri} />
      </Screen>
    );
  }
  return (
    <Screen
      isCentered
      header={header}
      footer={
        <>
          <Button label="Use this photo" onPress={() => startScan(photo.uri)} />
          <Button label="Retake" variant="text" onPress={retakePhoto} />
        </>
      }
    >
      <PhotoStage
        uri={photo.uri}
        title="Sharp and evenly lit?"
        message="We analyse it on our server, then delete it. You can choose to keep it afterwards."
      />
    </Screen>
  );
}
