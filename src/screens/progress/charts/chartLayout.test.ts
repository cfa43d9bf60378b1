import fc from 'fast-check';

import { createScoreAxis } from './chartLayout';

test('the score axis contains every score, spans at least 40 and stays within 0 to 100', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 1 }), (values) => {
      const { min, max } = createScoreAxis(values.map((value) => ({ date: '', value })));

      expect(values.every((value) => value >= min && value <= max)).toBe(true);
      expect(max - min).toBeGreaterThanOrEqual(40);
      expect(min).toBeGreaterThanOrEqual(0);
      expect(max).toBeLessThanOrEqual(100);
    }),
  );
});
