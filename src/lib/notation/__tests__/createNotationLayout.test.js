import { createSongXml, SONG_NOTEHEADS_PER_MEASURE } from '../../../../testing/musicXmlFixtures';
import {
  createMeasure,
  createMelody,
  createStaff,
  createTestNotation,
} from '../../../../testing/notationFixtures';
import { readMusicXml } from '../../import/musicXml/readMusicXml';
import { createNotationLayout } from '../createNotationLayout';

const MEASURE_COUNT = 40;
const MULTI_REST_DIGIT_PATTERN = /[\uE080-\uE089]/;

function listPages(notation, options) {
  const layout = createNotationLayout(notation, options);
  while (layout.layoutNextSystem());
  return Array.from({ length: layout.getPageCount() }, (_, pageIndex) => layout.getPage(pageIndex));
}

describe('createNotationLayout', () => {
  let song;
  let pages;

  beforeAll(async () => {
    const bytes = new TextEncoder().encode(createSongXml(MEASURE_COUNT));
    song = await readMusicXml({ fileName: 'song.xml', bytes });
    pages = listPages(song.notation, song);
  });

  it('draws every note', () => {
    expect(pages.flatMap(({ noteheads }) => noteheads)).toHaveLength(
      MEASURE_COUNT * SONG_NOTEHEADS_PER_MEASURE,
    );
  });

  it('keeps every shape on its page', () => {
    const isOutside = ({ x, y }) => x < 0 || x > 1000 || y < 0 || y > 1300;
    expect(pages.flatMap(({ shapes }) => shapes).filter(isOutside)).toEqual([]);
  });

  it('heads only the first page with the title', () => {
    const hasTitle = ({ shapes }) => shapes.some(({ text }) => text === 'Harbour Light');
    expect(pages.slice(0, 2).map(hasTitle)).toEqual([true, false]);
  });

  it('anchors every measure of every part', () => {
    const names = pages.flatMap(({ anchors }) =>
      anchors.map(({ partId, index }) => `${partId} ${index}`),
    );
    expect(new Set(names).size).toBe(2 * MEASURE_COUNT);
  });

  it('puts system gaps where no staff lies', () => {
    const [{ systemGaps, anchors }] = pages;
    const isOnStaff = (gapY) => anchors.some(({ y, height }) => y <= gapY && gapY <= y + height);
    expect(new Set(systemGaps.map(isOnStaff))).toEqual(new Set([false]));
  });

  it('engraves no later page for the first one', () => {
    const layout = createNotationLayout(song.notation);
    layout.getPage(0);
    expect([layout.getReadyPageCount(), layout.getPageCount()]).toEqual([1, null]);
  });

  it('returns null past the last page', () => {
    expect(createNotationLayout(createMelody(['1:C5'])).getPage(1)).toBeNull();
  });

  it('draws only the chosen part', () => {
    const noteheads = listPages(song.notation, { visiblePartIds: ['P1'] }).flatMap(
      (page) => page.noteheads,
    );
    expect(noteheads).toHaveLength(MEASURE_COUNT * 4);
  });

  it('draws larger notes at a larger text scale', () => {
    const getHeight = (textScale) =>
      listPages(createMelody(['1:C5']), { textScale })[0].noteheads[0].height;
    expect(getHeight(1.5)).toBeCloseTo(1.5 * getHeight(1), 1);
  });

  it('breaks a lead sheet after measuresPerSystem bars, not counting its pickup', () => {
    const notation = { ...createMelody(Array(9).fill('4:C5')), measuresPerSystem: 4 };
    notation.measures[0].duration /= 4;
    const [{ anchors }] = listPages(notation);
    expect(anchors.map(({ y }) => y === anchors[0].y).indexOf(false)).toBe(5);
  });

  it('lengthens the page for a system that is taller than it', () => {
    const staves = Array.from({ length: 40 }, () => createStaff(['1:C5']));
    expect(listPages(createTestNotation([createMeasure(staves)]))[0].height).toBeGreaterThan(1300);
  });

  describe('a part that rests for 7 bars', () => {
    const notation = createTestNotation(
      Array.from({ length: 7 }, () => createMeasure([createStaff([]), createStaff(['1:C5'])])),
    );
    const [page] = listPages(notation, { visiblePartIds: ['P1'] });

    it('gets a multi-bar rest when shown alone', () => {
      const digits = page.shapes.filter(({ character }) =>
        MULTI_REST_DIGIT_PATTERN.test(character),
      );
      expect(digits.map(({ character }) => character)).toContain('\uE087');
    });

    it('keeps an anchor for each of the bars', () => {
      expect(page.anchors.map(({ index }) => index)).toEqual([0, 1, 2, 3, 4, 5, 6]);
    });
  });
});
