import { layoutChart } from '../charts/layoutChart';
import { createScoreNotationLayout } from './createScoreNotationLayout';
import { createPdfPage, hasPdfPages, listFilePageIndexes } from './pdfPages';

function layoutNotation(score, viewOptions) {
  const layout = createScoreNotationLayout(score, viewOptions);
  const pages = [];
  for (let page = layout.getPage(0); page; page = layout.getPage(pages.length)) {
    pages.push(page);
  }
  return { pages, measureCount: layout.measureCount, unknownTokens: [] };
}

/**
 * Lays out every page of a score at once. It imports the engraver statically, so it is for scripts
 * and tests; the app reads `createPageSource`.
 *
 * @example layoutScore({ type: 'chart', title: 'Blues', source: '| C | F |' }).measureCount // 2
 */
export function layoutScore(score, viewOptions = {}) {
  if (hasPdfPages(score)) {
    const pages = listFilePageIndexes(score).map((index) => createPdfPage(score, index));
    return { pages, measureCount: 0, unknownTokens: [] };
  }
  return score.type === 'chart'
    ? layoutChart(score, viewOptions)
    : layoutNotation(score, viewOptions);
}
