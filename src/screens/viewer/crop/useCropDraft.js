import { useEffect, useMemo, useState } from 'react';

import { findContentBox } from '../../../lib/pages/findContentBox';
import { createPdfPage, listFilePageIndexes } from '../../../lib/pages/pdfPages';
import { fitCropBox, WHOLE_PAGE_BOX } from '../../../lib/viewer/cropBoxes';

/**
 * The unsaved crop boxes of a PDF score, and the page that is being adjusted. Finding the margins
 * needs a page's pixels, so it shows each page in turn in the preview that `previewRef` holds.
 */
export function useCropDraft({ score, startPageIndex, previewRef }) {
  const filePageIndexes = listFilePageIndexes({ ...score, pageOrder: null });
  const [filePageIndex, setFilePageIndex] = useState(listFilePageIndexes(score)[startPageIndex]);
  const [cropBoxes, setCropBoxes] = useState(score.cropBoxes ?? {});
  const [search, setSearch] = useState(null);
  const [failedCount, setFailedCount] = useState(0);
  const [copiedBox, setCopiedBox] = useState(null);
  const page = useMemo(() => createPdfPage(score, filePageIndex), [score, filePageIndex]);

  function setBoxes(indexes, box) {
    const newBoxes = Object.fromEntries(indexes.map((index) => [index, box]));
    setCropBoxes((current) => ({ ...current, ...newBoxes }));
  }

  function startSearch(firstIndex, lastIndex) {
    setFailedCount(0);
    setFilePageIndex(firstIndex);
    setSearch({ firstIndex, lastIndex });
  }

  useEffect(() => {
    if (!search) return undefined;
    let isCurrent = true;
    previewRef.current.capturePixels(page).then((image) => {
      if (!isCurrent) return;
      if (image) setBoxes([page.filePageIndex], fitCropBox(findContentBox(image)));
      else setFailedCount((count) => count + 1);
      if (page.filePageIndex < search.lastIndex) setFilePageIndex(page.filePageIndex + 1);
      else setSearch(null);
    });
    return () => {
      isCurrent = false;
    };
  }, [page, previewRef, search]);

  const box = cropBoxes[filePageIndex] ?? WHOLE_PAGE_BOX;

  function copyBoxToAllPages() {
    setBoxes(filePageIndexes, box);
    setCopiedBox(box);
    setFailedCount(0);
  }

  return {
    page,
    box,
    cropBoxes,
    searchFraction:
      search &&
      (filePageIndex - search.firstIndex + 0.5) / (search.lastIndex - search.firstIndex + 1),
    failedCount,
    isBoxCopied:
      copiedBox !== null && filePageIndexes.every((index) => cropBoxes[index] === copiedBox),
    pageNumber: filePageIndex - score.firstPageIndex + 1,
    stepPage: (step) => setFilePageIndex(filePageIndex + step),
    setBox: (newBox) => setBoxes([filePageIndex], newBox),
    copyBoxToAllPages,
    findPageMargins: () => startSearch(filePageIndex, filePageIndex),
    findAllMargins: () => startSearch(filePageIndexes[0], filePageIndexes.at(-1)),
    cancelSearch: () => setSearch(null),
  };
}
