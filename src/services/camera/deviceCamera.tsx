import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from './Camera';

function Preview({ ref, facing, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto was called without a mounted CameraView.');
      return (await viewRef.current.takePictureAsync({ quality: 1 })).uri;
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing={facing}
      mirror={facing === 'front'}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = {
  async getPermissionStatus() {
    // Android reports an expired one-time grant as denied, although the app may ask again.
    const { granted, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Preview,
};
