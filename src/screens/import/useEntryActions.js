import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { ROUTES } from '../../constants/routes';
import { getTitleFromFileName } from '../../lib/text/fileNames';
import { findBookWithIndex } from './findBookWithIndex';

function isOnlyScore(result, scoreId) {
  return result?.addedScores?.length === 1 && result.addedScores[0].id === scoreId;
}

/**
 * Returns the stable functions behind the buttons of the result cards. `openSheet({ name, entry })`
 * shows one of the screen's sheets.
 */
export function useEntryActions(queue, openSheet) {
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  return useMemo(() => {
    // The screen reports back to the cards of `entries` through `useImportStep`.
    function openStep(routeName, entries, params) {
      const hasOtherFiles = queue.getEntries().length > entries.length;
      const importStep = { routeKey, entryIds: entries.map(({ id }) => id), hasOtherFiles };
      navigation.navigate(routeName, { ...params, importStep });
    }

    /** Opens a book with the index that was imported beside it. Returns whether there is one. */
    function openBookWithIndex(entries) {
      const pair = findBookWithIndex(entries);
      if (pair) actions.applyIndex(pair.indexEntry, pair.book.id);
      return pair !== null;
    }

    const actions = {
      openScore: (scoreId) => navigation.navigate(ROUTES.viewer, { scoreId }),
      retry: ({ id }) => queue.rerunEntry(id),
      addChart: ({ id }) => queue.rerunEntry(id, { isChartConfirmed: true }),
      switchTextKind: ({ id }, textKind) => queue.rerunEntry(id, { textKind }),
      readAsSetlist: ({ id }) => queue.rerunEntry(id, { textKind: 'setlist' }),
      addCopies: ({ id, result }) =>
        queue.rerunEntry(id, { copiedIndexes: result.duplicates.map(({ index }) => index) }),
      chooseAudioScore: (entry) => openSheet({ name: 'audioScore', entry }),
      chooseBook(entry) {
        if (!openBookWithIndex(queue.getEntries())) openSheet({ name: 'book', entry });
      },
      applyIndex(entry, scoreId) {
        const bookEntries = queue.getEntries().filter(({ result }) => isOnlyScore(result, scoreId));
        const { bookIndex } = entry.result;
        openStep(ROUTES.splitBook, [entry, ...bookEntries], { scoreId, bookIndex });
      },
      openArchive: (entry) =>
        openStep(ROUTES.archiveImport, [entry], { pickedFile: entry.pickedFile }),
      splitBook(entry) {
        if (openBookWithIndex(queue.getEntries())) return;
        openStep(ROUTES.splitBook, [entry], { scoreId: entry.result.addedScores[0].id });
      },
      matchSetlists: (entry) =>
        openStep(ROUTES.setlistMatch, [entry], { setlistDrafts: entry.result.setlistDrafts }),
      finishStep: ({ entryIds, summary }) =>
        entryIds.forEach((entryId) => queue.updateEntry(entryId, { stepSummary: summary })),
      openSetlist: ({ result }) =>
        navigation.popTo(ROUTES.tabs, {
          screen: ROUTES.setlists,
          params: { setlistId: result.setlists[0].id },
        }),
    };

    // When a batch has an evident next step, it opens without a tap.
    function openNextStep(batch) {
      if (!navigation.isFocused() || batch.some(({ status }) => status !== 'done')) return;
      const [entry] = batch;
      const { kind, isSwitchable, setlistDrafts, warnings } = entry.result;
      if (batch.every(({ result }) => result.kind === 'image')) {
        navigation.navigate(ROUTES.capture, { title: getTitleFromFileName(entry.pickedFile.name) });
      } else if (batch.length > 1) {
        openBookWithIndex(batch);
      } else if (!isSwitchable && !warnings?.length) {
        if (kind === 'audio') actions.chooseAudioScore(entry);
        if (kind === 'archive') actions.openArchive(entry);
        if (setlistDrafts?.length > 0) actions.matchSetlists(entry);
      }
    }

    async function importFiles(pickedFiles) {
      if (pickedFiles.length > 0) openNextStep(await queue.addFiles(pickedFiles));
    }

    return { ...actions, importFiles };
  }, [navigation, openSheet, queue, routeKey]);
}
