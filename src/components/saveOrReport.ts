import { DatabaseClosedError } from '@/store/persistence/entryStorage';

import { showToast } from './Toast';

/** Resolves to whether the local `write` succeeded, and tells the user when it did not. */
export async function saveOrReport(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (!(error instanceof DatabaseClosedError)) {
      showToast("That didn't save. Free up some space and try again.", 'alert-circle');
    }
    return false;
  }
}
