import { useNavigation } from '@react-navigation/native';

import { EDITOR_ROUTES, ROUTES } from '../../constants/routes';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { useStableCallbacks } from '../../hooks/useStableCallback';
import { updateSetlistItem } from '../../services/setlists';

/**
 * What lies over the page. `autoScrollSongKey` names the song that scrolls by itself, so that a
 * song change stops it.
 */
export const INITIAL_OVERLAYS = {
  areControlsShown: false,
  isAnnotating: false,
  sheetName: null,
  autoScrollSongKey: null,
};

/**
 * Returns what the viewer's controls do, as one constant object, so that memoised controls stay
 * memoised. `setOverlays` sets the state of `INITIAL_OVERLAYS`.
 */
export function useViewerActions({ performance, markup, overlays, setOverlays, runWhenSettled }) {
  const navigation = useNavigation();
  const database = useDatabase();
  const { runAction, showMessage, requestConfirmation } = useFeedback();
  const { song, moves, forgetChanges } = performance;

  const updateOverlays = (changes) => setOverlays((current) => ({ ...current, ...changes }));
  const createOpener = (sheetName) => () => updateOverlays({ sheetName, autoScrollSongKey: null });
  const startAnnotating = () => setOverlays({ ...INITIAL_OVERLAYS, isAnnotating: true });
  const toggleControls = () => updateOverlays({ areControlsShown: !overlays.areControlsShown });

  const hideControlsBefore = (move) => (target) => {
    if (overlays.areControlsShown) updateOverlays({ areControlsShown: false });
    move(target);
  };

  // A pushed screen detaches the PDF views.
  function openEditor(routeName, params) {
    setOverlays(INITIAL_OVERLAYS);
    runWhenSettled(() => {
      forgetChanges();
      navigation.navigate(routeName, params);
    });
  }

  return useStableCallbacks({
    goBack: () => navigation.goBack(),
    async confirmLeavingSet() {
      const isConfirmed = await requestConfirmation({
        title: 'Leave the set?',
        confirmLabel: 'Leave',
        cancelLabel: 'Keep playing',
      });
      if (isConfirmed) navigation.goBack();
    },
    toggleControls,
    turnPage: hideControlsBefore(moves.turnPage),
    goToSong: hideControlsBefore(moves.goToSong),
    goToNextSong: hideControlsBefore(moves.goToNextSong),
    goToPreviousSong: hideControlsBefore(moves.goToPreviousSong),

    startAnnotating,
    stopAnnotating: () => setOverlays(INITIAL_OVERLAYS),
    startInsertion(kind) {
      startAnnotating();
      markup.startInsertion(kind);
    },

    toggleAutoScroll() {
      const isStarting = overlays.autoScrollSongKey !== song.key;
      updateOverlays({
        autoScrollSongKey: isStarting ? song.key : null,
        areControlsShown: !isStarting,
      });
    },
    stopAutoScroll: () => updateOverlays({ autoScrollSongKey: null }),

    playRequest(score) {
      setOverlays(INITIAL_OVERLAYS);
      moves.requestScore(score);
    },
    linkScore: ({ id }) =>
      runAction(() => updateSetlistItem(database, song.item.id, { scoreId: id })),
    editScore: () => openEditor(EDITOR_ROUTES[song.score.type], { scoreId: song.scoreId }),
    createChart: () =>
      openEditor(ROUTES.chartEditor, { title: song.title, setlistItemId: song.item.id }),

    reportControlFailure() {
      setOverlays(INITIAL_OVERLAYS);
      showMessage({ text: 'That could not be shown. The music is not affected.', isError: true });
    },

    closeSheet: () => updateOverlays({ sheetName: null }),
    openAddToSetlist: createOpener('addToSetlist'),
    openBackingTrack: createOpener('backingTrack'),
    // The controls would cover the result of the crop.
    openCrop: () => setOverlays({ ...INITIAL_OVERLAYS, sheetName: 'crop' }),
    openDetails: createOpener('details'),
    openDisplay: createOpener('display'),
    openInsert: createOpener('insert'),
    openKey: createOpener('key'),
    openLink: createOpener('link'),
    openMenu: createOpener('menu'),
    openMetronome: createOpener('metronome'),
    openPageOrder: createOpener('pageOrder'),
    openPosition: song.item ? createOpener('songList') : toggleControls,
    openRequest: createOpener('request'),
    openShare: createOpener('share'),
    openSongList: createOpener('songList'),
    openTuner: createOpener('tuner'),
  });
}
