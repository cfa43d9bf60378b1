import type { PermissionStatus } from '@/services/permission';

export interface FakePermission {
  permissionStatus: PermissionStatus;
  /** What the user answers when the system dialog appears. */
  dialogAnswer: 'granted' | 'denied';
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** Adds a permission to `fake`. As on a phone, the dialog appears only while it is undetermined. */
export function addFakePermission<Fake extends object>(fake: Fake): Fake & FakePermission {
  const permission: FakePermission = {
    permissionStatus: 'undetermined',
    dialogAnswer: 'granted',
    getPermissionStatus: async () => result.permissionStatus,
    async requestPermission() {
      if (result.permissionStatus === 'undetermined') result.permissionStatus = result.dialogAnswer;
      return result.permissionStatus;
    },
  };
  const result = Object.assign(fake, permission);
  return result;
}
