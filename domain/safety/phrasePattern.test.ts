import { compilePhrases } from './phrasePattern';

describe('compilePhrases', () => {
  it('matches whole words only', () => {
    expect(compilePhrases('mole, rash').test('a small molecule')).toBe(false);
  });

  it('matches any word ending for *', () => {
    expect(compilePhrases('swell*').test('it is swelling')).toBe(true);
  });

  it.each([
    ['neck stiff', true],
    ['neck is really very stiff', true],
    ['neck is now really very stiff', false],
    ['neck , stiff', false],
  ])('matches up to three words of one clause for ~ in "%s"', (text, expected) => {
    expect(compilePhrases('neck ~ stiff').test(text)).toBe(expected);
  });

  it('ignores a line break after an optional group', () => {
    expect(compilePhrases('red (\\w+ ){0,2}\n  (line|\n  streak)').test('red streak')).toBe(true);
  });
});
