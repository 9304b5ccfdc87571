import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../../constants/theme';
import { ThemedText } from '../theme/ThemedText';
import { IconButton } from './IconButton';

const VALUE_FONT_SIZE = 84;

/** A `NumberStepper` to read at arm's length, with a caption. It takes only whole steps. */
export function LargeStepper({
  label,
  value,
  valueText = value,
  caption,
  min,
  max,
  step = 1,
  scale,
  onChange,
}) {
  const fontSize = VALUE_FONT_SIZE * scale;

  const renderButton = (nextValue, icon, verb) => (
    <IconButton
      variant="raised"
      icon={icon}
      label={`${verb} ${label}`}
      size={SIZE.stageControl * Math.max(1, 0.8 * scale)}
      disabled={nextValue < min || nextValue > max}
      onPress={() => onChange(nextValue)}
      style={styles.button}
    />
  );

  return (
    <View>
      <View style={styles.row}>
        {renderButton(value - step, 'remove', 'Decrease')}
        <ThemedText
          variant="pageTitle"
          isTabular
          maxFontSizeMultiplier={1}
          accessibilityLiveRegion="polite"
          style={[styles.value, { fontSize, lineHeight: 1.15 * fontSize }]}
        >
          {valueText}
        </ThemedText>
        {renderButton(value + step, 'add', 'Increase')}
      </View>
      <ThemedText variant="sectionLabel" color="tertiaryTextColor" style={styles.caption}>
        {caption}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { letterSpacing: -1 },
  button: { borderRadius: RADIUS.round },
  caption: { textAlign: 'center' },
});
