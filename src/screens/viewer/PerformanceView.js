import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { useSongPlayback } from '../../components/backingTrack/useSongPlayback';
import { HIDDEN_OPACITY } from '../../components/pages/PdfTileLayer';
import { useSettings } from '../../contexts/SettingsContext';
import { useStyles } from '../../contexts/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { usePdfScheduler } from '../../hooks/usePdfScheduler';
import { usePedal } from '../../hooks/usePedal';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { formatPageRange } from '../../lib/viewer/formatPageRange';
import { describeSong, getSongKey } from '../../lib/viewer/songs';
import { BottomBar } from './controls/BottomBar';
import { ViewerHeader } from './controls/ViewerHeader';
import { InsetTurnZones } from './InsetTurnZones';
import { MarkupControls } from './markup/MarkupControls';
import { useMarkup } from './markup/useMarkup';
import { TOOLBAR_CLEARANCE } from './markup/useScrollToInsertion';
import { PageArea } from './PageArea';
import { ViewerSheet } from './sheets/ViewerSheet';
import { getBackdropColor } from './Stage';
import { usePerformance } from './usePerformance';
import { useOpenedRecord, useResumeRecord } from './useProgressRecord';
import { INITIAL_OVERLAYS, useViewerActions } from './useViewerActions';
import { useViewerFrame } from './useViewerFrame';

function getPositionText({ song, position, songCount, pageRange, isRequest }) {
  if (isRequest) return 'Request';
  if (song.item) return `${position.songIndex + 1}/${songCount}`;
  return song.status === 'ready' ? `Page ${formatPageRange(pageRange, '/')}` : '';
}

/** Plays `entries`: the songs of `setlist`, or one score when that is null. */
export function PerformanceView({ setlist, entries, startIndex, startPageIndex }) {
  const styles = useStyles(createStyles);
  const { settings } = useSettings();
  const isFocused = useIsFocused();
  const [overlays, setOverlays] = useState(INITIAL_OVERLAYS);
  const hasNotices = useMemo(
    () => entries.some(({ item }) => describeSong({ item, score: item?.score })),
    [entries],
  );
  const frame = useViewerFrame({ isSet: setlist !== null, hasNotices });
  const { scheduler, isLeaving, runWhenSettled } = usePdfScheduler();
  const performance = usePerformance({
    setEntries: entries,
    startIndex,
    startPageIndex,
    viewport: frame.viewport,
    bottomInset: overlays.isAnnotating ? TOOLBAR_CLEARANCE : 0,
  });
  const { song, songs, positionInSet } = performance;
  const { isAnnotating, areControlsShown, sheetName, autoScrollSongKey } = overlays;
  const isAutoScrolling = autoScrollSongKey === song.key && settings.viewMode === 'scroll';
  if (autoScrollSongKey && !isAutoScrolling) setOverlays({ ...overlays, autoScrollSongKey: null });

  const markup = useMarkup({
    score: song.score ?? undefined,
    viewOptions: song.viewOptions,
    marks: song.marks,
    onMarksChange: performance.setMarks,
    isActive: isAnnotating,
  });
  const actions = useViewerActions({ performance, markup, overlays, setOverlays, runWhenSettled });

  usePedal(actions.turnPage, sheetName === null && !markup.isSheetOpen && !isLeaving);
  // On Android a page-turning swipe that starts at the edge of the screen is the back gesture.
  useBackButton(actions.confirmLeavingSet, setlist !== null && isFocused && !isLeaving);
  useBackButton(actions.stopAnnotating, isAnnotating);
  // The backing track is queried after the song is on screen.
  useSongPlayback(useValueAfterPaint(song.score), useValueAfterPaint(song.key));
  useOpenedRecord(song.score?.id);
  useResumeRecord(
    setlist && {
      setlistId: setlist.id,
      itemId: songs[positionInSet.songIndex].key,
      pageIndex: positionInSet.pageIndex,
    },
  );

  // A failing control or sheet closes. The page and the pedal go on.
  const boundaryProps = {
    fallback: null,
    resetKeys: [song.key, areControlsShown, isAnnotating, sheetName],
    onError: actions.reportControlFailure,
  };

  return (
    <View
      collapsable={false}
      testID="viewer"
      onLayout={frame.onLayout}
      style={[styles.screen, isLeaving && styles.leaving]}
    >
      <ViewerHeader
        title={song.title}
        notice={describeSong(song)}
        musicKey={getSongKey(song)}
        tempoBpm={song.score?.tempoBpm}
        timeSig={song.score?.timeSig}
        setName={song.setName}
        positionText={getPositionText(performance)}
        isWide={frame.isWide}
        areControlsShown={areControlsShown}
        actions={actions}
      />
      <View
        collapsable={false}
        testID="viewer-body"
        style={[styles.body, { backgroundColor: getBackdropColor(song, settings.isNightMode) }]}
      >
        {!isAnnotating && <InsetTurnZones onTurn={actions.turnPage} />}
        <PageArea
          performance={performance}
          scheduler={scheduler}
          markup={markup}
          isAutoScrolling={isAutoScrolling}
          actions={actions}
          style={frame.margins}
        />
        <ErrorBoundary {...boundaryProps}>
          {!isAnnotating && (
            <BottomBar
              performance={performance}
              frame={frame}
              areControlsShown={areControlsShown}
              isAutoScrolling={isAutoScrolling}
              actions={actions}
            />
          )}
          <MarkupControls
            markup={markup}
            onPreviousPage={() => actions.turnPage(-1)}
            onNextPage={() => actions.turnPage(1)}
            onDone={actions.stopAnnotating}
          />
        </ErrorBoundary>
      </View>
      <ErrorBoundary {...boundaryProps}>
        <ViewerSheet
          name={sheetName}
          setlistName={setlist?.name}
          performance={performance}
          actions={actions}
        />
      </ErrorBoundary>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    leaving: { opacity: HIDDEN_OPACITY, pointerEvents: 'none' },
    body: { flex: 1 },
  });
