import {
  MAX_AUDIO_BYTES,
  MAX_IMAGE_BYTES,
  MAX_MIDI_BYTES,
  MAX_PDF_BYTES,
  MAX_TEXT_BYTES,
  MAX_XML_BYTES,
} from '../../constants/limits';
import { assertByteLimit, ImportError } from './ImportError';

/** The number of leading bytes that `detectFileKind` examines. */
export const HEAD_BYTE_COUNT = 16_384;

const IREAL_LINK_PATTERN = /irealb(?:ook)?:\/\//i;

// Matched against the head with one character for each byte. The first match decides.
const BINARY_SIGNATURES = [
  ['image', /^(?:\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP)/],
  ['image', /^[^]{4}ftyp(?:hei[cxms]|hevc|mif1|msf1|avif)/],
  ['midi', /^(?:MThd|RIFF[^]{4}RMID)/],
  ['audio', /^(?:ID3[\x02-\x04]|RIFF[^]{4}WAVE|[^]{4}ftyp|\xFF[\xE2\xE3\xF1-\xF3\xF9-\xFB])/],
  ['archive', /^PK\x03\x04[^]{26}gigpack\.json/],
  ['zip', /^PK\x03\x04/],
  ['setlist', /^\x1F\x8B/],
  // Last, because a PDF may follow other bytes, as it does inside an uncompressed ZIP.
  ['pdf', /^[^]{0,1024}?%PDF-\d/],
];

// Matched against the head without its byte order mark and the zero bytes of UTF-16.
const TEXT_SIGNATURES = [
  ['musicXml', /^<[^]*score-(?:partwise|timewise)/],
  ['setlist', /^(?:\{\s*"|\[\s*["{])/],
  ['ireal', IREAL_LINK_PATTERN],
  ['html', /^<(?:head|meta|body|[ou]l|table|div|p|h\d)|^(?=<)[^]*<(?:!doctype )?html\b/i],
  ['setlist', /^<(?:\?xml|!doctype|!--|forScore|setlists)/i],
];

const UTF16_MARK_PATTERN = /^(?:\xFF\xFE|\xFE\xFF)/;
const TEXT_PADDING_PATTERN = /^(?:\xEF\xBB\xBF|\xFF\xFE|\xFE\xFF)|\0/g;
const CONTROL_CHARACTER_PATTERN = /[\x01-\x08\x0E-\x19]/;

const MAX_BYTES_BY_KIND = {
  pdf: MAX_PDF_BYTES,
  image: MAX_IMAGE_BYTES,
  audio: MAX_AUDIO_BYTES,
  midi: MAX_MIDI_BYTES,
  // An archive is streamed, so only free space limits it.
  archive: Infinity,
  zip: MAX_XML_BYTES,
  musicXml: MAX_XML_BYTES,
  // A forScore setlist can embed its PDFs.
  setlist: MAX_XML_BYTES,
  html: MAX_TEXT_BYTES,
  ireal: MAX_TEXT_BYTES,
  text: MAX_TEXT_BYTES,
};

/** @example containsIrealLink('See irealb://Avalon=…') // true */
export function containsIrealLink(text) {
  return IREAL_LINK_PATTERN.test(text);
}

function findKind(signatures, head) {
  return signatures.find(([, pattern]) => pattern.test(head))?.[0];
}

function findTextKind(head) {
  const text = head.replace(TEXT_PADDING_PATTERN, '').trimStart();
  const isBinary = !UTF16_MARK_PATTERN.test(head) && CONTROL_CHARACTER_PATTERN.test(head);
  if (text === '' || isBinary || text.startsWith('{\\rtf')) {
    throw new ImportError('damaged', 'content matches no supported format');
  }
  return findKind(TEXT_SIGNATURES, text) ?? 'text';
}

/**
 * Recognises a file from its first `HEAD_BYTE_COUNT` bytes and checks `byteCount` against the limit
 * of that kind, so that a file is refused before it is read. Throws an `ImportError`.
 *
 * @returns {'pdf'|'image'|'audio'|'midi'|'archive'|'zip'|'musicXml'|'setlist'|'html'|'ireal'|'text'}
 * @example detectFileKind({ fileName: 'song', headBytes: pdfBytes, byteCount: 900 }) // 'pdf'
 */
export function detectFileKind({ fileName, headBytes, byteCount }) {
  const head = String.fromCharCode(...headBytes.subarray(0, HEAD_BYTE_COUNT));
  const contentKind = findKind(BINARY_SIGNATURES, head) ?? findTextKind(head);
  // Another program may have rewritten an archive with its entries in another order.
  const kind = contentKind === 'zip' && /\.gigpack$/i.test(fileName) ? 'archive' : contentKind;
  assertByteLimit(byteCount, MAX_BYTES_BY_KIND[kind]);
  return kind;
}
