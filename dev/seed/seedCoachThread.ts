import { getSkinAnswers } from '@domain/profile/profile';
import { getRoutineDate } from '@domain/time/zonedTime';

import { createQuestionMessage, createReplyMessage, saveMessages } from '@/store/coachThread';
import type { Database } from '@/store/database';
import { getRoutinePlans } from '@/store/profileStore';
import type { StoreServices } from '@/store/storeServices';

import { handleCoachReply } from '../fakes/coachHandler';

const MS_PER_DAY = 86_400_000;

/** Stores each of `questions` with its reply, one a day, the last of them yesterday. */
export async function seedCoachThread(
  { clock, system }: StoreServices,
  database: Database,
  questions: readonly string[],
): Promise<void> {
  const regimen = database.profile.regimen.getState();
  if (!regimen) throw new Error('seedCoachThread needs a profile.');
  const now = clock.getNow();
  const messages = questions.flatMap((message, index) => {
    const askedAt = { ...now, epochMs: now.epochMs - (questions.length - index) * MS_PER_DAY };
    const pastServices = { system, clock: { getNow: () => askedAt } };
    const reply = handleCoachReply({
      message,
      recentTurns: [],
      today: getRoutineDate(askedAt),
      profile: getSkinAnswers(regimen.profile),
      routines: getRoutinePlans(regimen),
      scans: [],
      checkIns: [],
      progress: { currentStreak: 0, longestStreak: 0, xp: 0, level: 1 },
    });
    return [createQuestionMessage(pastServices, message), createReplyMessage(pastServices, reply)];
  });
  await saveMessages(database, messages);
}
