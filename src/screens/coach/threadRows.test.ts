import { listThreadRows } from './threadRows';

function listDayLabels(...dates) {
  const messages = dates.map((date) => ({ date }));
  return listThreadRows(messages, '2027-03-24').map(({ dayLabel }) => dayLabel);
}

test('only the first message of a date has a label', () => {
  expect(listDayLabels('2027-03-23', '2027-03-23', '2027-03-24')).toEqual([
    'Yesterday',
    null,
    'Today',
  ]);
});

test('an earlier date names its year only when that is not the current one', () => {
  expect(listDayLabels('2026-12-31', '2027-03-01')).toEqual(['31 December 2026', 'Monday 1 March']);
});
