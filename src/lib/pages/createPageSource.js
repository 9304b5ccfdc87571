import { layoutChart } from '../charts/layoutChart';
import { yieldToEventLoop } from '../eventLoop';
import { createPdfPage, hasPdfPages, listFilePageIndexes } from './pdfPages';

function createPdfSource(score) {
  const filePageIndexes = listFilePageIndexes(score);
  return {
    getPage: async (pageIndex) =>
      pageIndex < filePageIndexes.length ? createPdfPage(score, filePageIndexes[pageIndex]) : null,
    getPageCount: () => filePageIndexes.length,
  };
}

function createChartSource(score, viewOptions) {
  let pages = null;
  return {
    async getPage(pageIndex) {
      pages ??= layoutChart(score, viewOptions).pages;
      return pages[pageIndex] ?? null;
    },
    getPageCount: () => pages?.length ?? null,
  };
}

function createNotationSource(score, viewOptions) {
  let layout = null;
  return {
    async getPage(pageIndex, { isBackground = false } = {}) {
      // The engraver is large, so it loads on first use and not at start-up.
      const { createScoreNotationLayout } = await import('./createScoreNotationLayout');
      layout ??= createScoreNotationLayout(score, viewOptions);
      while (isBackground && layout.getReadyPageCount() <= pageIndex && layout.layoutNextSystem()) {
        await yieldToEventLoop();
      }
      return layout.getPage(pageIndex);
    },
    getPageCount: () => layout?.getPageCount() ?? null,
  };
}

/**
 * Returns the pages of any score, laid out on demand.
 *
 * `getPage(pageIndex, { isBackground })` resolves to the page, or to null past the end. With
 * `isBackground` it yields to the event loop after each system. `getPageCount()` is null until
 * the layout has reached the end.
 *
 * @example await createPageSource(score, { transposeSemitones: 2 }).getPage(0)
 */
export function createPageSource(score, viewOptions = {}) {
  if (hasPdfPages(score)) {
    return createPdfSource(score);
  }
  return score.type === 'chart'
    ? createChartSource(score, viewOptions)
    : createNotationSource(score, viewOptions);
}
