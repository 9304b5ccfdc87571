import { parseChord } from '../../chords/parseChord';
import { getValueTicks, parseMeter } from '../../notation/notationModel';
import { sumValues } from '../../numbers';
import { quoteStaffText } from '../quoteStaffText';

const MEASURES_PER_LINE = 4;
// iReal Pro writes a diamond under each chord, and other programs write slashes.
const PLACEHOLDER_SHAPES = ['diamond', 'slash'];
const BARLINES = { double: '||', final: '|.', repeatEnd: ':|' };
const CHART_JUMP_PATTERN = /^D\.[CS]\.(?: al (?:Fine|Coda))?$/i;

function listChordMarks({ staves }) {
  const marksByStaff = staves.map(({ marks = [] }) => marks.filter(({ type }) => type === 'chord'));
  return (marksByStaff.find((marks) => marks.length > 0) ?? []).sort(
    (first, second) => first.tick - second.tick,
  );
}

function listNotes({ staves }) {
  return staves.flatMap(({ voices }) => voices.flat());
}

/** Returns whether a notation has chord symbols, and neither real notes nor lyrics. */
export function hasOnlyChords({ measures }) {
  const isPlaceholder = ({ heads = [], lyrics, graceNotes }) =>
    !lyrics && !graceNotes && heads.every(({ shape }) => PLACEHOLDER_SHAPES.includes(shape));
  return (
    measures.every((measure) => listNotes(measure).every(isPlaceholder)) &&
    measures.some((measure) => listChordMarks(measure).length > 0)
  );
}

/** Returns a meter as plain numbers: '4/4' for 'C', '5/8' for '3+2/8'. */
export function formatPlainMeter(timeSig) {
  const { beatCounts, beatValue } = parseMeter(timeSig);
  return `${sumValues(beatCounts)}/${beatValue}`;
}

function formatChordToken({ text }) {
  return text === 'N.C.' || parseChord(text) ? text : quoteStaffText(text);
}

/** Chords that divide their bar evenly are listed. Otherwise empty beats put each on its own. */
function listChordTokens(measure) {
  const marks = listChordMarks(measure);
  const beatTicks = getValueTicks(parseMeter(measure.timeSig ?? '4/4').beatValue);
  const isEven = marks.every(({ tick }, index) => tick * marks.length === index * measure.duration);
  const isOnOwnBeat = ({ tick }, index) =>
    tick % beatTicks === 0 && tick < measure.duration && tick !== marks[index - 1]?.tick;
  if (isEven || !marks.every(isOnOwnBeat)) return marks.map(formatChordToken);
  return Array.from({ length: Math.ceil(measure.duration / beatTicks) }, (_, beatIndex) => {
    const mark = marks.find(({ tick }) => tick === beatIndex * beatTicks);
    return mark ? formatChordToken(mark) : 'S';
  });
}

function formatMark({ type, text = '', tick }) {
  if (type === 'rehearsal') return `[${text.replace(/[[\]|]/g, '').trim() || '*'}]`;
  if (type === 'segno') return 'segno';
  if (type === 'coda') return tick > 0 ? 'tocoda' : 'coda';
  if (type === 'jump' && /^(?:fine|to coda)$/i.test(text))
    return text.replace(' ', '').toLowerCase();
  return CHART_JUMP_PATTERN.test(text) ? text : quoteStaffText(text);
}

function listMeasureTokens(measure, previousMeasure) {
  const { marks = [], ending, timeSig, staves } = measure;
  const words = staves.flatMap(
    (staff) => staff.marks?.filter(({ type }) => type === 'words') ?? [],
  );
  const isAtEnd = ({ type, tick }) => type === 'jump' || (type === 'coda' && tick > 0);
  const isNewMeter = previousMeasure && timeSig && timeSig !== previousMeasure.timeSig;
  const chordTokens = listChordTokens(measure);
  return [
    ending?.label ? `[${ending.label.match(/\d+/g)?.join(',') ?? 1}.]` : '',
    ...[...marks.filter((mark) => !isAtEnd(mark)), ...words].map(formatMark),
    isNewMeter ? formatPlainMeter(timeSig) : '',
    listNotes(measure).some(({ symbols }) => symbols?.includes('fermata')) ? 'fermata' : '',
    ...(chordTokens.length === 0 && staves[0].repeatsMeasure ? ['%'] : chordTokens),
    ...marks.filter(isAtEnd).map(formatMark),
  ].filter(Boolean);
}

function formatBarline(measureBefore, measureAfter) {
  if (measureAfter?.repeatStart) return measureBefore?.barline === 'repeatEnd' ? ':|:' : '|:';
  return BARLINES[measureBefore?.barline] ?? '|';
}

/** A line holds four bars, and a section or the bar after a repeat starts a new one. */
function splitIntoLines(measures) {
  const lines = [];
  measures.forEach((measure, index) => {
    const startsSection =
      measure.marks?.some(
        ({ type, tick }) => type === 'rehearsal' || (type === 'coda' && tick === 0),
      ) || measures[index - 1]?.barline === 'repeatEnd';
    if (index === 0 || startsSection || lines.at(-1).length === MEASURES_PER_LINE) lines.push([]);
    lines.at(-1).push(index);
  });
  return lines;
}

/**
 * Returns the chart source of a notation that has only chords.
 *
 * @example convertToChart(notation) // '|: [A] C | Am | F G7 | C :|'
 */
export function convertToChart({ measures }) {
  const formatLine = (indexes) =>
    [
      formatBarline(undefined, measures[indexes[0]]),
      ...indexes.flatMap((index) => [
        ...listMeasureTokens(measures[index], measures[index - 1]),
        formatBarline(measures[index], index < indexes.at(-1) ? measures[index + 1] : undefined),
      ]),
    ].join(' ');
  return splitIntoLines(measures).map(formatLine).join('\n');
}
