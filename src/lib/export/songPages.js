import { PAGE_WIDTH } from '../../constants/pageColors';
import { formatKey } from '../chords/keys';
import { describeSong, getSongKey } from '../viewer/songs';
import { layoutTextBlock, PAGE_MARGIN } from './textBlocks';

const TEXT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
const HEADER_TOP = 32;
const CARD_TOP = 420;
const CARD_GAP = 28;

const ABSENCE_TEXTS = {
  placeholder: 'There is no chart for this song.',
  missingFile: 'The pages of this song could not be included.',
};

/**
 * Returns `{ height, shapes }` of the band above a song's first page, which says what the viewer
 * says beside it. Returns undefined when there is nothing to say.
 *
 * @example layoutSongHeader(pdfInCPlayedInBb).shapes[0].text // 'Play in B♭ (written in C)'
 */
export function layoutSongHeader(song) {
  const style = { x: PAGE_MARGIN, top: HEADER_TOP, maxWidth: TEXT_WIDTH, font: 'bold', size: 24 };
  const { shapes, bottom } = layoutTextBlock(describeSong(song), { ...style, color: 'accent' });
  return shapes.length > 0 ? { height: bottom, shapes } : undefined;
}

/**
 * Returns `{ height, shapes }` of the page that stands in for a song without pages.
 *
 * @example layoutTitleCard(placeholderSong).shapes[0].text // 'Moonlight Ferry'
 */
export function layoutTitleCard(song) {
  const musicKey = getSongKey(song);
  const blocks = [
    { text: song.title, font: 'bold', size: 72 },
    { text: musicKey && formatKey(musicKey), font: 'chord', size: 120, color: 'accent' },
    { text: describeSong(song), font: 'bold', size: 32 },
    { text: ABSENCE_TEXTS[song.status], font: 'regular', size: 26, color: 'muted' },
  ].filter(({ text }) => text);

  const shapes = [];
  let top = CARD_TOP;
  for (const { text, ...style } of blocks) {
    const position = { x: PAGE_WIDTH / 2, top, maxWidth: TEXT_WIDTH, align: 'center' };
    const block = layoutTextBlock(text, { ...position, ...style });
    shapes.push(...block.shapes);
    top = block.bottom + CARD_GAP;
  }
  return { height: top + PAGE_MARGIN, shapes };
}
