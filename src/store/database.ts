import * as z from 'zod/mini';
import type { StoreApi } from 'zustand/vanilla';

import { verifiedEntitlementSchema, type VerifiedEntitlement } from '@domain/entitlement/access';
import { travelLogSchema, type TravelLog } from '@domain/progress/travel';

import { openActivityStore, type ActivityStore } from './activityStore';
import { BACKUP_PREFIX, openEntryStorage } from './persistence/entryStorage';
import { openCollection, type StoredCollection } from './persistence/storedCollection';
import { openDocument, type StoredDocument } from './persistence/storedDocument';
import { openProfileStore, type ProfileStore } from './profileStore';
import { coachMessageSchema, type CoachMessage } from './schemas/coachMessage';
import { DEFAULT_HABIT_STATE, habitStateSchema, type HabitState } from './schemas/habit';
import { ingredientScanSchema, type IngredientScan } from './schemas/ingredientScan';
import { ownProductsSchema, type OwnProducts } from './schemas/ownProducts';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './schemas/settings';
import { skinScanSchema, type SkinScan } from './schemas/skinScan';
import { weeklyPlanSchema, type WeeklyPlan } from './schemas/weeklyPlan';
import type { StoreServices } from './storeServices';

/** All local data. It exists only after its reads have succeeded, so no write can precede them. */
export interface Database {
  profile: ProfileStore;
  activity: ActivityStore;
  settings: StoredDocument<Settings>;
  ownProducts: StoredDocument<OwnProducts>;
  entitlement: StoredDocument<VerifiedEntitlement | null>;
  travelLog: StoredDocument<TravelLog>;
  habit: StoredDocument<HabitState>;
  weeklyPlan: StoredDocument<WeeklyPlan | null>;
  skinScans: StoredCollection<SkinScan>;
  /** By month, the scans whose photo has been saved, so that a search for photos skips other months. */
  photoScanIds: StoredCollection<string>;
  ingredientScans: StoredCollection<IngredientScan>;
  coachMessages: StoredCollection<CoachMessage>;
  /** The names of the invalid entries that were moved to a backup key since launch. */
  corruptNames: StoreApi<readonly string[]>;
  /** True when the user had a profile, and both of its entries are unreadable. */
  isProfileLost: boolean;
  /** Rejects all later reads and writes, so that a late reply cannot restore deleted data. */
  close(): Promise<void>;
}

export async function openDatabase(services: StoreServices): Promise<Database> {
  const entries = await openEntryStorage(services.storage);
  const [profile, activity, settings, ownProducts, entitlement, travelLog, habit, weeklyPlan] =
    await Promise.all([
      openProfileStore(entries, services),
      openActivityStore(entries, services),
      openDocument(entries, 'settings', settingsSchema, DEFAULT_SETTINGS),
      openDocument(entries, 'ownProducts', ownProductsSchema, {}),
      openDocument(entries, 'entitlement', z.nullable(verifiedEntitlementSchema), null),
      openDocument(entries, 'travelLog', travelLogSchema, { lastSeen: null, excusedDates: [] }),
      openDocument(entries, 'habit', habitStateSchema, DEFAULT_HABIT_STATE),
      openDocument(entries, 'weeklyPlan', weeklyPlanSchema, null),
    ]);
  const hadProfile = entries.initialNames.some(
    (name) => name.startsWith('regimen') || name.startsWith(`${BACKUP_PREFIX}regimen`),
  );
  return {
    profile,
    activity,
    settings,
    ownProducts,
    entitlement,
    travelLog,
    habit,
    weeklyPlan,
    skinScans: openCollection(entries, 'skinScans', skinScanSchema),
    photoScanIds: openCollection(entries, 'photoScanIds', z.string()),
    ingredientScans: openCollection(entries, 'ingredientScans', ingredientScanSchema),
    coachMessages: openCollection(entries, 'coachMessages', coachMessageSchema),
    corruptNames: entries.corruptNames,
    isProfileLost: hadProfile && profile.regimen.getState() === null,
    close: entries.close,
  };
}
