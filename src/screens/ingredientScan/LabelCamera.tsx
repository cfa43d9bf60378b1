import type { ReactElement, ReactNode } from 'react';

import { useRecognizeLabel } from '@/api/useLabelRating';
import { Button } from '@/components/Button';
import { PhotoCapture } from '@/components/camera/PhotoCapture';
import { PhotoStage } from '@/components/camera/PhotoStage';
import { useTemporaryPhoto } from '@/components/camera/useTemporaryPhoto';
import type { ViewfinderContent } from '@/components/camera/Viewfinder';
import { useLabelRefusal } from '@/components/label/useLabelRefusal';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { getErrorCode } from '@/copy/errors';
import { getLabelErrorCopy, isFreeQuotaError } from '@/copy/label';
import { useIsPro, useProAccess } from '@/hooks/useProAccess';
import type { JpegPhoto } from '@/services/photos/Photos';
import { LABEL_FORMAT } from '@/services/photos/preparePhoto';

const VIEWFINDER_CONTENT: ViewfinderContent = {
  shape: 'label',
  hint: 'Frame the ingredient list',
  tips: [
    { icon: 'scan-outline', text: 'Whole list' },
    { icon: 'sunny-outline', text: 'No glare' },
    { icon: 'hand-left-outline', text: 'Hold still' },
  ],
};

interface LabelCameraProps {
  header: ReactNode;
  onTextRead(text: string): void;
  onManualEntry(): void;
}

/** Photographs a label and has its text read. The photo is deleted when this unmounts. */
export function LabelCamera({ header, onTextRead, onManualEntry }: LabelCameraProps): ReactElement {
  const [photo, setPhoto] = useTemporaryPhoto();
  const recognition = useRecognizeLabel();
  const isPro = useIsPro();
  const { runWithPro } = useProAccess();
  const handleRefusal = useLabelRefusal();
  const manualEntryButton = (
    <Button label="Type the list instead" variant="link" onPress={onManualEntry} />
  );

  function readPhoto(nextPhoto: JpegPhoto): void {
    setPhoto(nextPhoto);
    recognition.mutate(nextPhoto.base64, {
      onSuccess: (text) => text !== '' && onTextRead(text),
      onError: (error) => handleRefusal(error, () => readPhoto(nextPhoto)),
    });
  }

  function retakePhoto(): void {
    recognition.reset();
    setPhoto(null);
  }

  if (!photo) {
    return (
      <PhotoCapture
        {...VIEWFINDER_CONTENT}
        format={LABEL_FORMAT}
        permissionMessage="Basin needs the camera to read the ingredient list on a product. The photo is never stored."
        header={header}
        footer={manualEntryButton}
        onCapture={readPhoto}
      />
    );
  }

  const { data: text, error } = recognition;
  if (text === '' || (error && getErrorCode(error) === 'invalidInput')) {
    return (
      <Screen
        isCentered
        header={header}
        footer={
          <>
            <Button label="Retake photo" onPress={retakePhoto} />
            {manualEntryButton}
          </>
        }
      >
        <PhotoStage
          isRejected
          uri={photo.uri}
          title={error ? "We couldn't open that photo" : 'No text found'}
          message="Get closer to the ingredient list, and tilt the bottle away from any glare."
        />
      </Screen>
    );
  }
  if (error) {
    const retry = (): void => readPhoto(photo);
    const footer = isFreeQuotaError(error, isPro) ? (
      <Button label="See Basin Pro" onPress={() => void runWithPro('ingredientScans', retry)} />
    ) : (
      <>
        <Button label="Try again" onPress={retry} />
        {manualEntryButton}
      </>
    );
    return (
      <Screen isCentered header={header} footer={footer}>
        <StatusMessage {...getLabelErrorCopy(error, isPro)} />
      </Screen>
    );
  }
  return (
    <Screen
      isCentered
      header={header}
      footer={<Button label="Cancel" variant="text" onPress={retakePhoto} />}
    >
      <PhotoStage
        isScanning
        uri={photo.uri}
        title="Reading the label"
        message="You can check the list before it's rated."
      />
    </Screen>
  );
}
