import { ApiError } from '@domain/contracts/common';

import { saveOrReport } from '@/components/saveOrReport';
import { showToast } from '@/components/Toast';
import { API_ERROR_COPY } from '@/copy/errors';

/** Shows the cause of a failed request followed by `consequence`, or reports a failed local write. */
export function reportScanError(error: Error, consequence: string): void {
  if (error instanceof ApiError) {
    showToast(`${API_ERROR_COPY[error.code].title}. ${consequence}`, 'alert-circle');
  } else {
    void saveOrReport(Promise.reject(error));
  }
}
