import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { MetronomeButtons } from '../../components/metronome/MetronomeButtons';
import { MetronomeOptions } from '../../components/metronome/MetronomeOptions';
import { TempoCard } from '../../components/metronome/TempoCard';
import { SettingsButton } from '../../components/settings/SettingsButton';
import { TunerButtons } from '../../components/tuner/TunerButtons';
import { TunerCard } from '../../components/tuner/TunerCard';
import { TunerOptions } from '../../components/tuner/TunerOptions';
import { useTunerSession } from '../../components/tuner/useTunerSession';
import { SPACE } from '../../constants/theme';
import { usePlayback } from '../../contexts/PlaybackContext';
import { getToolsLayout } from './getToolsLayout';
import { ToolPane } from './ToolPane';

const TOOL_OPTIONS = [
  { value: 'tuner', label: 'Tuner', icon: 'tuning-fork' },
  { value: 'metronome', label: 'Metronome', icon: 'metronome' },
];
const TEXT_ONLY_TOOL_OPTIONS = TOOL_OPTIONS.map(({ value, label }) => ({ value, label }));

/** The tuner and the metronome: side by side on a tablet in landscape, else one at a time. */
export function ToolsScreen() {
  const isFocused = useIsFocused();
  const { metronome, tuner } = usePlayback();
  const { showsBothTools, isShort, isCompact, hasSelectorIcons, scale } =
    getToolsLayout(useWindowDimensions());
  const [selectedTool, setSelectedTool] = useState('tuner');
  const showsTuner = showsBothTools || selectedTool === 'tuner';
  const showsMetronome = showsBothTools || selectedTool === 'metronome';

  useTunerSession({ isActive: isFocused && showsTuner, isRequested: false });

  // The floating control is hidden here, so a running click must be in view.
  useFocusEffect(
    useCallback(() => {
      if (metronome.store.getState().isRunning) setSelectedTool('metronome');
    }, [metronome]),
  );

  function selectTool(tool) {
    setSelectedTool(tool);
    if (tool === 'tuner') tuner.startListening({ canPrompt: true });
  }

  const toolSelector = !showsBothTools && (
    <SegmentedControl
      label="Tool"
      options={hasSelectorIcons ? TOOL_OPTIONS : TEXT_ONLY_TOOL_OPTIONS}
      value={selectedTool}
      onChange={selectTool}
    />
  );

  return (
    <ScreenLayout edges={['top']}>
      <ScreenHeader title="Tools">
        {isShort && toolSelector}
        <SettingsButton />
      </ScreenHeader>
      <View style={styles.content}>
        {!isShort && toolSelector}
        <View style={styles.panes}>
          {showsTuner && (
            <ToolPane
              title={showsBothTools && 'Tuner'}
              isSplit={isShort}
              card={<TunerCard scale={scale} isShort={isShort} isCompact={isCompact} />}
              options={<TunerOptions />}
              buttons={<TunerButtons />}
            />
          )}
          {showsMetronome && (
            <ToolPane
              title={showsBothTools && 'Metronome'}
              isSplit={isShort}
              card={<TempoCard scale={scale} />}
              options={<MetronomeOptions />}
              buttons={<MetronomeButtons />}
            />
          )}
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm + SPACE.xs,
  },
  panes: { flex: 1, flexDirection: 'row', gap: SPACE.lg },
});
