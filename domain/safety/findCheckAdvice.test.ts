import { findCheckAdvice } from './findCheckAdvice';

describe('findCheckAdvice', () => {
  it.each([
    'do i put sunscreen on a mole',
    'small rash from my collar',
    'little lump on my jaw',
    'got a sore by my nose',
  ])('says when to see a doctor for "%s"', (message) => {
    expect(findCheckAdvice(message)).toMatch(/checked by a doctor if/);
  });

  it.each(['my neck is sore after shaving', 'no rash, just dry skin'])(
    'returns null for "%s"',
    (message) => {
      expect(findCheckAdvice(message)).toBeNull();
    },
  );
});
