import fc from 'fast-check';

import { VISIBLE_CONCERNS } from '@domain/contracts/analyzeSkin';
import { CONCERNS, SKIN_TYPES } from '@domain/profile/profile';
import { ACTIVE_IDS, ACTIVES, isStrongActive } from '@domain/routine/actives';
import { createTreatmentStep, planRoutines } from '@domain/routine/planRoutines';

import { createRecommendations } from './recommendations';

const profile = { skinType: 'oily', monkTone: 6, concerns: ['acne'], budget: 'low' };

function createConcerns(types) {
  return types.map((type) => ({ type, severity: 2, regions: ['cheeks'] }));
}

function createEveningRoutines(activeId) {
  return { AM: [], PM: [createTreatmentStep(activeId)] };
}

const concernsArbitrary = fc.shuffledSubarray([...VISIBLE_CONCERNS]).map(createConcerns);

test('names the treatment that covers a concern', () => {
  const [sentence] = createRecommendations(
    createConcerns(['acne']),
    profile,
    createEveningRoutines('adapalene'),
  );
  expect(sentence).toBe(
    'The adapalene in your evening routine may help with red spots in 8 to 12 weeks.',
  );
});

test('names a treatment once when it covers several concerns', () => {
  const sentences = createRecommendations(
    createConcerns(['oiliness', 'redness']),
    profile,
    createEveningRoutines('niacinamide'),
  );
  expect(sentences.filter((sentence) => sentence.includes('niacinamide'))).toEqual([
    expect.stringContaining('shine and redness'),
  ]);
});

test('falls back to a core step when no treatment covers a concern', () => {
  const [sentence] = createRecommendations(
    createConcerns(['darkSpots']),
    profile,
    createEveningRoutines('adapalene'),
  );
  expect(sentence).toContain('sunscreen');
});

test('returns 2 to 4 sentences for any profile and concerns', () => {
  const answersArbitrary = fc.record({
    skinType: fc.constantFrom(...SKIN_TYPES),
    concerns: fc.subarray([...CONCERNS]),
  });
  fc.assert(
    fc.property(answersArbitrary, concernsArbitrary, (answers, concerns) => {
      const skinAnswers = { ...profile, ...answers };
      const { length } = createRecommendations(concerns, skinAnswers, planRoutines(skinAnswers));
      expect([2, 3, 4]).toContain(length);
    }),
  );
});

test('never names a strong active for sensitive skin, even one in the routine', () => {
  const sensitiveProfile = { ...profile, skinType: 'sensitive' };
  fc.assert(
    fc.property(
      fc.constantFrom(...ACTIVE_IDS.filter(isStrongActive)),
      concernsArbitrary,
      (activeId, concerns) => {
        const sentences = createRecommendations(
          concerns,
          sensitiveProfile,
          createEveningRoutines(activeId),
        );
        expect(sentences.join(' ')).not.toContain(ACTIVES[activeId].name);
      },
    ),
  );
});
