import { addMonths, formatEventDate, groupSetlistsByDate, listMonthWeeks } from '../eventDates';

test('an event date shows its year only in another year', () => {
  const today = new Date(2027, 0, 10);
  expect(['2027-01-15', '2026-12-31'].map((date) => formatEventDate(date, today))).toEqual([
    'Fri 15 Jan',
    'Thu 31 Dec 2026',
  ]);
});

test('a gig stays upcoming until its day ends', () => {
  const setlists = [{ eventDate: '2027-01-10' }, { eventDate: '2027-01-09' }];
  expect(groupSetlistsByDate(setlists, new Date(2027, 0, 10, 23, 59))).toEqual({
    upcoming: [setlists[0]],
    undated: [],
    past: [setlists[1]],
  });
});

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-15', -1, '2026-12-01'],
])('%s moved by %d months is %s', (eventDate, monthCount, expectedDate) => {
  expect(addMonths(eventDate, monthCount)).toBe(expectedDate);
});

test('a month that starts on a Sunday has its first day in the last column', () => {
  expect(listMonthWeeks('2027-08-20')[0]).toEqual([...Array(6).fill(null), '2027-08-01']);
});

test('a month lists each of its days', () => {
  expect(listMonthWeeks('2028-02-10').flat().filter(Boolean)).toHaveLength(29);
});
