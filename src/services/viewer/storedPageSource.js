import { createPageSource } from '../../lib/pages/createPageSource';
import { getNotation } from '../../storage/scores';

/** Returns the page source of a score that lacks its notation. The first `getPage` reads that. */
export function createStoredPageSource(database, score, viewOptions) {
  if (!score.parts) return createPageSource(score, viewOptions);
  let notationPromise = null;
  let source = null;

  return {
    getPageCount: () => source?.getPageCount() ?? null,
    async getPage(pageIndex, options) {
      notationPromise ??= getNotation(database, score.id);
      const notation = await notationPromise;
      source ??= createPageSource({ ...score, notation }, viewOptions);
      return source.getPage(pageIndex, options);
    },
  };
}
