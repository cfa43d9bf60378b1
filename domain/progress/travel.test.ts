import { toEpochMs } from '../time/zonedTime';
import { recordVisit } from './travel';

function listExcusedDates(...visits) {
  return visits
    .map(([date, timeZone]) => ({ epochMs: toEpochMs(date, '12:00', timeZone), timeZone }))
    .reduce(recordVisit, { lastSeen: null, excusedDates: [] }).excusedDates;
}

test('a flight west across the date line excuses the lost date', () => {
  expect(
    listExcusedDates(['2027-01-01', 'America/Los_Angeles'], ['2027-01-03', 'Australia/Sydney']),
  ).toEqual(['2027-01-02']);
});

test('a flight east across the date line excuses nothing', () => {
  expect(
    listExcusedDates(['2027-01-01', 'Australia/Sydney'], ['2027-01-03', 'America/Los_Angeles']),
  ).toEqual([]);
});

test('a flight across the Atlantic excuses nothing', () => {
  expect(
    listExcusedDates(['2027-01-01', 'America/New_York'], ['2027-01-03', 'Europe/Paris']),
  ).toEqual([]);
});
