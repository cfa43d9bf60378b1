import { getMonth } from '@domain/time/localDate';

import type { SkinScanKey } from '@/navigation/routes';

import type { Database } from './database';
import { getLabelPartitionId, type IngredientScan } from './schemas/ingredientScan';
import type { SkinScan } from './schemas/skinScan';

export function getSkinScanKey({ id, date }: SkinScan): SkinScanKey {
  return { month: getMonth(date), scanId: id };
}

export function addSkinScan({ skinScans }: Database, scan: SkinScan): Promise<void> {
  return skinScans.update(getMonth(scan.date), (scans) => [...scans, scan]);
}

/** Writes nothing when the scan has been deleted. */
export function updateSkinScan(
  { skinScans }: Database,
  { month, scanId }: SkinScanKey,
  getFields: (scan: SkinScan) => Partial<SkinScan>,
): Promise<void> {
  return skinScans.update(month, (scans) =>
    scans.some(({ id }) => id === scanId)
      ? scans.map((scan) => (scan.id === scanId ? { ...scan, ...getFields(scan) } : scan))
      : scans,
  );
}

/** Must precede the write that marks the scan's photo as a progress photo. */
export function indexProgressPhoto(
  { photoScanIds }: Database,
  { month, scanId }: SkinScanKey,
): Promise<void> {
  return photoScanIds.update(month, (ids) => (ids.includes(scanId) ? ids : [...ids, scanId]));
}

export function removeSkinScan({ skinScans }: Database, key: SkinScanKey): Promise<void> {
  return skinScans.update(key.month, (scans) => scans.filter(({ id }) => id !== key.scanId));
}

export function addLabel({ ingredientScans }: Database, label: IngredientScan): Promise<void> {
  return ingredientScans.update(getLabelPartitionId(label), () => [label]);
}

/** Writes nothing when the label has been deleted. */
export function updateLabel(
  { ingredientScans }: Database,
  label: IngredientScan,
  fields: Partial<Pick<IngredientScan, 'productName' | 'items' | 'profile'>>,
): Promise<void> {
  return ingredientScans.update(getLabelPartitionId(label), (labels) =>
    labels.map((stored) => ({ ...stored, ...fields })),
  );
}

export function removeLabel({ ingredientScans }: Database, label: IngredientScan): Promise<void> {
  return ingredientScans.update(getLabelPartitionId(label), () => []);
}
