const MAX_PAGE_ORDER_LENGTH = 2000;
const RANGE_PATTERN = /^(\d+)(?:-(\d+))?$/;

function isPrintedOrder(pageOrder, pageCount) {
  return pageOrder.length === pageCount && pageOrder.every((value, index) => value === index);
}

/**
 * Reads page numbers and ranges. Returns `{ pageOrder }` with zero-based indexes, null for the
 * printed order, or `{ errorMessage }` with the text for the user.
 *
 * @example parsePageOrder('1-3, 2, 4', 4) // { pageOrder: [0, 1, 2, 1, 3] }
 */
export function parsePageOrder(text, pageCount) {
  const tokens = text.replace(/\s*[-–—]\s*/g, '-').match(/[^\s,;.]+/g) ?? [];
  const pageOrder = [];
  for (const token of tokens) {
    const match = RANGE_PATTERN.exec(token);
    if (!match) {
      return { errorMessage: `“${token}” is not a page. Type numbers, like 1, 2, 3, 2, 4.` };
    }
    const firstNumber = Number(match[1]);
    const lastNumber = Number(match[2] ?? match[1]);
    const missingNumber = [firstNumber, lastNumber].find((value) => value < 1 || value > pageCount);
    if (missingNumber !== undefined) {
      return { errorMessage: `There is no page ${missingNumber}. The last page is ${pageCount}.` };
    }
    if (lastNumber < firstNumber) {
      return { errorMessage: `Put the lower page first in “${token}”.` };
    }
    for (let pageNumber = firstNumber; pageNumber <= lastNumber; pageNumber += 1) {
      pageOrder.push(pageNumber - 1);
    }
    if (pageOrder.length > MAX_PAGE_ORDER_LENGTH) {
      return { errorMessage: `The order can have up to ${MAX_PAGE_ORDER_LENGTH} pages.` };
    }
  }
  const isDefault = pageOrder.length === 0 || isPrintedOrder(pageOrder, pageCount);
  return { pageOrder: isDefault ? null : pageOrder };
}

/**
 * Writes a page order as `parsePageOrder` reads it. A run of four or more pages becomes a range.
 *
 * @example formatPageOrder([0, 1, 2, 3, 1, 4]) // '1-4, 2, 5'
 */
export function formatPageOrder(pageOrder) {
  const runs = [];
  for (const pageNumber of pageOrder.map((pageIndex) => pageIndex + 1)) {
    if (runs.at(-1)?.at(-1) === pageNumber - 1) {
      runs.at(-1).push(pageNumber);
    } else {
      runs.push([pageNumber]);
    }
  }
  return runs.flatMap((run) => (run.length >= 4 ? `${run[0]}-${run.at(-1)}` : run)).join(', ');
}
