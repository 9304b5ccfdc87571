import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { PressableArea } from '../../../components/controls/PressableArea';
import { Icon } from '../../../components/theme/Icon';
import { ThemedText } from '../../../components/theme/ThemedText';
import { FONTS, RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { useIsNarrowWindow } from '../useViewerFrame';

function TileLabel({ label }) {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowWindow();
  return (
    <ThemedText
      variant="caption"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={isNarrow && styles.narrowLabel}
      maxFontSizeMultiplier={1.3}
    >
      {label}
    </ThemedText>
  );
}

// On Android a pedal's arrow keys would move the focus to a focusable control, away from the key
// listener. So no control that shows during a performance is focusable.
export function ControlTile({ icon, label, isActive = false, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return (
    <PressableArea
      aria-label={label}
      focusable={false}
      style={[styles.tile, styles.face, isActive && styles.activeTile]}
      {...pressableProps}
    >
      <Icon name={icon} color="accentColor" />
      <TileLabel label={label} />
    </PressableArea>
  );
}

/** A tile with a value between two buttons. `onStep` gets -1 or 1, and `onPress` the middle. */
export function StepperTile({ label, valueText, stepLabels, onStep, onPress }) {
  const styles = useStyles(createStyles);
  const renderStep = (step, icon, stepLabel) => (
    <IconButton
      icon={icon}
      label={stepLabel}
      iconSize={20}
      focusable={false}
      onPress={() => onStep(step)}
      style={styles.step}
    />
  );
  return (
    <View style={[styles.tile, styles.stepper]}>
      {renderStep(-1, 'remove', stepLabels[0])}
      <PressableArea
        aria-label={`${label}: ${valueText}`}
        focusable={false}
        onPress={onPress}
        style={styles.face}
      >
        <ThemedText maxFontSizeMultiplier={1.2} style={styles.value}>
          {valueText}
        </ThemedText>
        <TileLabel label={label} />
      </PressableArea>
      {renderStep(1, 'add', stepLabels[1])}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      height: SIZE.stageControl,
      backgroundColor: colors.raisedBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
    },
    activeTile: { backgroundColor: colors.accentTint, borderColor: colors.accentColor },
    face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
    // The basis makes it as wide as two tiles and the gap between them.
    stepper: { flexGrow: 2, flexBasis: SPACE.sm + 4 * SIZE.hairline, flexDirection: 'row' },
    narrowLabel: { fontSize: 10.5 },
    step: { height: '100%' },
    value: { fontFamily: FONTS.chord, fontSize: 21, lineHeight: 23 },
  });
