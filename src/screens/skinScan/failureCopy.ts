import type { SkinScanFailure } from '@/api/runSkinScan';
import { API_ERROR_COPY, type ErrorCopy } from '@/copy/errors';

/** With `needsNewPhoto`, sending the same photo again would fail in the same way. */
type FailureCopy = ErrorCopy & { needsNewPhoto?: true };

function describeRejection(title: string, message: string): FailureCopy {
  return { illustration: 'skinScan', title, message, needsNewPhoto: true };
}

export const FAILURE_COPY: Record<SkinScanFailure, FailureCopy> = {
  ...API_ERROR_COPY,
  noFace: describeRejection(
    "We couldn't find a face",
    'Keep your whole face inside the guide, with nothing covering it.',
  ),
  multipleFaces: describeRejection(
    "There's more than one face",
    "Take one that's just you, so the scores are yours.",
  ),
  tooDark: describeRejection(
    "It's too dark",
    'Face a window or turn on a light, so your skin is evenly lit.',
  ),
  blurred: describeRejection('The photo is blurred', 'Wipe the lens and hold your phone still.'),
  tooFar: describeRejection("You're too far away", 'Move closer until your face fills the guide.'),
  turnedAway: describeRejection(
    'Your face is turned away',
    'Hold your phone at eye level and look straight at it.',
  ),
  invalidInput: describeRejection("We couldn't open that photo", 'Take a new one and try again.'),
  notSaved: {
    illustration: 'error',
    title: "That didn't save",
    message: 'Free up some space on your phone and try again.',
  },
};
