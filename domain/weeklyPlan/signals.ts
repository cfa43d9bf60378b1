import {
  SCORE_NOISE,
  type ScanSummary,
  type SubScore,
  type VisibleConcern,
} from '../contracts/analyzeSkin';
import type { CheckInSummary, CheckInTag } from '../progress/checkIn';

/** The kinds of evidence that call for a change, most urgent first. */
const SIGNAL_KINDS = ['irritation', 'dryness', 'acne', 'oiliness', 'texture', 'darkSpots'] as const;

export type SignalKind = (typeof SIGNAL_KINDS)[number];

export interface Signal {
  kind: SignalKind;
  /** A clause for the user without a full stop, such as "You logged itchy on 3 of 5 days". */
  evidence: string;
}

const MIN_ITCHY_DAY_COUNT = 2;
const MIN_REPEATED_DAY_COUNT = 3;
const MIN_SEVERITY_INCREASE = 2;
const MAX_LOW_FEEL_SCORE = 2;
const MIN_GOOD_FEEL_SCORE = 4;

type Detector = (checkIns: CheckInSummary[], scans: ScanSummary[]) => string | null;

function countTagDays(checkIns: CheckInSummary[], tag: CheckInTag): number {
  return checkIns.filter(({ tags }) => tags.includes(tag)).length;
}

function formatDayShare(dayCount: number, checkIns: CheckInSummary[]): string {
  return `on ${dayCount} of ${checkIns.length} days`;
}

/** Returns 3, or half of the check-ins when that is fewer. */
function getRepeatThreshold(checkIns: CheckInSummary[]): number {
  return Math.min(MIN_REPEATED_DAY_COUNT, Math.ceil(checkIns.length / 2));
}

function detectRepeatedTag(tag: CheckInTag, minDayCount?: number): Detector {
  return (checkIns) => {
    const dayCount = countTagDays(checkIns, tag);
    if (dayCount < (minDayCount ?? getRepeatThreshold(checkIns))) return null;
    const noun = tag === 'breakout' ? 'a breakout' : tag;
    return `You logged ${noun} ${formatDayShare(dayCount, checkIns)}`;
  };
}

/** Counts only the low scores that no tag other than itchy accounts for. */
function detectLowFeel(checkIns: CheckInSummary[]): string | null {
  const dayCount = checkIns.filter(
    ({ feelScore, tags }) =>
      feelScore <= MAX_LOW_FEEL_SCORE && tags.every((tag) => tag === 'itchy'),
  ).length;
  if (dayCount < getRepeatThreshold(checkIns)) return null;
  return `Your skin felt rough or not great ${formatDayShare(dayCount, checkIns)}`;
}

function detectScoreDecrease(subScore: SubScore): Detector {
  return (_checkIns, scans) => {
    const [first, last] = [scans[0], scans.at(-1)];
    if (!first || !last || first[subScore] - last[subScore] <= SCORE_NOISE[subScore]) return null;
    return `Your ${subScore} score fell from ${first[subScore]} to ${last[subScore]}`;
  };
}

function getSeverity(scan: ScanSummary | undefined, type: VisibleConcern['type']): number {
  return scan?.concerns.find((concern) => concern.type === type)?.severity ?? 0;
}

function detectSeverityIncrease(type: VisibleConcern['type'], noun: string): Detector {
  return (_checkIns, scans) => {
    const increase = getSeverity(scans.at(-1), type) - getSeverity(scans[0], type);
    return increase >= MIN_SEVERITY_INCREASE ? `Your scans showed clearly more ${noun}` : null;
  };
}

/** The first detector that matches supplies the evidence. */
const DETECTORS: Record<SignalKind, readonly Detector[]> = {
  irritation: [
    detectRepeatedTag('itchy', MIN_ITCHY_DAY_COUNT),
    detectSeverityIncrease('redness', 'redness'),
    detectLowFeel,
  ],
  dryness: [
    detectRepeatedTag('tight'),
    detectScoreDecrease('hydration'),
    detectSeverityIncrease('dryness', 'dryness'),
  ],
  acne: [
    detectRepeatedTag('breakout'),
    detectScoreDecrease('clarity'),
    detectSeverityIncrease('acne', 'spots'),
  ],
  oiliness: [detectRepeatedTag('oily'), detectSeverityIncrease('oiliness', 'shine')],
  texture: [detectScoreDecrease('texture')],
  darkSpots: [detectScoreDecrease('evenness'), detectSeverityIncrease('darkSpots', 'dark spots')],
};

/** Returns the week's signals, most urgent first. `scans` is ordered from oldest to newest. */
export function detectSignals(checkIns: CheckInSummary[], scans: ScanSummary[]): Signal[] {
  return SIGNAL_KINDS.flatMap((kind) => {
    const evidence = DETECTORS[kind].map((detect) => detect(checkIns, scans)).find(Boolean);
    return evidence ? [{ kind, evidence }] : [];
  });
}

/** Returns the evidence that most check-ins were calm or good and none was itchy, or null. */
export function detectCalmWeek(checkIns: CheckInSummary[]): string | null {
  if (countTagDays(checkIns, 'itchy') > 0) return null;
  const calmDayCount = checkIns.filter(
    ({ feelScore, tags }) => tags.includes('calm') && feelScore > MAX_LOW_FEEL_SCORE,
  ).length;
  if (calmDayCount > checkIns.length / 2) {
    return `You logged calm ${formatDayShare(calmDayCount, checkIns)}`;
  }
  const goodDayCount = checkIns.filter(({ feelScore }) => feelScore >= MIN_GOOD_FEEL_SCORE).length;
  if (goodDayCount > checkIns.length / 2) {
    return `Your skin felt good or great ${formatDayShare(goodDayCount, checkIns)}`;
  }
  return null;
}
