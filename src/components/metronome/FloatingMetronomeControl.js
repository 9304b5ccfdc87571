import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ROUTES } from '../../constants/routes';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { usePlayback } from '../../contexts/PlaybackContext';
import { useStyles } from '../../contexts/ThemeContext';
import { IconButton } from '../controls/IconButton';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';
import { BeatDots } from './BeatDots';
import { useMetronomeValue } from './useMetronomeOptions';

// These screens show the metronome themselves.
const ROUTES_WITH_METRONOME = [
  ROUTES.tools,
  ROUTES.viewer,
  ROUTES.chartEditor,
  ROUTES.manuscriptEditor,
];
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

function getFocusedRouteName(state) {
  const route = state.routes[state.index];
  return route.state?.index === undefined ? route.name : getFocusedRouteName(route.state);
}

/**
 * Shows a running click over the root stack, whose `state` and `navigation` it takes. It stops the
 * click, and over the tabs it also opens the metronome.
 */
export function FloatingMetronomeControl({ state, navigation }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const routeName = getFocusedRouteName(state);
  const { metronome } = usePlayback();
  const isRunning = useMetronomeValue('isRunning');
  const tempoBpm = useMetronomeValue('tempoBpm');
  const beatCount = useMetronomeValue('beatsPerMeasure');

  if (!isRunning || ROUTES_WITH_METRONOME.includes(routeName)) return null;

  // The capture screen has its tools along the bottom edge.
  const position =
    routeName === ROUTES.capture
      ? { top: '40%', right: insets.right + SPACE.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSET, left: insets.left + SPACE.md };
  const summary = (
    <View style={styles.summary}>
      <Icon name="metronome" color="onAccentColor" />
      <View style={styles.readout}>
        <ThemedText variant="label" color="onAccentColor" isTabular>
          {tempoBpm} BPM
        </ThemedText>
        <BeatDots beatCount={beatCount} size={7} color="onAccentColor" />
      </View>
    </View>
  );
  // From any other screen, opening the Tools tab would close an import or a set in progress.
  const isOverTabs = state.routes[state.index].name === ROUTES.tabs;

  return (
    <View style={[styles.pill, position]}>
      {isOverTabs ? (
        <PressableArea
          aria-label={`Open metronome, ${tempoBpm} BPM`}
          onPress={() => navigation.navigate(ROUTES.tabs, { screen: ROUTES.tools })}
        >
          {summary}
        </PressableArea>
      ) : (
        summary
      )}
      <IconButton
        icon="stop"
        label="Stop metronome"
        color="onAccentColor"
        iconSize={20}
        size={SIZE.stageControl}
        onPress={metronome.stop}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    pill: {
      position: 'absolute',
      flexDirection: 'row',
      backgroundColor: colors.accentBackground,
      borderRadius: RADIUS.round,
      boxShadow: `0 6px 18px ${colors.backdropColor}`,
    },
    summary: {
      minHeight: SIZE.stageControl,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingLeft: SPACE.md,
    },
    readout: { alignItems: 'center', gap: 3 },
  });
