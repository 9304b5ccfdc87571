const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/**
 * Returns the local calendar day of `date` as an event date, which has no time zone.
 *
 * @example createEventDate(new Date(2027, 0, 15, 23, 30)) // '2027-01-15'
 */
export function createEventDate(date) {
  const [month, day] = [date.getMonth() + 1, date.getDate()].map((value) =>
    String(value).padStart(2, '0'),
  );
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns local noon of an event date, an hour that no daylight-saving change skips. */
function parseEventDate(eventDate) {
  const [year, month, day] = eventDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** @example getEventDateParts('2027-01-15') // { weekday: 'Fri', day: 15, month: 'Jan', year: 2027 } */
export function getEventDateParts(eventDate) {
  const date = parseEventDate(eventDate);
  return {
    weekday: WEEKDAY_NAMES[date.getDay()],
    day: date.getDate(),
    month: MONTH_NAMES[date.getMonth()].slice(0, 3),
    year: date.getFullYear(),
  };
}

/**
 * Formats an event date, with the year unless it is that of `today`.
 *
 * @example formatEventDate('2027-01-15', new Date(2027, 0, 1)) // 'Fri 15 Jan'
 */
export function formatEventDate(eventDate, today) {
  const { weekday, day, month, year } = getEventDateParts(eventDate);
  return `${weekday} ${day} ${month}${year === today?.getFullYear() ? '' : ` ${year}`}`;
}

/** @example formatMonth('2027-01-15') // 'January 2027' */
export function formatMonth(eventDate) {
  const date = parseEventDate(eventDate);
  return `${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}

/**
 * Returns the first day of the month that is `monthCount` months after that of `eventDate`.
 *
 * @example addMonths('2027-01-31', 1) // '2027-02-01'
 */
export function addMonths(eventDate, monthCount) {
  const date = parseEventDate(eventDate);
  date.setMonth(date.getMonth() + monthCount, 1);
  return createEventDate(date);
}

/**
 * Returns the event dates in the month of `eventDate`, as six weeks from Monday to Sunday. A day of
 * another month is null.
 *
 * @example listMonthWeeks('2027-01-15')[0] // [null, null, null, null, '2027-01-01', …]
 */
export function listMonthWeeks(eventDate) {
  const firstDate = parseEventDate(addMonths(eventDate, 0));
  const leadingDayCount = (firstDate.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (__, dayIndex) => {
      const date = new Date(firstDate);
      date.setDate(1 + weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount);
      return date.getMonth() === firstDate.getMonth() ? createEventDate(date) : null;
    }),
  );
}

/**
 * Groups setlists as `{ upcoming, undated, past }`, the dated ones nearest to `today` first. A gig
 * today is upcoming.
 */
export function groupSetlistsByDate(setlists, today) {
  const todayEventDate = createEventDate(today);
  const datedSetlists = setlists
    .filter(({ eventDate }) => eventDate)
    .sort((first, second) => parseEventDate(first.eventDate) - parseEventDate(second.eventDate));
  return {
    upcoming: datedSetlists.filter(({ eventDate }) => eventDate >= todayEventDate),
    undated: setlists.filter(({ eventDate }) => !eventDate),
    past: datedSetlists.filter(({ eventDate }) => eventDate < todayEventDate).reverse(),
  };
}
