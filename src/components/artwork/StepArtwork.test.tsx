import { render, screen } from '@testing-library/react-native';

import { StepArtwork } from './StepArtwork';

test('the accessibility label describes the amount and the application zones', () => {
  render(<StepArtwork stepType="sunscreen" amount="twoFingers" width={320} />);

  expect(
    screen.getByRole('img', { name: 'Two finger lengths. Cover your face, ears and neck.' }),
  ).toBeTruthy();
});
