import { SAMPLE_PROFILE } from '../../dev/emulator/sampleRequests';
import { getUsageCount } from './support/admin';
import { callFunction, countOutcomes, createFreeUser, createProUser } from './support/httpClient';

const USER_COUNT = 50;
const LABELS_PER_USER = 4;

const isProIndex = (userIndex) => userIndex % 5 === 0;
const isSensitiveIndex = (userIndex) => userIndex % 2 === 0;
const getColourName = (userIndex, labelIndex) => `CI ${77000 + userIndex * 10 + labelIndex}`;

async function runSession(userIndex) {
  const user = await (isProIndex(userIndex) ? createProUser() : createFreeUser());
  const skinType = isSensitiveIndex(userIndex) ? 'sensitive' : 'normal';
  const responses = await Promise.all(
    Array.from({ length: LABELS_PER_USER }, (_, labelIndex) =>
      callFunction(user, 'rateIngredients', {
        text: `Aqua, Parfum, ${getColourName(userIndex, labelIndex)}`,
        profile: { ...SAMPLE_PROFILE, skinType, concerns: [] },
      }),
    ),
  );
  return { userIndex, uid: user.uid, responses };
}

describe(`${USER_COUNT} concurrent anonymous users`, () => {
  let sessions;

  beforeAll(async () => {
    sessions = await Promise.all(
      Array.from({ length: USER_COUNT }, (_, index) => runSession(index)),
    );
  }, 300_000);

  test('each get exactly the ratings of their own entitlement', () => {
    for (const { userIndex, responses } of sessions) {
      const expected = isProIndex(userIndex) ? { success: 4 } : { success: 3, quotaExceeded: 1 };
      expect(countOutcomes(responses)).toEqual(expected);
    }
  });

  test('each have their own stored count', async () => {
    for (const { userIndex, uid } of sessions) {
      expect(await getUsageCount(uid, 'ingredientRatings')).toBe(isProIndex(userIndex) ? 0 : 3);
    }
  });

  test('each receive their own label, rated for their own skin', () => {
    for (const { userIndex, responses } of sessions) {
      for (const [labelIndex, { result }] of responses.entries()) {
        if (!result) continue;
        const [, parfum, colour] = result.items;
        expect(colour.name).toBe(getColourName(userIndex, labelIndex));
        expect(parfum.rating === 'bad').toBe(isSensitiveIndex(userIndex));
      }
    }
  });
});
