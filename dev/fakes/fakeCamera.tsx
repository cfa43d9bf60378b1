import type { Camera } from '@/services/camera/Camera';

import { addFakePermission, type FakePermission } from './fakePermission';

export interface FakeCamera extends Camera, FakePermission {}

export function createFakeCamera(): FakeCamera {
  return addFakePermission({ Preview: () => null });
}
