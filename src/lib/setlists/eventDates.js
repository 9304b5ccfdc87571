const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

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
export function parseEventDate(eventDate) {
  const [year, month, day] = eventDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** @example getEventDateParts('2027-01-15') // { weekday: 'Fri', day: 15, month: 'Jan', year: 2027 } */
export function getEventDateParts(eventDate) {
  const date = parseEventDate(eventDate);
  return {
    weekday: WEEKDAY_NAMES[date.getDay()],
    day: date.getDate(),
    month: MONTH_NAMES[date.getMonth()],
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
