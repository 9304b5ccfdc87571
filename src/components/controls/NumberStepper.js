import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../theme/ThemedText';
import { StepperFrame } from './StepperFrame';

/** A number with buttons named "Decrease <label>" and "Increase <label>". */
export function NumberStepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText = value,
  onChange,
  focusable,
  style,
}) {
  return (
    <StepperFrame
      minusProps={{
        label: `Decrease ${label}`,
        focusable,
        disabled: value <= min,
        onPress: () => onChange(Math.max(min, value - step)),
      }}
      plusProps={{
        label: `Increase ${label}`,
        focusable,
        disabled: value >= max,
        onPress: () => onChange(Math.min(max, value + step)),
      }}
      style={style}
    >
      <View aria-live="polite" style={styles.value}>
        <ThemedText variant="rowTitle" isTabular style={styles.valueText}>
          {valueText}
        </ThemedText>
      </View>
    </StepperFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, minWidth: 56 },
  valueText: { fontSize: 15, textAlign: 'center' },
});
