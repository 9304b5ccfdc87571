import { getKeyFromFifths, transposeKey } from '../../chords/keys';
import { getValueTicks, TICKS_PER_QUARTER } from '../../notation/notationModel';
import { getTitleFromFileName } from '../../text/fileNames';
import { convertQuarterTempo, parseTempoBpm, normalizeTitle } from '../draftFields';
import { convertToChart, formatPlainMeter, hasOnlyChords } from './convertToChart';
import { normalizeText, findChild, getChildText, listChildren } from './elements';
import { parseMusicXml } from './parseMusicXml';
import { readNotation } from './readNotation';
import { WarningList } from './WarningList';

// Of the time that a whole read takes.
const PARSING_FRACTION = 0.7;
// What notation programs write when the user typed nothing.
const PLACEHOLDER_PATTERN =
  /^(?:untitled(?: score)?|title|composer(?: \/ arranger)?)$|\.(?:mxl|xml|musicxml)$/i;

function findText(candidates) {
  const texts = candidates.map((text) => normalizeTitle(normalizeText(text ?? '')));
  return texts.find((text) => text && !PLACEHOLDER_PATTERN.test(text)) ?? '';
}

function findCredit(root, type) {
  const credit = listChildren(root, 'credit').find(
    (element) => getChildText(element, 'credit-type') === type,
  );
  return getChildText(credit, 'credit-words');
}

function findLargestCredit(root) {
  const getSize = ({ attributes }) => Number.parseFloat(attributes['font-size']) || 0;
  const words = listChildren(root, 'credit').flatMap((credit) =>
    listChildren(credit, 'credit-words'),
  );
  return words.sort((first, second) => getSize(second) - getSize(first))[0]?.text;
}

// A movement's title may be no more than "Allegro", so the work's title goes before it.
function readTitle(root) {
  const workTitle = findText([getChildText(findChild(root, 'work'), 'work-title')]);
  const movementTitle = findText([getChildText(root, 'movement-title')]);
  const titles = movementTitle.includes(workTitle) ? [movementTitle] : [workTitle, movementTitle];
  return findText([
    titles.filter(Boolean).join(': '),
    findCredit(root, 'title'),
    findLargestCredit(root),
  ]);
}

function findCreator(root, type) {
  const creators = listChildren(findChild(root, 'identification'), 'creator');
  return creators.find(({ attributes }) => attributes.type === type)?.text;
}

// iReal Pro stores a song's style as its lyricist.
function readStyleLabel(root) {
  const software = getChildText(
    findChild(findChild(root, 'identification'), 'encoding'),
    'software',
  );
  return /iReal/i.test(software) ? findText([findCreator(root, 'lyricist')]) : '';
}

/** Returns the sounding key of the first pitched staff. */
function getKey({ parts, measures }, isMinor) {
  const staffParts = parts.flatMap((part) => Array(part.staffCount).fill(part));
  const staffIndex = measures[0].staves.findIndex(({ clef }) => clef !== 'percussion');
  if (staffIndex < 0) return null;
  const writtenKey = getKeyFromFifths(measures[0].staves[staffIndex].keyFifths, isMinor);
  return transposeKey(writtenKey, -(staffParts[staffIndex].writtenOffset ?? 0));
}

/** Returns the opening tempo from playback data or the printed mark. */
function getTempoBpm({ measures }, playbackBpm) {
  const mark = measures[0].marks?.find(({ bpm }) => bpm);
  const markedBpm =
    mark &&
    (parseTempoBpm(mark.bpm) * getValueTicks(mark.beatValue, mark.beatDots)) / TICKS_PER_QUARTER;
  return convertQuarterTempo(playbackBpm ?? markedBpm, measures[0].timeSig);
}

/**
 * Reads a MusicXML file, plain or zipped, into a score draft. A file with only chord symbols becomes
 * a chord chart. `warnings` tell the user what is not drawn as written. `onProgress(fraction)` is
 * awaited. Rejects with an `ImportError`.
 *
 * @example (await readMusicXml({ fileName: 'air.mxl', bytes })).type // 'musicxml'
 */
export async function readMusicXml({ fileName, bytes }, { onProgress } = {}) {
  const root = await parseMusicXml(bytes, (fraction) => onProgress?.(fraction * PARSING_FRACTION));
  const warnings = new WarningList();
  const { notation, isMinor, tempoBpm } = await readNotation(root, warnings, (fraction) =>
    onProgress?.(PARSING_FRACTION + fraction * (1 - PARSING_FRACTION)),
  );
  const { timeSig } = notation.measures[0];
  const draft = {
    title: readTitle(root) || normalizeTitle(getTitleFromFileName(fileName)),
    composer: findText([findCreator(root, 'composer'), findCredit(root, 'composer')]),
    styleLabel: readStyleLabel(root),
    key: getKey(notation, isMinor),
    tempoBpm: getTempoBpm(notation, tempoBpm),
    timeSig: timeSig ? formatPlainMeter(timeSig) : null,
    warnings: warnings.listMessages(),
  };
  return hasOnlyChords(notation)
    ? { ...draft, type: 'chart', source: convertToChart(notation) }
    : { ...draft, type: 'musicxml', notation };
}
