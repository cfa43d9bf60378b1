import fc from 'fast-check';

import { addDays, addMonths, getWeekdayIndex } from '../time/localDate';
import { listCalendarWeeks } from './calendarMonth';

/** Bit 0 of `dayMask` is the 1st. */
function createSummary(dayMask) {
  return { AM: dayMask, PM: 0, checkInDays: 0, scanAwardKeys: [] };
}

function listMarchDays(summaries, excusedDates = []) {
  return listCalendarWeeks('2027-03', summaries, excusedDates).flat().filter(Boolean);
}

test('every day of a month is in the column of its weekday', () => {
  fc.assert(
    fc.property(fc.nat(120), (monthOffset) => {
      const month = addMonths('2024-01', monthOffset);

      const cells = listCalendarWeeks(month, {}, []).flat();

      const dates = cells.filter(Boolean).map(({ date }) => date);
      expect(dates[0]).toBe(`${month}-01`);
      expect(addDays(dates.at(-1), 1)).toBe(`${addMonths(month, 1)}-01`);
      expect(cells.every((day, index) => !day || getWeekdayIndex(day.date) === index % 7)).toBe(
        true,
      );
    }),
  );
});

test('joins consecutive complete days and breaks at a missed one', () => {
  const days = listMarchDays({ '2027-03': createSummary(0b1011) }).slice(0, 4);

  expect(days.map(({ joinsNext }) => joinsNext)).toEqual([true, false, false, false]);
});

test('joins a streak across an excused date', () => {
  const days = listMarchDays({ '2027-03': createSummary(0b101) }, ['2027-03-02']);

  expect(days[1]).toMatchObject({ completedPeriods: [], joinsPrevious: true, joinsNext: true });
});
