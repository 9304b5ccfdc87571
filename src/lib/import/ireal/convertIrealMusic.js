import { DEFAULT_TIME_SIG } from '../../charts/beats';
import { isEvenlySpaced } from '../isEvenlySpaced';
import { quoteStaffText } from '../quoteStaffText';
import { convertIrealChord } from './convertIrealChord';
import { CELL_TYPES, parseIrealMeasures } from './parseIrealMeasures';

const MEASURES_PER_LINE = 4;

const SECTION_NAMES = { i: 'Intro', v: 'Verse', V: 'Verse' };
const SYMBOLS = { x: '%', r: '%%', p: '/', n: 'N.C.' };
const SIGNS = { S: 'segno', f: 'fermata' };
const START_BARLINES = { '{': '|:', '[': '||' };
const END_BARLINES = { '}': ':|', ']': '||', Z: '|.' };

const JUMP_PATTERN = /^D\.? ?([CS])\.?(?: al (coda|fine))?$/i;
const REPEAT_COUNT_PATTERN = /^(?:([1-9]\d?) ?x|x ?([1-9]\d?))$/i;

// Staff text may start with *nn, its vertical offset.
function getText(token) {
  return token.value
    .slice(1, -1)
    .replace(/^\*\d\d/, '')
    .trim();
}

function convertText(text) {
  if (/^fine$/i.test(text)) return 'fine';
  const [, origin, target] = JUMP_PATTERN.exec(text) ?? [];
  if (!origin) return quoteStaffText(text);
  const jump = `D.${origin.toUpperCase()}.`;
  if (!target) return jump;
  return `${jump} al ${target.toLowerCase() === 'coda' ? 'Coda' : 'Fine'}`;
}

function findTokenValue(measure, type) {
  return measure.tokens.find((token) => token.type === type)?.value;
}

function readTimeSig(measure) {
  const value = findTokenValue(measure, 'timeSig');
  if (!value) return null;
  if (value === 'T12') return '12/8';
  return /^T[1-9][248]$/.test(value) ? `${value[1]}/${value[2]}` : null;
}

// Chords share a bar equally, so empty cells are written only when they change that rhythm. That
// is possible only where one cell is one beat.
function needsEmptyBeats(measure, timeSig) {
  if (measure.cellCount !== parseInt(timeSig, 10)) return false;
  const cells = measure.tokens.filter(({ type }) => CELL_TYPES.has(type));
  if (!cells.some(({ type }) => type === 'chord')) return false;
  if (cells.some(({ value }) => value === 'x' || value === 'r')) return false;
  return !isEvenlySpaced(cells, ({ type }) => type !== 'empty');
}

function convertAlternate(value) {
  return value
    .slice(1, -1)
    .split(/[, ]+(?=[sl]?[A-GW])/)
    .map((chord) => convertIrealChord(chord.replace(/^[sl]|[, ]+$/g, '')))
    .filter((symbol) => symbol && !symbol.includes(' '))
    .map((symbol) => `(${symbol})`)
    .join(' ');
}

function convertToken(token, { lastCodaToken, writesEmptyBeats }) {
  switch (token.type) {
    case 'chord':
      return convertIrealChord(token.value) || (writesEmptyBeats ? 'S' : '');
    case 'alternate':
      return convertAlternate(token.value);
    case 'symbol':
      return SYMBOLS[token.value];
    case 'sign':
      // iReal has one sign for leaving to the coda and for the coda itself, which comes last.
      return SIGNS[token.value] ?? (token === lastCodaToken ? 'coda' : 'tocoda');
    case 'text':
      return convertText(getText(token));
    case 'empty':
      return 'S';
    default:
      return '';
  }
}

function isRepeatCount(token) {
  return token.type === 'text' && REPEAT_COUNT_PATTERN.test(getText(token));
}

function convertMeasure(measure, { timeSig, isTimeSigChange, lastCodaToken }) {
  const section = findTokenValue(measure, 'section')?.[1];
  const endingNumber = Number(findTokenValue(measure, 'ending')?.[1] ?? 0);
  const repeatCountToken = measure.end === '}' && measure.tokens.find(isRepeatCount);
  const writesEmptyBeats = needsEmptyBeats(measure, timeSig);
  const words = [
    section && `[${SECTION_NAMES[section] ?? section}]`,
    endingNumber > 0 && `[${endingNumber}.]`,
    isTimeSigChange && timeSig,
    ...measure.tokens
      .filter((token) => token !== repeatCountToken && (writesEmptyBeats || token.type !== 'empty'))
      .map((token) => convertToken(token, { lastCodaToken, writesEmptyBeats })),
  ].filter(Boolean);

  const repeatCount = repeatCountToken ? `x${getText(repeatCountToken).replace(/\D/g, '')}` : '';
  const startsPassage = measure.start === '{' || measure.start === '[' || endingNumber > 1;
  return {
    words,
    startBarline: START_BARLINES[measure.start] ?? '|',
    endBarline: `${END_BARLINES[measure.end] ?? '|'}${repeatCount}`,
    startsLine:
      Boolean(section) ||
      measure.followsGap ||
      words[0] === 'coda' ||
      (measure.startsRow && (startsPassage || Boolean(findTokenValue(measure, 'rowGap')))),
  };
}

function groupIntoLines(measures) {
  const lines = [];
  for (const measure of measures) {
    const line = lines.at(-1);
    if (line && !measure.startsLine && line.length < MEASURES_PER_LINE) line.push(measure);
    else lines.push([measure]);
  }
  return lines;
}

function joinBarlines(endBarline, startBarline) {
  if (startBarline === '|:') return endBarline.startsWith(':|') ? `${endBarline} |:` : '|:';
  return endBarline === '|' ? startBarline : endBarline;
}

function formatLine(line) {
  const words = line.flatMap((measure, index) => [
    ...measure.words,
    joinBarlines(measure.endBarline, line[index + 1]?.startBarline ?? '|'),
  ]);
  return [line[0].startBarline, ...words].join(' ');
}

/**
 * Converts unscrambled iReal Pro music to chart source. `source` is '' when there is no measure.
 *
 * @example convertIrealMusic('{*AT34C^7 |D-7 }') // { source: '|: [A] Cmaj7 | Dm7 :|', timeSig: '3/4' }
 */
export function convertIrealMusic(music) {
  const measures = parseIrealMeasures(music);
  const lastCodaToken = measures
    .flatMap((measure) => measure.tokens)
    .findLast((token) => token.value === 'Q');
  const firstTimeSig = (measures[0] && readTimeSig(measures[0])) ?? DEFAULT_TIME_SIG;

  let timeSig = firstTimeSig;
  const convertedMeasures = measures.map((measure) => {
    const previousTimeSig = timeSig;
    timeSig = readTimeSig(measure) ?? timeSig;
    const isTimeSigChange = timeSig !== previousTimeSig;
    return convertMeasure(measure, { timeSig, isTimeSigChange, lastCodaToken });
  });
  const source = groupIntoLines(convertedMeasures).map(formatLine).join('\n');
  return { source, timeSig: firstTimeSig };
}
