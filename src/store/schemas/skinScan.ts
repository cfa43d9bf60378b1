import * as z from 'zod/mini';

import {
  skinAnalysisSchema,
  type ScanSummary,
  type SkinAnalysis,
} from '@domain/contracts/analyzeSkin';
import { localDateSchema } from '@domain/time/localDate';

/** Partitioned by the month of `date`, in the order taken. */
export const skinScanSchema = z.object({
  id: z.string(),
  takenAt: z.iso.datetime(),
  date: localDateSchema,
  status: z.enum(['pending', 'done', 'failed']),
  /** Set when `status` is done. */
  analysis: z.nullable(skinAnalysisSchema),
  /** Without `isProgressPhoto`, it refers to an upload that has yet to be deleted. */
  photoRef: z.nullable(z.string()),
  isProgressPhoto: z.boolean(),
});

export type SkinScan = z.infer<typeof skinScanSchema>;
export type FinishedScan = SkinScan & { analysis: SkinAnalysis };
export type PhotoScan = FinishedScan & { photoRef: string };

export function isFinished(scan: SkinScan): scan is FinishedScan {
  return scan.analysis !== null;
}

export function hasProgressPhoto(scan: SkinScan): scan is PhotoScan {
  return isFinished(scan) && scan.isProgressPhoto && scan.photoRef !== null;
}

export function getSkinAwardKey(scan: SkinScan): string {
  return `skin:${scan.id}`;
}

/** Returns the finished ones among `scans`, without their photos and recommendations. */
export function listScanSummaries(scans: readonly SkinScan[]): ScanSummary[] {
  return scans.flatMap(({ date, analysis }) => {
    if (!analysis) return [];
    const { overall, hydration, texture, clarity, evenness, concerns } = analysis;
    return { date, overall, hydration, texture, clarity, evenness, concerns };
  });
}
