import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from '../permission';

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  isTorchOn?: boolean;
  onReady(): void;
  /** Called when the camera cannot start, for example while another app is using it. */
  onError(): void;
}

export interface Camera {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
