import { getEvidenceStartDate } from './weeklyPlanState';

test.each([
  { name: 'no change', lastChangeDate: null, expected: '2027-03-16' },
  { name: 'a change a week ago', lastChangeDate: '2027-03-15', expected: '2027-03-16' },
  { name: 'a change within the window', lastChangeDate: '2027-03-18', expected: '2027-03-19' },
  { name: 'a clock that was set back', lastChangeDate: '2027-06-01', expected: '2027-03-16' },
])('after $name the evidence starts on $expected', ({ lastChangeDate, expected }) => {
  expect(getEvidenceStartDate({ lastChangeDate }, '2027-03-22')).toBe(expected);
});
