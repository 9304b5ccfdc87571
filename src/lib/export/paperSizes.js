import { PAGE_WIDTH } from '../../constants/pageColors';

/** The portrait size of each paper, in points. */
export const PAPER_SIZES = {
  a4: { label: 'A4', width: 595.28, height: 841.89 },
  letter: { label: 'Letter', width: 612, height: 792 },
};

// The regions that use Letter, as ISO 3166 codes.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/**
 * Returns the usual paper size in the region of a BCP 47 `locale`.
 *
 * @example getRegionalPaperSize('fr-CA') // 'letter'
 */
export function getRegionalPaperSize(locale) {
  return locale.split('-').some((subtag) => LETTER_REGIONS.includes(subtag)) ? 'letter' : 'a4';
}

/**
 * Returns the height in page units of a page that fills the paper.
 *
 * @example getPaperHeight('letter') // 1294
 */
export function getPaperHeight(paperSize) {
  const { width, height } = PAPER_SIZES[paperSize];
  return Math.floor((PAGE_WIDTH * height) / width);
}
