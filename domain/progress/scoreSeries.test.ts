import { listRoutineChangeDates, selectDailyPoints } from './scoreSeries';

const RANGE = { startDate: '2027-03-01', endDate: '2027-03-30' };

test('selectDailyPoints keeps the last point of each date in the range, oldest first', () => {
  const points = [
    { date: '2027-03-30', value: 60 },
    { date: '2027-02-28', value: 50 },
    { date: '2027-03-01', value: 70 },
    { date: '2027-03-01', value: 72 },
  ];

  expect(selectDailyPoints(points, RANGE).map(({ value }) => value)).toEqual([72, 60]);
});

test('listRoutineChangeDates ignores a start date inherited from the first version', () => {
  const routines = [
    { version: 1, startDate: '2027-03-02' },
    { version: 2, startDate: '2027-03-02' },
    { version: 2, startDate: '2027-03-15' },
    { version: 3, startDate: '2027-03-15' },
  ];

  expect(listRoutineChangeDates(routines, RANGE)).toEqual(['2027-03-15']);
});
