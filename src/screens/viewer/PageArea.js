import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../contexts/SettingsContext';
import { getTapDirection } from '../../lib/viewer/turnInput';
import { MarkupOverlay } from './markup/MarkupOverlay';
import { useScrollToInsertion } from './markup/useScrollToInsertion';
import { ScrollFollower } from './ScrollFollower';
import { SongMessage } from './SongMessage';
import { Stage } from './Stage';
import { useStageGestures } from './useStageGestures';

/** The music and the touches on it: turn zones, swipes, zoom, and the markup of each shown page. */
export function PageArea({ performance, scheduler, markup, isAutoScrolling, actions, style }) {
  const { settings } = useSettings();
  const { song, scene, plan, transform, moves } = performance;

  useScrollToInsertion(performance, markup.selectedInsertion);

  function handleTap(xFraction) {
    const direction = getTapDirection(xFraction, settings.turnZones);
    if (direction === 0) actions.toggleControls();
    else actions.turnPage(direction);
  }

  const { gesture, zoomGestures } = useStageGestures({
    values: transform.values,
    isAnnotating: markup.isActive,
    onTap: handleTap,
    onSwipe: actions.turnPage,
    onZoomEnd: transform.settleZoom,
  });

  function renderMarkup({ composedPage, top, bottom, scale }, capturePixels) {
    return (
      <ErrorBoundary fallback={null} onError={actions.reportControlFailure}>
        <MarkupOverlay
          markup={markup}
          composedPage={composedPage}
          top={top}
          height={bottom - top}
          scale={scale}
          zoomScale={transform.settledZoom}
          simultaneousGestures={zoomGestures}
          capturePixels={capturePixels}
        />
      </ErrorBoundary>
    );
  }

  return (
    <View collapsable={false} style={[styles.area, style]}>
      <Stage
        performance={performance}
        scheduler={scheduler}
        gesture={gesture}
        onTurn={actions.turnPage}
        isNightMode={settings.isNightMode}
        renderOverlay={markup.isActive ? renderMarkup : undefined}
      />
      <SongMessage song={song} onLinkScore={actions.openLink} onCreateChart={actions.createChart} />
      {scene.mode === 'scroll' && song.status === 'ready' && (
        <ScrollFollower
          values={transform.values}
          slices={plan.slices}
          autoScrollSpeed={isAutoScrolling ? settings.autoScrollSpeed : 0}
          onScrollToPage={moves.followScroll}
          onAutoScrollEnd={actions.stopAutoScroll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});
