import { useMemo, useState } from 'react';

import { planBookSongs } from '../../lib/import/bookIndex/planBookSongs';
import { createId } from '../../storage/createId';

function createIndexSongs(bookIndex) {
  return (bookIndex?.entries ?? []).map((entry) => ({
    ...entry,
    id: createId(),
    isFromIndex: true,
  }));
}

/** Holds the unsaved songs of a split and the page in view. `songs` come from `planBookSongs`. */
export function useBookSongs({ book, existingScores, initialIndex }) {
  const [rawSongs, setRawSongs] = useState(() => createIndexSongs(initialIndex));
  const [skippedTitles, setSkippedTitles] = useState(initialIndex?.skippedTitles ?? []);
  const [pageOffset, setPageOffset] = useState(0);
  // The preview follows a selected song, so that changing the offset shows its effect.
  const [view, setView] = useState(() => ({ songId: rawSongs[0]?.id, pageNumber: 1 }));

  const songs = useMemo(
    () => planBookSongs(rawSongs, { book, pageOffset, existingScores }),
    [book, existingScores, pageOffset, rawSongs],
  );
  const selectedSong = songs.find(({ id }) => id === view.songId);
  const pageNumber = Math.min(
    Math.max(selectedSong?.startPage ?? view.pageNumber, 1),
    book.pageCount,
  );
  const listOtherSongs = (songId) => rawSongs.filter(({ id }) => id !== songId);

  /** Replaces the songs of any earlier index, and keeps those added or edited by hand. */
  function applyIndex(bookIndex) {
    const indexSongs = createIndexSongs(bookIndex);
    setRawSongs((current) => [...current.filter(({ isFromIndex }) => !isFromIndex), ...indexSongs]);
    setSkippedTitles(bookIndex.skippedTitles);
    setView({ songId: indexSongs[0].id, pageNumber });
  }

  function saveSong({ id, title, composer, key, startPage, endPage }) {
    const song = {
      id: id ?? createId(),
      title,
      composer,
      key,
      firstPage: startPage,
      lastPage: endPage,
    };
    setRawSongs([...listOtherSongs(id), song]);
    // After a new song, the next one usually starts on the following page.
    setView(id ? { songId: id, pageNumber } : { pageNumber: endPage + 1 });
  }

  function removeSong(songId) {
    setRawSongs(listOtherSongs(songId));
    setView({ pageNumber });
  }

  return {
    songs,
    validSongs: songs.filter(({ problem }) => !problem),
    hasIndex: songs.some(({ isFromIndex }) => isFromIndex),
    skippedTitles,
    selectedSong,
    pageNumber,
    pageOffset,
    setPageOffset,
    applyIndex,
    saveSong,
    removeSong,
    selectSong: (songId) => setView({ songId, pageNumber }),
    showPage: (nextPageNumber) => setView({ pageNumber: nextPageNumber }),
  };
}
