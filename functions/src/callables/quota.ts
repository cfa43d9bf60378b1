import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';

import { DAILY_SKIN_SCAN_LIMIT } from '@domain/contracts/analyzeSkin';
import { DAILY_MESSAGE_LIMIT } from '@domain/contracts/coachReply';
import { FREE_MONTHLY_RATING_LIMIT } from '@domain/contracts/rateIngredients';
import { DAILY_LABEL_RECOGNITION_LIMIT } from '@domain/contracts/recognizeLabel';

import { getUserDocument, revertWritesIfDeleted } from './account';
import type { Caller } from './defineCallable';
import { addRequest, getCurrentUsage, type Quota, type Usage } from './usage';

export const QUOTAS = {
  skinScans: { id: 'skinScans', period: 'day', limit: DAILY_SKIN_SCAN_LIMIT },
  labelRecognitions: {
    id: 'labelRecognitions',
    period: 'day',
    limit: DAILY_LABEL_RECOGNITION_LIMIT,
  },
  ingredientRatings: { id: 'ingredientRatings', period: 'month', limit: FREE_MONTHLY_RATING_LIMIT },
  coachMessages: { id: 'coachMessages', period: 'day', limit: DAILY_MESSAGE_LIMIT },
} satisfies Record<string, Quota>;

/** The SDK's default of 5 can run out when many requests of one user contend for a document. */
const MAX_TRANSACTION_ATTEMPTS = 20;

interface QuotaOptions<Result> {
  /** A request whose hash is already counted in this window succeeds and is not counted again. */
  requestHash?: string;
  /** Defaults to counting every result. */
  isCounted?(result: Result): boolean;
}

function getUsageDocument(uid: string, quota: Quota): DocumentReference {
  return getUserDocument(uid).collection('usage').doc(quota.id);
}

/** Resolves to the current usage. Rejects with `quotaExceeded` if the request would exceed it. */
export async function checkQuota(
  { uid, localDate }: Caller,
  quota: Quota,
  requestHash?: string,
): Promise<Usage> {
  const snapshot = await getUsageDocument(uid, quota).get();
  const usage = getCurrentUsage(quota, snapshot.data() as Usage | undefined, localDate);
  addRequest(quota, usage, requestHash);
  return usage;
}

async function consumeQuota(
  { uid, localDate }: Caller,
  quota: Quota,
  requestHash?: string,
): Promise<Usage> {
  const usageDocument = getUsageDocument(uid, quota);
  const { usage, isNewDocument } = await getFirestore().runTransaction(
    async (transaction) => {
      const storedUsage = (await transaction.get(usageDocument)).data() as Usage | undefined;
      const usage = addRequest(quota, getCurrentUsage(quota, storedUsage, localDate), requestHash);
      transaction.set(usageDocument, usage);
      return { usage, isNewDocument: storedUsage === undefined };
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
  if (isNewDocument) await revertWritesIfDeleted(uid);
  return usage;
}

/**
 * Runs `operation` and counts it afterwards, so that a failure, a timeout or a crash uses no quota.
 * The first check only saves work. The transaction decides: it withholds the result of a
 * concurrent request that would exceed the limit.
 */
export async function runWithQuota<Result>(
  caller: Caller,
  quota: Quota,
  operation: () => Promise<Result>,
  { requestHash, isCounted = () => true }: QuotaOptions<Result> = {},
): Promise<{ result: Result; remainingCount: number }> {
  const previousUsage = await checkQuota(caller, quota, requestHash);
  const result = await operation();
  const usage = isCounted(result) ? await consumeQuota(caller, quota, requestHash) : previousUsage;
  return { result, remainingCount: quota.limit - usage.count };
}
