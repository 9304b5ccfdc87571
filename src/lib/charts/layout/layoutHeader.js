import { PAGE_WIDTH } from '../../../constants/pageColors';
import { measureText } from '../../glyphs/measureText';
import { CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH } from './pageMetrics';
import { fitTextSize, wrapText } from './primitives';

const TITLE_SIZE = 37;
const TITLE_BASELINE = 65;
const TITLE_LINE_HEIGHT = 45;
const DETAIL_SIZE = 20;
const DETAIL_LINE_HEIGHT = 32;
const DETAIL_GAP = 24;
const BOTTOM_PADDING = 20;
const RUNNING_TITLE_BASELINE = 46;

const CENTER_X = PAGE_WIDTH / 2;
const TITLE_STYLE = { font: 'bold', size: TITLE_SIZE, maxWidth: 2 * (CENTER_X - CONTENT_LEFT) };
const INSTRUMENT_NOTES = { Bb: 'B-flat instruments', Eb: 'E-flat instruments', F: 'F instruments' };

function createDetail(text, { align, y, size: maxSize, maxWidth = CONTENT_WIDTH }) {
  const size = fitTextSize(text, { font: 'regular', size: maxSize, maxWidth });
  const x = align === 'left' ? CONTENT_LEFT : CONTENT_RIGHT;
  return { type: 'text', text, x, y, size, font: 'regular', align, color: 'muted' };
}

function createHeaderBlock(shapes, lastBaseline) {
  return {
    kind: 'header',
    shapes: shapes.filter(({ text }) => text !== ''),
    top: 0,
    bottom: lastBaseline + BOTTOM_PADDING,
    description: '',
    anchors: [],
  };
}

// A printed page must say when its chords are not the sounding ones.
function describeView({ capoFret, instrument, showsNashvilleNumbers }) {
  if (showsNashvilleNumbers) return 'Nashville numbers';
  return [capoFret > 0 && `Capo ${capoFret}`, INSTRUMENT_NOTES[instrument]]
    .filter(Boolean)
    .join(' · ');
}

/**
 * Lays out the first page's title, with the style and composer beside it or, if long, below.
 * `detailScale` enlarges everything but the title.
 */
export function layoutHeader(score, options, detailScale) {
  const size = DETAIL_SIZE * detailScale;
  const lineHeight = DETAIL_LINE_HEIGHT * detailScale;
  const styleLabel = score.styleLabel ?? '';
  const composer = score.composer ?? '';
  const titleLines = wrapText((score.title ?? '').trim(), TITLE_STYLE);
  const shapes = titleLines.map((text, index) => ({
    type: 'text',
    text,
    x: CENTER_X,
    y: TITLE_BASELINE + index * TITLE_LINE_HEIGHT,
    size: TITLE_SIZE,
    font: 'bold',
    align: 'center',
  }));

  let { y } = shapes.at(-1);
  const styleWidth = measureText(styleLabel, 'regular', size);
  const composerWidth = measureText(composer, 'regular', size);
  const titleReach = measureText(titleLines.at(-1), 'bold', TITLE_SIZE) / 2 + DETAIL_GAP;
  const styleCollides = styleWidth > 0 && CONTENT_LEFT + styleWidth > CENTER_X - titleReach;
  const composerCollides =
    composerWidth > 0 && CONTENT_RIGHT - composerWidth < CENTER_X + titleReach;
  if (styleCollides || composerCollides) y += lineHeight;
  const maxStyleWidth = Math.min(styleWidth, CONTENT_WIDTH / 2);
  const maxComposerWidth = CONTENT_WIDTH - maxStyleWidth - DETAIL_GAP;
  shapes.push(
    createDetail(styleLabel, { align: 'left', y, size, maxWidth: maxStyleWidth }),
    createDetail(composer, { align: 'right', y, size, maxWidth: maxComposerWidth }),
  );

  const viewNote = describeView(options);
  if (viewNote) {
    if (styleLabel || CONTENT_LEFT + measureText(viewNote, 'bold', size) > CENTER_X - titleReach) {
      y += lineHeight;
    }
    const detail = createDetail(viewNote, { align: 'left', y, size });
    shapes.push({ ...detail, font: 'bold', color: 'foreground' });
  }
  return createHeaderBlock(shapes, y);
}

/** Lays out the title and page number above each later page. */
export function layoutRunningHeader(score, pageNumber, detailScale) {
  const size = DETAIL_SIZE * detailScale;
  const y = RUNNING_TITLE_BASELINE;
  return createHeaderBlock(
    [
      createDetail(score.title ?? '', {
        align: 'left',
        y,
        size,
        maxWidth: CONTENT_WIDTH - 3 * DETAIL_GAP,
      }),
      createDetail(String(pageNumber), { align: 'right', y, size }),
    ],
    y,
  );
}
