import { measureText } from '../../glyphs/measureText';
import { addParentheses, drawRun } from './chordRun';
import { CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH } from './pageMetrics';
import { createErrorUnderline, fitTextSize, splitLongWord } from './primitives';

const LYRIC_SIZE = 30;
const LYRIC_HEIGHT = 40;
const LYRIC_BASELINE = 30;
const CHORD_SIZE = 40;
const CHORD_HEIGHT = 40;
const CHORD_BASELINE = 35;
const CHORD_GAP = 12;
const MIN_HYPHEN_GAP = 18;
const REMARK_SIZE = 24;
const UNKNOWN_SIZE = 32;
const WRAP_INDENT = 30;
const MAX_PIECE_WIDTH = CONTENT_WIDTH - WRAP_INDENT;

// Returns `{ width, label, draw }` for a chord or a remark above the words.
function layoutMark(mark, { textScale, layoutChord }) {
  if (mark.kind !== 'text' && mark.kind !== 'unknown') {
    const { run: chordRun, label } = layoutChord(mark);
    const run = mark.kind === 'alternate' ? addParentheses(chordRun) : chordRun;
    const size = Math.min(CHORD_SIZE * textScale, MAX_PIECE_WIDTH / run.width);
    const draw = (shapes, x, y) => drawRun(shapes, run, { x, y, size, color: 'accent' });
    return { label, width: run.width * size, draw };
  }
  const isUnknown = mark.kind === 'unknown';
  const label = isUnknown ? mark.text : mark.label;
  const font = isUnknown ? 'chord' : 'italic';
  const naturalSize = (isUnknown ? UNKNOWN_SIZE : REMARK_SIZE) * textScale;
  const size = fitTextSize(label, { font, size: naturalSize, maxWidth: MAX_PIECE_WIDTH });
  const width = measureText(label, font, size);
  function draw(shapes, x, y) {
    const color = isUnknown ? 'foreground' : 'muted';
    shapes.push({ type: 'text', text: label, x, y: y - 4, size, font, color });
    if (isUnknown) shapes.push(...createErrorUnderline(x, y + 8, width));
  }
  return { label, width, draw };
}

// Cuts the line at each word and each mark. A piece is `{ text, width, mark, continuesWord }`, and
// its text includes the space after it.
function splitPieces({ text, marks }, context) {
  const style = {
    font: 'regular',
    size: LYRIC_SIZE * context.textScale,
    maxWidth: MAX_PIECE_WIDTH,
  };
  const pieces = [];
  let isInWord = false;

  function addPiece(pieceText, mark) {
    const continuesWord = isInWord && /^\S/.test(pieceText);
    const width = measureText(pieceText, style.font, style.size);
    pieces.push({ text: pieceText, width, mark, continuesWord });
    if (pieceText !== '') isInWord = !pieceText.endsWith(' ');
  }

  function addSegment(segmentText, mark) {
    const words = segmentText.replace(/\s+/g, ' ').match(/\S+ ?| /g) ?? [''];
    words
      .flatMap((word) => splitLongWord(word, style))
      .forEach((word, index) => addPiece(word, index === 0 ? mark : null));
  }

  const leadingText = text.slice(0, marks[0]?.offset).trimStart();
  if (leadingText !== '') addSegment(leadingText, null);
  marks.forEach((mark, index) => {
    addSegment(text.slice(mark.offset, marks[index + 1]?.offset), layoutMark(mark, context));
  });
  return pieces;
}

// Sets `x` and `hyphenGap` on each piece. A piece moves right when its mark would touch the one
// before, and inside a word it then leaves room for a hyphen. Returns how many pieces fit, counting
// back to the start of a word that does not.
function placePieces(pieces, firstIndex, left, textScale) {
  const markGap = CHORD_GAP * textScale;
  let textRight = left;
  let markRight = -Infinity;
  let wordStartIndex = firstIndex;
  for (let index = firstIndex; index < pieces.length; index += 1) {
    const piece = pieces[index];
    if (!piece.continuesWord) wordStartIndex = index;
    const shift = piece.mark ? Math.max(0, markRight + markGap - textRight) : 0;
    piece.hyphenGap =
      piece.continuesWord && shift > 0 ? Math.max(shift, MIN_HYPHEN_GAP * textScale) : 0;
    piece.x = textRight + Math.max(shift, piece.hyphenGap);
    textRight = piece.x + piece.width;
    if (piece.mark) markRight = piece.x + piece.mark.width;
    if (index > firstIndex && Math.max(textRight, markRight) > CONTENT_RIGHT) {
      return (wordStartIndex > firstIndex ? wordStartIndex : index) - firstIndex;
    }
  }
  return pieces.length - firstIndex;
}

// Text is measured without kerning. A new text shape starts at each mark and at each word that
// holds one, so that the error cannot add up between a mark and its syllable.
function drawWords(shapes, pieces, y, size) {
  const createText = (text, x) => ({ type: 'text', text, x, y, size, font: 'regular' });
  const hyphenWidth = measureText('-', 'regular', size);
  let shape = null;
  pieces.forEach((piece, index) => {
    if (piece.hyphenGap > 0) {
      shapes.push(createText('-', piece.x - (piece.hyphenGap + hyphenWidth) / 2));
    }
    if (piece.text.trim() === '') {
      shape = null;
    } else if (!shape || piece.mark || pieces[index + 1]?.continuesWord) {
      shape = createText(piece.text, piece.x);
      shapes.push(shape);
    } else {
      shape.text += piece.text;
    }
  });
}

/** Lays out a lyric line, wrapped to the page, as a block. Each chord stays over its syllable. */
export function layoutLyricLine(line, context) {
  const { textScale } = context;
  const pieces = splitPieces(line, context);
  const shapes = [];
  let bottom = pieces.length === 0 ? LYRIC_HEIGHT * textScale : 0;
  let firstIndex = 0;
  while (firstIndex < pieces.length) {
    const left = CONTENT_LEFT + (firstIndex > 0 ? WRAP_INDENT : 0);
    const pieceCount = placePieces(pieces, firstIndex, left, textScale);
    const row = pieces.slice(firstIndex, firstIndex + pieceCount);
    if (row.some(({ mark }) => mark)) {
      for (const { mark, x } of row) mark?.draw(shapes, x, bottom + CHORD_BASELINE * textScale);
      bottom += CHORD_HEIGHT * textScale;
    }
    if (row.some(({ text }) => text.trim() !== '')) {
      drawWords(shapes, row, bottom + LYRIC_BASELINE * textScale, LYRIC_SIZE * textScale);
      bottom += LYRIC_HEIGHT * textScale;
    }
    firstIndex += pieceCount;
  }

  const { sourceStart, sourceEnd } = line;
  return {
    kind: 'lyric',
    shapes,
    top: 0,
    bottom,
    description: pieces.map(({ text, mark }) => (mark ? `[${mark.label}]${text}` : text)).join(''),
    anchors: [
      { x: CONTENT_LEFT, y: 0, width: CONTENT_WIDTH, height: bottom, sourceStart, sourceEnd },
    ],
  };
}
