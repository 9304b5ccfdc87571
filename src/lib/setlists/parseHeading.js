import { foldText } from '../text/foldText';

const COUNT = String.raw`(?:\d{1,2}|one|two|three|four|five|[ivx]{1,4}|[a-d])`;
const ORDINAL = String.raw`(?:\d(?:st|nd|rd|th|ere?|eme|e|a|o|\.)?|first|second|third|fourth|last|final|opening|closing|acoustic|electric|dance|dinner|late|primer|segundo|erstes|zweites)`;
const SET = '(?:set|act|block|half|partie|parte|bloque|bloco|tanda|teil|runde|сет|отделение)';
const ENCORE = '(?:encores?|zugaben?|rappels?|bis|bises|toegift|бис|アンコール)';
const BREAK = String.raw`(?:(?:short|long|set|band|dinner|\d+ ?min(?:ute)?s?) )?(?:break|interval|intermission|pause|pausa|pauze|descanso|intervalo|entracte|перерыв|антракт)`;
const START_TIME = String.raw`\d{1,2}(?:[:.]\d\d ?(?:[ap]m)?| ?[ap]m)`;
const LABEL_PATTERN = new RegExp(
  String.raw`^(?:${START_TIME} )?(?:${SET} ?#?${COUNT}|${ORDINAL} ${SET}|${ENCORE}(?: ${COUNT})?|${BREAK}|sound ?check|spares|reserves|extras|第.[部幕]|\d${foldText('부')})(?: \d.*)?$`,
);
const ENCORE_PATTERN = new RegExp(`^${ENCORE}`);
// These are also song titles, so they need a colon.
const SECTION_NAME_PATTERN =
  /\b(?:set|part|ceremony|cocktails?|dinner|reception|danc(?:e|ing)|party|ballads|requests|extras?|spares?|reserves?|backups?|medley|worship|communion|openers?|finale|acoustic|optional|maybes?)\b/;

const DECORATION_PATTERN = /^(?:#{1,6} |[-=_*~—–─═]{2,} ?)(.*?)[-=_*~#—–─═ ]*$|^\[([^\]]+)\]$/;
const LABEL_END_PATTERN = /[:：](?!\d\d)| [-–—] | ?\(|\t/;

function isHeadingLabel(text) {
  return LABEL_PATTERN.test(foldText(text).replace(/^[-–— ]+|[-–—!. ]+$/g, ''));
}

/**
 * Reads a line as a set heading, or returns null.
 *
 * `hasSetLabel` is false for free text that only its decoration marks as a heading.
 * `isExplicit` is false for a bare word such as "Encore", which can be a song too. `inlineText` is
 * what follows a label and a colon or a dash, and may name songs.
 *
 * @example parseHeading('--- Set 2 ---') // { title: 'Set 2', label: 'Set 2', isExplicit: true, … }
 */
export function parseHeading(line) {
  const decorationMatch = DECORATION_PATTERN.exec(line);
  const text = decorationMatch
    ? (decorationMatch[1] ?? decorationMatch[2])
    : line.replace(/^\(([^()]+)\)$/, '$1');
  const endsWithColon = /[:：]$/.test(text);
  const title = text.replace(/\s*[:：]$/, '').replace(/\t+/g, ' ');
  const [label] = text.split(LABEL_END_PATTERN);

  if (isHeadingLabel(label)) {
    return {
      title,
      label: label.trim(),
      hasSetLabel: true,
      inlineText: /^\s*[:：–—-]\s*(.+)/.exec(title.slice(label.length))?.[1] ?? '',
      isEncore: ENCORE_PATTERN.test(foldText(label)),
      isExplicit: Boolean(decorationMatch) || endsWithColon,
    };
  }
  const isSectionName = endsWithColon && SECTION_NAME_PATTERN.test(foldText(title));
  const isCapitalised = endsWithColon && /^\p{Lu}[^\p{Ll}]{3,}$/u.test(title);
  const isShortSection = (isSectionName || isCapitalised) && title.split(' ').length <= 3;
  if (title === '' || !(decorationMatch || isShortSection)) return null;
  return {
    title,
    label: title,
    hasSetLabel: false,
    inlineText: '',
    isEncore: false,
    isExplicit: endsWithColon,
  };
}
