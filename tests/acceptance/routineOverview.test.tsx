import { screen } from '@testing-library/react-native';

import { enterText, expectText, launchAsUser, press, restartApp } from '../support/app';

async function openOverview(options) {
  const services = await launchAsUser(options);
  await press('See the steps of the morning routine');
  return services;
}

test('a free user sees the treatment as a locked row', async () => {
  await openOverview({ isPro: false });

  expect(
    screen.getByRole('button', { name: /treatment: Niacinamide. Part of Pro/ }),
  ).toBeOnTheScreen();
});

test('a Pro user sees the cost of both routines', async () => {
  await openOverview({ isPro: true });

  await expectText('5 products to buy for morning and evening, at approximate US prices.');
});

test('choosing a beard changes the advice', async () => {
  await openOverview({ isPro: false });
  await press('Why, what and how: Cleanser');
  await expectText('Shaving');

  await press('Beard', 'radio');

  expect(screen.queryByText('Shaving')).toBeNull();
});

test('an own product appears in the runner after a restart', async () => {
  const services = await openOverview({ isPro: false });
  await press('Use my own: Cleanser');
  await enterText(/^Product name/, '  Gym <face> wash 🧼 ');
  await press('Save');

  await restartApp(services);
  await press('Start morning routine');

  await expectText('Gym <face> wash 🧼');
});

test('a typed name is still there when the sheet opens again', async () => {
  await openOverview({ isPro: false });
  await press('Use my own: Cleanser');
  await enterText(/^Product name/, 'Gym wash');

  await press('Close');
  await press('Use my own: Cleanser');

  expect(screen.getByDisplayValue('Gym wash')).toBeOnTheScreen();
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openOverview({ isPro: false });

  await press('Use my own: Cleanser');

  expect(screen.queryByRole('button', { name: 'Start morning routine' })).toBeNull();
});

test('a product name over the limit is kept but cannot be saved', async () => {
  await openOverview({ isPro: false });
  await press('Use my own: Cleanser');

  await enterText(/^Product name/, 'a'.repeat(81));

  await expectText(/1 over the limit/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
