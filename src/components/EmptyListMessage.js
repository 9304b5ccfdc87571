import { ScrollView, StyleSheet, View } from 'react-native';

import { getTint, RADIUS, SPACE } from '../constants/theme';
import { useColors } from '../contexts/ThemeContext';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** An empty, no-results, denied or error state. `children` are the buttons for the next step. */
export function EmptyListMessage({ icon, title, message, isError = false, children }) {
  const colors = useColors();
  const color = isError ? colors.warningColor : colors.accentColor;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={[styles.ring, { backgroundColor: getTint(color), borderColor: `${color}55` }]}>
        <Icon name={icon ?? 'alert-circle-outline'} size={36} color={color} />
      </View>
      <ThemedText role="heading" variant="heading" style={styles.title}>
        {title}
      </ThemedText>
      {Boolean(message) && (
        <ThemedText color="secondaryTextColor" style={styles.message}>
          {message}
        </ThemedText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const MAX_WIDTH = 340;

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  ring: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
  },
  title: { maxWidth: MAX_WIDTH, marginTop: SPACE.lg, fontSize: 20, textAlign: 'center' },
  message: { maxWidth: MAX_WIDTH, marginTop: SPACE.sm, textAlign: 'center' },
  actions: { width: '100%', maxWidth: MAX_WIDTH, gap: SPACE.sm, marginTop: SPACE.lg },
});
