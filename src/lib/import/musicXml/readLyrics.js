import { findChild, isPrinted, listChildren, normalizeText } from './elements';

function getVerseIndex(name, state) {
  if (/^\d{1,2}$/.test(name)) return Number(name) - 1;
  // Named verses follow the numbered ones, in the order of their first use.
  if (!state.verseNames.includes(name)) state.verseNames.push(name);
  return 100 + state.verseNames.indexOf(name);
}

/** Adds the `lyric` children of a note element to its note. */
export function readLyrics(noteElement, note, state) {
  for (const element of listChildren(noteElement, 'lyric').filter(isPrinted)) {
    const separator = findChild(element, 'elision') ? '‿' : ' ';
    const syllables = listChildren(element, 'text').map(({ text }) => normalizeText(text));
    const text = syllables.filter(Boolean).join(separator).replaceAll('\n', ' ');
    if (!text) continue;
    const lyric = { verseIndex: getVerseIndex(element.attributes.number ?? '1', state), text };
    note.lyrics ??= [];
    while (note.lyrics.some(({ verseIndex }) => verseIndex === lyric.verseIndex))
      lyric.verseIndex += 1;
    const syllabic = listChildren(element, 'syllabic').at(-1)?.text;
    if (syllabic === 'begin' || syllabic === 'middle') lyric.hasHyphen = true;
    else if (findChild(element, 'extend')) lyric.hasExtender = true;
    note.lyrics.push(lyric);
  }
}
