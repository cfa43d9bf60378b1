import { standardizeGrammar } from './standardizeGrammar';

describe('standardizeGrammar', () => {
  it('rewrites a third-person possessive and reflexive in the first person', () => {
    expect(standardizeGrammar('he cut himself on his arm')).toBe('he cut myself on my arm');
  });

  it('rewrites "me" as a possessive only before a body part', () => {
    expect(standardizeGrammar('help me with me face')).toBe('help me with my face');
  });

  it('expands a contraction after a singular body part', () => {
    expect(standardizeGrammar('my tongues numb')).toBe('my tongue is numb');
  });
});
