import { coachReplyResponseSchema } from '@domain/contracts/coachReply';
import { addDays } from '@domain/time/localDate';

import { SAMPLE_COACH_REQUEST } from '../../dev/emulator/sampleRequests';
import { getUsageCount, setUsage } from './support/admin';
import { callFunction, countOutcomes, createProUser, TODAY } from './support/httpClient';

function sendMessage(user, fields = {}) {
  return callFunction(user, 'coachReply', { ...SAMPLE_COACH_REQUEST, ...fields });
}

test('answers a question within the response contract', async () => {
  const { result } = await sendMessage(await createProUser());
  expect(coachReplyResponseSchema.parse(result).escalationLevel).toBe('none');
});

test('suggests a dermatologist for a severe symptom', async () => {
  const message = 'I have a mole that is bleeding and has changed shape';
  const { result } = await sendMessage(await createProUser(), { message });
  expect(result.text).toMatch(/dermatologist/i);
});

test.each([
  ['letters', 'a'],
  ['emoji', '🙂'],
])('accepts a message of 1,000 %s', async (_description, character) => {
  const { result } = await sendMessage(await createProUser(), { message: character.repeat(1000) });
  expect(result.text).not.toBe('');
});

test.each([
  ['1,001 characters', 'a'.repeat(1001)],
  ['only white space', ' \n '],
])('refuses a message of %s without counting it', async (_description, message) => {
  const user = await createProUser();
  expect((await sendMessage(user, { message })).errorCode).toBe('invalidInput');
  expect(await getUsageCount(user.uid, 'coachMessages')).toBe(0);
});

test('60 concurrent messages yield exactly 50 replies', async () => {
  const user = await createProUser();
  const responses = await Promise.all(Array.from({ length: 60 }, () => sendMessage(user)));
  expect(countOutcomes(responses)).toEqual({ success: 50, quotaExceeded: 10 });
  expect(await getUsageCount(user.uid, 'coachMessages')).toBe(50);
});

test('a new day resets the count', async () => {
  const user = await createProUser();
  await setUsage(user.uid, 'coachMessages', addDays(TODAY, -1), 50);
  await sendMessage(user);
  expect(await getUsageCount(user.uid, 'coachMessages')).toBe(1);
});

test("the request's own date does not reset the count", async () => {
  const user = await createProUser();
  await setUsage(user.uid, 'coachMessages', TODAY, 50);
  const { errorCode } = await sendMessage(user, { today: addDays(TODAY, 5) });
  expect(errorCode).toBe('quotaExceeded');
});

test('moving to an earlier time zone does not reset the count', async () => {
  const user = await createProUser();
  await sendMessage(user, { utcOffsetMinutes: 840 });
  await sendMessage(user, { utcOffsetMinutes: -720 });
  expect(await getUsageCount(user.uid, 'coachMessages')).toBe(2);
});
