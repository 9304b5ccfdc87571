import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { Icon } from '../theme/Icon';
import { ValueSlider } from './ValueSlider';

/** A slider from 0 to 1 between two speaker icons. Other props go to the `ValueSlider`. */
export function VolumeSlider({ style, ...sliderProps }) {
  return (
    <View style={[styles.row, style]}>
      <Icon name="volume-low-outline" size={20} color="secondaryTextColor" />
      <ValueSlider step={0.01} style={styles.slider} {...sliderProps} />
      <Icon name="volume-high-outline" size={20} color="secondaryTextColor" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  slider: { flex: 1 },
});
