const COUNT_FORMAT = new Intl.NumberFormat('en');

/** @example formatCount(1, 'song') // '1 song' */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** @example formatDuration(220) // '3:40' */
export function formatDuration(durationSeconds) {
  const wholeSeconds = Math.round(durationSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** @example formatByteCount(1_200_000_000) // '1.2 GB' */
export function formatByteCount(byteCount) {
  if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} KB`;
  const [value, unit] = byteCount < 1e9 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
  return `${value < 10 ? value.toFixed(1) : Math.round(value)} ${unit}`;
}

/** @example formatDate(Date.UTC(2027, 0, 3, 12)) // '3 Jan 2027' */
export function formatDate(epochMs) {
  const options = { day: 'numeric', month: 'short', year: 'numeric' };
  return new Date(epochMs).toLocaleDateString('en-GB', options);
}
