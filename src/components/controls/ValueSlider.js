import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { SIZE } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

/** The platform's slider in the app's colours. Other props go to the slider. */
export function ValueSlider({ label, value, min = 0, max = 1, style, ...sliderProps }) {
  const colors = useColors();
  return (
    <Slider
      // The native slider reads only accessibilityLabel.
      accessibilityLabel={label}
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      minimumTrackTintColor={colors.accentColor}
      maximumTrackTintColor={colors.trackColor}
      thumbTintColor={colors.isDark ? colors.primaryTextColor : colors.accentBackground}
      tapToSeek
      style={[styles.slider, style]}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZE.touchTarget },
});
