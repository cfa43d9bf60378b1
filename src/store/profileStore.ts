import * as z from 'zod/mini';
import type { StoreApi } from 'zustand/vanilla';

import { skinProfileSchema, type SkinProfile } from '@domain/profile/profile';
import { planRoutines } from '@domain/routine/planRoutines';
import {
  routineSchema,
  type Period,
  type Routine,
  type RoutinePlans,
} from '@domain/routine/routine';
import { getScheduleStartDate } from '@domain/routine/schedule';
import { getMonth } from '@domain/time/localDate';
import { getRoutineDate, toIsoString } from '@domain/time/zonedTime';

import type { EntryStorage } from './persistence/entryStorage';
import {
  openCollection,
  upsertItem,
  type ReadableCollection,
} from './persistence/storedCollection';
import { openDocument } from './persistence/storedDocument';
import type { StoreServices } from './storeServices';

/** The profile and its active routines share one entry, so they can never disagree. */
export const regimenSchema = z.nullable(
  z.object({
    profile: skinProfileSchema,
    routines: z.object({ AM: routineSchema, PM: routineSchema }),
  }),
);

export type Regimen = NonNullable<z.infer<typeof regimenSchema>>;
export type ProfileFields = Omit<SkinProfile, 'id' | 'createdAt' | 'updatedAt'>;

export interface ProfileStore {
  /** Null until the quiz has been submitted. */
  regimen: StoreApi<Regimen | null>;
  /** Inactive routine versions, partitioned by the month of their `startDate`. */
  retiredRoutines: ReadableCollection<Routine>;
  /** Saves `fields` and activates a newly generated version of both routines. */
  saveProfile(fields: ProfileFields): Promise<void>;
  /** Saves fields that do not affect the choice of steps, and keeps the active routines. */
  updatePreferences(
    fields: Partial<Pick<ProfileFields, 'amReminder' | 'pmReminder' | 'facialHair'>>,
  ): Promise<void>;
  /** Activates `plans` as a new version of both routines. */
  activatePlans(plans: RoutinePlans): Promise<void>;
}

export function getRoutinePlans({ routines }: Regimen): RoutinePlans {
  return { AM: routines.AM.steps, PM: routines.PM.steps };
}

export async function openProfileStore(
  entries: EntryStorage,
  { clock, system }: StoreServices,
): Promise<ProfileStore> {
  // The copy replaces a corrupt primary entry, which would otherwise send the user to the quiz.
  const copy = await openDocument(entries, 'regimenCopy', regimenSchema, null);
  const primary = await openDocument(entries, 'regimen', regimenSchema, copy.state.getState());
  const retiredRoutines = openCollection(entries, 'retiredRoutines', routineSchema);

  async function updateRegimen(
    getNext: (regimen: Regimen | null) => Regimen | null,
  ): Promise<void> {
    await primary.update(getNext);
    // The change is saved once the primary entry is written. The next change renews the copy.
    await copy.update(() => primary.state.getState()).catch(() => undefined);
  }

  async function retireActiveRoutines(): Promise<void> {
    for (const routine of Object.values(primary.state.getState()?.routines ?? {})) {
      await retiredRoutines.update(getMonth(routine.startDate), (routines) =>
        upsertItem(
          routines,
          ({ id }) => id === routine.id,
          () => ({ ...routine, active: false }),
        ),
      );
    }
  }

  function createVersions(previous: Regimen | null, plans: RoutinePlans): Regimen['routines'] {
    const now = clock.getNow();
    const createVersion = (period: Period): Routine => ({
      id: system.createId(),
      period,
      version: (previous?.routines[period].version ?? 0) + 1,
      active: true,
      createdAt: toIsoString(now),
      startDate: getScheduleStartDate(
        previous?.routines[period],
        plans[period],
        getRoutineDate(now),
      ),
      steps: plans[period],
    });
    return { AM: createVersion('AM'), PM: createVersion('PM') };
  }

  return {
    regimen: primary.state,
    retiredRoutines,
    async saveProfile(fields) {
      await retireActiveRoutines();
      const updatedAt = toIsoString(clock.getNow());
      await updateRegimen((previous) => {
        const { id, createdAt } = previous?.profile ?? {
          id: system.createId(),
          createdAt: updatedAt,
        };
        return {
          profile: { ...fields, id, createdAt, updatedAt },
          routines: createVersions(previous, planRoutines(fields)),
        };
      });
    },
    updatePreferences: (fields) =>
      updateRegimen(
        (regimen) =>
          regimen && {
            ...regimen,
            profile: { ...regimen.profile, ...fields, updatedAt: toIsoString(clock.getNow()) },
          },
      ),
    async activatePlans(plans) {
      await retireActiveRoutines();
      await updateRegimen(
        (regimen) => regimen && { ...regimen, routines: createVersions(regimen, plans) },
      );
    },
  };
}
