import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useIsMounted } from '@/hooks/useIsMounted';
import { useServices } from '@/providers/services';
import type { JpegFormat, JpegPhoto } from '@/services/photos/Photos';
import { discardTemporaryFile, preparePhoto } from '@/services/photos/preparePhoto';

import { Button } from '../Button';
import { Screen } from '../Screen';
import { StatusMessage } from '../StatusMessage';
import { showToast } from '../Toast';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder, type ViewfinderContent } from './Viewfinder';

interface PhotoCaptureProps extends ViewfinderContent {
  format: JpegFormat;
  /** Says why this scanner needs the camera. */
  permissionMessage: string;
  header: ReactNode;
  /** Shown last, with and without a camera. */
  footer: ReactNode;
  /** The receiver owns the file. */
  onCapture(photo: JpegPhoto): void;
}

/** Obtains one photo from the camera or the library, ready to upload. */
export function PhotoCapture({
  format,
  permissionMessage,
  onCapture,
  ...viewfinderProps
}: PhotoCaptureProps): ReactElement {
  const { header, footer } = viewfinderProps;
  const { photos, system } = useServices();
  const permissionStatus = useCameraPermission();
  const isMounted = useIsMounted();
  const [isCameraFailed, setIsCameraFailed] = useState(false);
  const capture = useMutation({
    async mutationFn(getSourceUri: () => Promise<string | null>) {
      const sourceUri = await getSourceUri();
      if (sourceUri === null) return;
      const photo = await preparePhoto(photos, sourceUri, format);
      if (isMounted()) onCapture(photo);
      else await discardTemporaryFile(photos, photo.uri);
    },
    onError() {
      if (isMounted()) showToast("We couldn't use that photo. Try another.", 'alert-circle');
    },
  });
  const pickPhoto = (): void => capture.mutate(photos.pickFromLibrary);

  if (permissionStatus === 'undetermined') return <Screen header={header}>{null}</Screen>;

  if (permissionStatus === 'granted' && !isCameraFailed) {
    return (
      <Viewfinder
        {...viewfinderProps}
        isBusy={capture.isPending}
        onShutter={(camera) => capture.mutate(camera.takePhoto)}
        onPickPhoto={pickPhoto}
        onError={() => setIsCameraFailed(true)}
      />
    );
  }

  const problem =
    permissionStatus === 'denied'
      ? {
          title: 'Camera access is off',
          message: permissionMessage,
          actionLabel: 'Open Settings',
          onAction: () => void system.openSettings(),
        }
      : {
          title: "The camera didn't start",
          message: 'Another app may be using it. Close that app and try again.',
          actionLabel: 'Try again',
          onAction: () => setIsCameraFailed(false),
        };
  return (
    <Screen
      isCentered
      header={header}
      footer={
        <>
          <Button label={problem.actionLabel} onPress={problem.onAction} />
          <Button
            label="Choose a photo"
            variant="link"
            isLoading={capture.isPending}
            onPress={pickPhoto}
          />
          {footer}
        </>
      }
    >
      <StatusMessage illustration="camera" title={problem.title} message={problem.message} />
    </Screen>
  );
}
