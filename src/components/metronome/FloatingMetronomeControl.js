import { useNavigation, useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ROUTES } from '../../constants/routes';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { usePlayback } from '../../contexts/PlaybackContext';
import { useStyles } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PressableArea } from '../PressableArea';
import { ThemedText } from '../ThemedText';
import { BeatDots } from './BeatDots';
import { useMetronomeValue } from './useMetronomeOptions';

// These screens show the metronome themselves.
const ROUTES_WITH_METRONOME = [ROUTES.tools, ROUTES.viewer];

function getFocusedRouteName(state) {
  const route = state.routes[state.index];
  return route.state?.index === undefined ? route.name : getFocusedRouteName(route.state);
}

/** Shows a running click above the tab bar. It opens the metronome or stops it. */
export function FloatingMetronomeControl() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const routeName = useNavigationState(getFocusedRouteName);
  const { metronome } = usePlayback();
  const isRunning = useMetronomeValue('isRunning');
  const tempoBpm = useMetronomeValue('tempoBpm');
  const beatCount = useMetronomeValue('beatsPerMeasure');

  if (!isRunning || ROUTES_WITH_METRONOME.includes(routeName)) return null;

  const bottom = insets.bottom + SIZE.tabBarHeight + SPACE.md;
  return (
    <View style={[styles.pill, { bottom, left: insets.left + SPACE.md }]}>
      <PressableArea
        aria-label={`Open metronome, ${tempoBpm} BPM`}
        onPress={() => navigation.navigate(ROUTES.tabs, { screen: ROUTES.tools }, { pop: true })}
        style={styles.summary}
      >
        <Icon name="metronome" color="onAccentColor" />
        <View style={styles.readout}>
          <ThemedText variant="label" color="onAccentColor" isTabular>
            {tempoBpm} BPM
          </ThemedText>
          <BeatDots beatCount={beatCount} size={7} color="onAccentColor" />
        </View>
      </PressableArea>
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
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.md },
    readout: { alignItems: 'center', gap: 3 },
  });
