import { CHECK_IN_TAGS } from '@domain/progress/checkIn';
import { getLevelProgress, XP_AWARDS } from '@domain/progress/xp';
import { compilePhrases } from '@domain/safety/phrasePattern';
import { formatCount } from '@domain/text/phrases';
import { countDaysBetween } from '@domain/time/localDate';

import type { CoachRequest, Question } from './question';
import { fitReply } from './replyText';

const ASKS_ABOUT_LEVEL = compilePhrases('level*, xp, points, rank');
const ASKS_ABOUT_CHECK_INS = compilePhrases(
  'check* in, feel*, felt, my skin, log(ged|ging)?, tag*',
);
const ASKS_ABOUT_RECORD = compilePhrases('longest, best, record, ever, highest');

const RECENT_DAY_COUNT = 7;

function describeStreak({ progress }: CoachRequest, isRecordFirst: boolean): string {
  if (progress.longestStreak === 0) {
    return "You don't have a streak yet. Finish one routine today to start it, and I'll track your longest run of days.";
  }
  const current = formatCount(progress.currentStreak, 'day');
  const longest = formatCount(progress.longestStreak, 'day');
  if (progress.currentStreak === 0) {
    return `Your longest streak is ${longest}, and you have none running now. Finish one routine today to start again.`;
  }
  const streaks = isRecordFirst
    ? `Your longest streak is ${longest}, and your current one is ${current}.`
    : `Your current streak is ${current}, and your longest is ${longest}.`;
  return `${streaks} One routine a day keeps it going.`;
}

function describeLevel({ progress }: CoachRequest): string {
  const { remainingXp } = getLevelProgress(progress.xp);
  return `You're on level ${progress.level} with ${progress.xp} XP, ${remainingXp} short of the next level.`;
}

function describeCheckIns({ checkIns, today }: CoachRequest): string {
  const recent = checkIns.filter(({ date }) => countDaysBetween(date, today) < RECENT_DAY_COUNT);
  if (recent.length === 0)
    return 'You have no check-ins from the last week, so add one from the Today tab.';
  const meanFeel = recent.reduce((sum, { feelScore }) => sum + feelScore, 0) / recent.length;
  const summary = `Your skin felt ${Number(meanFeel.toFixed(1))} out of 5 on average, over ${formatCount(recent.length, 'check-in')} in the last week.`;
  const [top] = CHECK_IN_TAGS.map((tag) => ({
    tag,
    count: recent.filter(({ tags }) => tags.includes(tag)).length,
  })).sort((first, second) => second.count - first.count);
  return top && top.count > 0
    ? `${summary} Your most common tag was "${top.tag}", on ${formatCount(top.count, 'day')}.`
    : summary;
}

export function answerProgress(request: CoachRequest, { text }: Question): string {
  const streak = describeStreak(request, ASKS_ABOUT_RECORD.test(text));
  if (ASKS_ABOUT_LEVEL.test(text)) {
    const awards = `A routine earns ${XP_AWARDS.routine} XP, a check-in ${XP_AWARDS.checkIn} and a scan ${XP_AWARDS.scan}.`;
    return fitReply(describeLevel(request), awards, streak);
  }
  if (ASKS_ABOUT_CHECK_INS.test(text)) return fitReply(describeCheckIns(request), '', streak);
  return fitReply(streak, describeLevel(request), describeCheckIns(request));
}
