import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from '../permission';

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  isTorchOn?: boolean;
}

export interface Camera {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
