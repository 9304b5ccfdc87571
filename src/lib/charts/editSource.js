import { readWord } from './tokenizeLine';

const TYPED_TEXT_BY_SMART_CHARACTER = { '“': '"', '”': '"', '‘': "'", '’': "'", '—': '--' };

// A root starts a new word after a barline or a finished symbol, but not after "D/", "[" or "4".
function needsSpaceBeforeRoot(previousWord) {
  if (/[|\]]$|\|[:.]$/.test(previousWord)) return true;
  return !['unknown', 'rest', 'slash'].includes(readWord(previousWord).kind);
}

function getInsertion({ text, spacing }, textBefore, textAfter) {
  const previousWord = /\S*$/.exec(textBefore.slice(textBefore.lastIndexOf('\n') + 1))[0];
  if (spacing === 'none') return text;
  if (spacing === 'root')
    return previousWord && needsSpaceBeforeRoot(previousWord) ? ` ${text}` : text;
  const suffix = spacing === 'both' && !textAfter.startsWith(' ') ? ' ' : '';
  return `${previousWord ? ' ' : ''}${text}${suffix}`;
}

/**
 * Replaces the selection with the text of an editor key, and returns the new `source` and `caret`.
 * The key's `spacing` adds the spaces that the syntax needs: `none`, `before`, `both`, or `root`
 * (before, unless the note continues the previous word). The caret ends up `caretBack` characters
 * from the end of the key's text, when that is given.
 *
 * @example insertKeyText('| C', { start: 3, end: 3 }, { text: '|', spacing: 'both' }).source // '| C | '
 */
export function insertKeyText(source, selection, key) {
  const textBefore = source.slice(0, selection.start);
  const textAfter = source.slice(selection.end);
  const insertion = getInsertion(key, textBefore, textAfter);
  const caretOffset = key.caretBack ? insertion.trimEnd().length - key.caretBack : insertion.length;
  return { source: textBefore + insertion + textAfter, caret: textBefore.length + caretOffset };
}

/**
 * Returns `nextSource` with a keystroke's smart punctuation changed back to what was typed. iOS
 * has a system setting for it that React Native cannot turn off. Pasted text is left as it is.
 *
 * @example revertSmartPunctuation('e|-', 'e|—') // 'e|--'
 */
export function revertSmartPunctuation(source, nextSource) {
  let index = 0;
  while (index < source.length && source[index] === nextSource[index]) index += 1;
  const typedText = TYPED_TEXT_BY_SMART_CHARACTER[nextSource[index]];
  if (!typedText) return nextSource;
  const revertedSource = nextSource.slice(0, index) + typedText + nextSource.slice(index + 1);
  return revertedSource.length === source.length + 1 ? revertedSource : nextSource;
}
