import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/sheets/BottomSheet';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { usePedal } from '../../hooks/usePedal';
import { formatCount } from '../../lib/text/formatValues';

const PEDALS = [
  { direction: -1, icon: 'chevron-back', label: 'Previous page' },
  { direction: 1, icon: 'chevron-forward', label: 'Next page' },
];

export function PedalTestSheet({ onClose }) {
  const styles = useStyles(createStyles);
  const [directions, setDirections] = useState([]);

  usePedal((direction) => setDirections((previous) => [...previous, direction]));

  function renderPedal({ direction, icon, label }) {
    const isLatest = directions.at(-1) === direction;
    const pressCount = directions.filter((pressed) => pressed === direction).length;
    return (
      <View
        key={label}
        accessible
        aria-live="polite"
        style={[styles.pedal, isLatest && styles.latestPedal]}
      >
        <Icon name={icon} size={36} color={isLatest ? 'onAccentColor' : 'accentColor'} />
        <ThemedText
          variant="rowTitle"
          color={isLatest ? 'onAccentColor' : 'primaryTextColor'}
          style={styles.label}
        >
          {label}
        </ThemedText>
        <ThemedText variant="detail" color={isLatest ? 'onAccentColor' : 'secondaryTextColor'}>
          {formatCount(pressCount, 'press', 'presses')}
        </ThemedText>
      </View>
    );
  }

  return (
    <BottomSheet title="Test a pedal" onClose={onClose}>
      <View style={styles.pedals}>{PEDALS.map(renderPedal)}</View>
      <ThemedText color="secondaryTextColor">
        Pair the pedal in your device’s Bluetooth settings, then press it. If nothing lights up, set
        it to send arrow keys, Page Up and Page Down, Space or Enter.
      </ThemedText>
    </BottomSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    pedals: { flexDirection: 'row', gap: SPACE.md },
    pedal: {
      flex: 1,
      alignItems: 'center',
      gap: SPACE.xs,
      backgroundColor: colors.raisedBackground,
      borderRadius: RADIUS.card,
      paddingVertical: SPACE.lg,
    },
    label: { textAlign: 'center' },
    latestPedal: { backgroundColor: colors.accentBackground },
  });
