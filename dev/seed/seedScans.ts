import type { SkinAnalysis } from '@domain/contracts/analyzeSkin';
import { addDays, getMonth } from '@domain/time/localDate';
import { getRoutineDate, toEpochMs } from '@domain/time/zonedTime';

import type { Services } from '@/services/Services';
import type { Database } from '@/store/database';
import { getSkinScanKey, indexProgressPhoto } from '@/store/scanRecords';
import { getSkinAwardKey, type SkinScan } from '@/store/schemas/skinScan';

const DAYS_BETWEEN_SCANS = 7;

export const SAMPLE_ANALYSIS: SkinAnalysis = {
  overall: 76,
  hydration: 82,
  texture: 77,
  clarity: 66,
  evenness: 79,
  concerns: [
    { type: 'acne', severity: 2, regions: ['chin', 'cheeks'] },
    { type: 'oiliness', severity: 1, regions: ['forehead', 'nose'] },
  ],
  recommendations: [
    'The adapalene in your evening routine may help with red spots in 8 to 12 weeks.',
    'For shine, cleanse morning and evening and keep your moisturiser layer thin.',
    'Scan again in a week, in the same light, for a fair comparison.',
  ],
};

/** Returns scores that rise towards SAMPLE_ANALYSIS as `age` falls from 1 to 0. */
function createAnalysis(age: number, scanIndex: number): SkinAnalysis {
  const offset = 2 + Math.round(2 * Math.sin(scanIndex * 1.7));
  const hydration = Math.round(SAMPLE_ANALYSIS.hydration - 12 * age - offset - 8);
  const texture = Math.round(SAMPLE_ANALYSIS.texture - 6 * age - offset);
  const clarity = Math.round(SAMPLE_ANALYSIS.clarity - 26 * age - offset - 8);
  const evenness = Math.round(SAMPLE_ANALYSIS.evenness - 8 * age - offset);
  const overall = Math.round((hydration + texture + clarity + evenness) / 4);
  return { ...SAMPLE_ANALYSIS, overall, hydration, texture, clarity, evenness };
}

/**
 * Stores a finished scan, with its XP, for yesterday and each week before it within `dayCount`
 * days. With `photoUri`, each scan has that image as its progress photo.
 */
export async function seedSkinScans(
  { clock, system, mediaStore }: Pick<Services, 'clock' | 'system' | 'mediaStore'>,
  database: Database,
  dayCount: number,
  photoUri?: string,
): Promise<void> {
  const now = clock.getNow();
  const scanCount = Math.ceil(dayCount / DAYS_BETWEEN_SCANS);
  for (let scanIndex = 0; scanIndex < scanCount; scanIndex++) {
    const weeksAgo = scanCount - 1 - scanIndex;
    const date = addDays(getRoutineDate(now), -1 - weeksAgo * DAYS_BETWEEN_SCANS);
    const photoRef = photoUri ? await mediaStore.upload(photoUri, { isProgressPhoto: true }) : null;
    const scan: SkinScan = {
      id: system.createId(),
      takenAt: new Date(toEpochMs(date, '07:45', now.timeZone)).toISOString(),
      date,
      status: 'done',
      analysis: createAnalysis(weeksAgo / scanCount, scanIndex),
      photoRef,
      isProgressPhoto: photoRef !== null,
    };
    if (photoRef) await indexProgressPhoto(database, getSkinScanKey(scan));
    await database.skinScans.update(getMonth(date), (scans) => [...scans, scan]);
    await database.activity.awardScanXp(getSkinAwardKey(scan), date);
  }
}
