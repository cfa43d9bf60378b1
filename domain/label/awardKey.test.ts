import fc from 'fast-check';

import { getLabelAwardKey } from './awardKey';

test('case, spacing and separators do not change the key', () => {
  const names = fc.array(fc.stringMatching(/^[a-z0-9 -]{1,20}$/), { minLength: 1 });
  const separators = fc.constantFrom(',', ' ; ', '\n', '.\r\n');
  fc.assert(
    fc.property(names, separators, (list, separator) => {
      const retypedText = list.join(separator).toUpperCase();
      expect(getLabelAwardKey(retypedText)).toBe(getLabelAwardKey(list.join(', ')));
    }),
  );
});

test('lists that differ in one digit have different keys', () => {
  expect(getLabelAwardKey('Aqua, CI 42090')).not.toBe(getLabelAwardKey('Aqua, CI 42080'));
});

test('the key of a long list is short', () => {
  expect(getLabelAwardKey('Glycerin, '.repeat(1000))).toMatch(/^label:\w{1,7}$/);
});
