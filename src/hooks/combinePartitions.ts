import type { PartitionsResult } from './usePartitions';

export type PartitionsStatus = Pick<PartitionsResult<unknown>, 'status' | 'retry'>;

/** Returns one status for several reads: ready when all of them are, and failed when any is. */
export function combinePartitions(...results: PartitionsStatus[]): PartitionsStatus {
  const failedResults = results.filter(({ status }) => status === 'failed');
  const isReady = results.every(({ status }) => status === 'ready');
  const pendingStatus = failedResults.length > 0 ? 'failed' : 'loading';
  return {
    status: isReady ? 'ready' : pendingStatus,
    retry: () => failedResults.forEach((result) => result.retry()),
  };
}
