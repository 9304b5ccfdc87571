import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { ROUTES } from '../../constants/routes';
import { getTitleFromFileName } from '../../lib/text/fileNames';

/**
 * Returns the stable functions behind the buttons of the result cards. `openSheet({ name, entry })`
 * shows one of the screen's sheets.
 */
export function useEntryActions(queue, openSheet) {
  const navigation = useNavigation();

  return useMemo(() => {
    const actions = {
      openScore: (scoreId) => navigation.navigate(ROUTES.viewer, { scoreId }),
      retry: ({ id }) => queue.rerunEntry(id),
      addChart: ({ id }) => queue.rerunEntry(id, { isChartConfirmed: true }),
      switchTextKind: ({ id }, textKind) => queue.rerunEntry(id, { textKind }),
      readAsSetlist: ({ id }) => queue.rerunEntry(id, { textKind: 'setlist' }),
      addCopies: ({ id, result }) =>
        queue.rerunEntry(id, { copiedIndexes: result.duplicates.map(({ index }) => index) }),
      chooseAudioScore: (entry) => openSheet({ name: 'audioScore', entry }),
      chooseBook: (entry) => openSheet({ name: 'book', entry }),
      openArchive: ({ pickedFile }) => navigation.navigate(ROUTES.archiveImport, { pickedFile }),
      splitBook: ({ result }) =>
        navigation.navigate(ROUTES.splitBook, { scoreId: result.addedScores[0].id }),
      matchSetlists: ({ result }) =>
        navigation.navigate(ROUTES.setlistMatch, { setlistDrafts: result.setlistDrafts }),
      openSetlist: ({ result }) =>
        navigation.popTo(ROUTES.tabs, {
          screen: ROUTES.setlists,
          params: { setlistId: result.setlists[0].id },
        }),
    };

    // When a batch has only one possible next step, it opens without a tap.
    function openNextStep(batch) {
      if (!navigation.isFocused() || batch.some(({ status }) => status !== 'done')) return;
      const [entry] = batch;
      const { kind, isSwitchable, setlistDrafts, warnings } = entry.result;
      if (batch.every(({ result }) => result.kind === 'image')) {
        navigation.navigate(ROUTES.capture, { title: getTitleFromFileName(entry.pickedFile.name) });
      } else if (batch.length === 1 && !isSwitchable && !warnings?.length) {
        if (kind === 'audio') actions.chooseAudioScore(entry);
        if (kind === 'archive') actions.openArchive(entry);
        if (setlistDrafts?.length > 0) actions.matchSetlists(entry);
      }
    }

    async function importFiles(pickedFiles) {
      if (pickedFiles.length > 0) openNextStep(await queue.addFiles(pickedFiles));
    }

    return { ...actions, importFiles };
  }, [navigation, openSheet, queue]);
}
