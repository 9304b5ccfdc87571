import { decodeText } from '../text/decodeText';
import { getTitleFromFileName } from '../text/fileNames';
import { decodeDeclaredText } from './decodeDeclaredText';
import { containsIrealLink, detectFileKind } from './detectFileKind';
import { ImportError } from './ImportError';

// Every reader is loaded on first use, so that none of them delays the app's start.

const CHART_EXTENSION_PATTERN = /\.(?:cho|chopro|chordpro|chord|crd|pro|onsong)$/i;
const SETLIST_EXTENSION_PATTERN = /\.(?:4ss|gigset|mss|html?)$/i;
const SONGBOOK_PRO_ENTRY_NAME = 'dataFile.txt';

async function readPdfFile(file) {
  const { readPdf } = await import('./readPdf');
  return { kind: 'pdf', scores: [await readPdf(file)] };
}

async function readImageFile({ fileName, bytes }) {
  const { createImageScore } = await import('./images/createImageScore');
  const title = getTitleFromFileName(fileName);
  return { kind: 'image', scores: [await createImageScore({ title, images: [bytes] })] };
}

async function readMidiFile(file, options) {
  const { readMidi } = await import('./midi/readMidi');
  return { kind: 'midi', scores: [await readMidi(file, options)] };
}

async function readMusicXmlFile(file, options) {
  const { readMusicXml } = await import('./musicXml/readMusicXml');
  return { kind: 'musicXml', scores: [await readMusicXml(file, options)] };
}

async function readSetlist(file) {
  const { readSetlistFile } = await import('./setlistFiles/readSetlistFile');
  return { kind: 'setlist', ...(await readSetlistFile(file)) };
}

async function readZipFile(file, options) {
  const { listZipEntryNames } = await import('./zipEntries');
  const entryNames = listZipEntryNames(file.bytes);
  if (entryNames.includes('gigpack.json')) return { kind: 'archive' };
  if (!entryNames.includes(SONGBOOK_PRO_ENTRY_NAME)) return readMusicXmlFile(file, options);
  const { readSongbookPro } = await import('./readSongbookPro');
  return { kind: 'songbookPro', ...readSongbookPro(file, SONGBOOK_PRO_ENTRY_NAME) };
}

async function readIrealFile({ fileName, bytes }, { onProgress }) {
  const { readIreal } = await import('./ireal/readIreal');
  return {
    kind: 'ireal',
    ...(await readIreal({ fileName, text: decodeDeclaredText(bytes), onProgress })),
  };
}

// A saved page or mail can have its link far below the head that `detectFileKind` examines.
function readHtmlFile(file, options) {
  return containsIrealLink(decodeDeclaredText(file.bytes))
    ? readIrealFile(file, options)
    : readSetlist(file);
}

async function readTextFile(file, options) {
  const { fileName, bytes } = file;
  const text = decodeText(bytes);
  if (text.includes('\0')) throw new ImportError('textEncoding', 'text contains U+0000');
  if (containsIrealLink(text)) return readIrealFile(file, options);
  if (SETLIST_EXTENSION_PATTERN.test(fileName)) return readSetlist(file);

  const { isTextChart, readTextChart } = await import('./textChart/readTextChart');
  if (CHART_EXTENSION_PATTERN.test(fileName)) {
    return { kind: 'chart', scores: readTextChart({ fileName, text }) };
  }
  if (!options.textKind) {
    const { parseBookIndex } = await import('./bookIndex/parseBookIndex');
    const bookIndex = parseBookIndex(text);
    if (bookIndex) return { kind: 'bookIndex', bookIndex };
  }
  const textKind = options.textKind ?? (isTextChart(text) ? 'chart' : 'setlist');
  if (textKind === 'setlist') return { ...(await readSetlist(file)), isSwitchable: true };
  return { kind: 'chart', scores: readTextChart({ fileName, text }), isSwitchable: true };
}

const READERS = {
  pdf: readPdfFile,
  image: readImageFile,
  midi: readMidiFile,
  musicXml: readMusicXmlFile,
  setlist: readSetlist,
  zip: readZipFile,
  html: readHtmlFile,
  ireal: readIrealFile,
  text: readTextFile,
  audio: () => ({ kind: 'audio' }),
  archive: () => ({ kind: 'archive' }),
};

/**
 * Recognises a file by its content and reads it. Rejects with an `ImportError`.
 *
 * Resolves to `{ kind, scores, setlists, warnings, isSwitchable, bookIndex? }`. `kind` is 'pdf',
 * 'image', 'midi', 'musicXml', 'ireal', 'songbookPro', 'chart', 'setlist', 'bookIndex', 'audio' or
 * 'archive'; the last three have no drafts. `warnings` are user text, each listed once.
 *
 * @param {object} [options]
 * @param {'chart'|'setlist'} [options.textKind] Overrides the guess for a file that `isSwitchable`.
 * @param {(fraction: number) => Promise<void>} [options.onProgress] Awaited during a long read.
 * @example (await readImportFile({ fileName: 'a.txt', bytes })).scores[0].type // 'chart'
 */
export async function readImportFile({ fileName, bytes }, options = {}) {
  const fileKind = detectFileKind({ fileName, headBytes: bytes, byteCount: bytes.length });
  const content = await READERS[fileKind]({ fileName, bytes }, options);
  const { scores = [], setlists = [], warnings = [], isSwitchable = false } = content;
  const scoreWarnings = scores.flatMap((score) => score.warnings ?? []);
  return {
    ...content,
    scores,
    setlists,
    warnings: [...new Set([...warnings, ...scoreWarnings])],
    isSwitchable,
  };
}
