import { normalizeQuestion } from '../classifier/normalizeQuestion';
import { prependVerdict } from './verdict';

describe('prependVerdict', () => {
  it.each([
    ['Are parabens safe?', 'Yes. Advice.'],
    ['are parabens actually bad', 'No. Advice.'],
    ['Do I need a toner?', 'No. Advice.'],
    ['can i skip toner', 'Yes. Advice.'],
    ['ok to put sunscreen over a mole?', 'Yes. Advice.'],
    ['does my skin need to breathe overnight', 'No. Advice.'],
  ])('answers "%s" with "%s"', (message, expected) => {
    expect(prependVerdict('Advice.', normalizeQuestion(message))).toBe(expected);
  });

  it.each([
    'do i need sunscreen at night',
    'can i use sunscreen on my baby',
    'im allergic to it. can i use niacinamide?',
  ])('gives no verdict when a qualifier may change it in "%s"', (message) => {
    expect(prependVerdict('Advice.', normalizeQuestion(message))).toBe('Advice.');
  });
});
