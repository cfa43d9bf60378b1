import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/services/camera/Camera';

import { addFakePermission, type FakePermission } from './fakePermission';
import { getSampleUri } from './samplePhotos';

export interface FakeCamera extends Camera, FakePermission {
  /** When false, the preview reports an error instead of becoming ready. */
  isAvailable: boolean;
  /** The settings of each photo taken. */
  captures: Pick<CameraPreviewProps, 'facing' | 'isTorchOn'>[];
}

/** The front camera sees the sample selfie, and the back camera the sample label. */
export function createFakeCamera(): FakeCamera {
  function Preview({ ref, facing, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
    const uri = getSampleUri(facing === 'front' ? 'selfie' : 'label');
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        camera.captures.push({ facing, isTorchOn });
        return uri;
      },
    }));
    const reportStart = useEffectEvent(() => (camera.isAvailable ? onReady() : onError()));
    useEffect(() => reportStart(), []);
    return <Image source={{ uri }} style={styles[facing]} />;
  }

  const camera: FakeCamera = addFakePermission({ Preview, isAvailable: true, captures: [] });
  return camera;
}

const styles = StyleSheet.create({
  front: { position: 'absolute', width: '100%', height: '100%' },
  // Smaller, so that the sample's list is inside the guide.
  back: { position: 'absolute', top: '5%', width: '100%', height: '76%' },
});
