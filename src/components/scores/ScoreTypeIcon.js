import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCORE_TYPES } from '../../constants/scoreTypes';
import { getTint, RADIUS } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Icon } from '../theme/Icon';

export const ScoreTypeIcon = memo(function ScoreTypeIcon({ type }) {
  const { icon, color } = SCORE_TYPES[type];
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: getTint(colors[color]) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
