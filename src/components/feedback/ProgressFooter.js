import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { ActionButton } from '../controls/ActionButton';
import { ThemedText } from '../theme/ThemedText';
import { ProgressBar } from './ProgressBar';

/** The footer of a screen while it does long work. `fraction` is 0 to 1. */
export function ProgressFooter({ label, fraction, onCancel }) {
  return (
    <View style={styles.footer}>
      <View style={styles.progress}>
        <ThemedText variant="label" isTabular numberOfLines={1}>
          {label}
        </ThemedText>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <ActionButton label="Cancel" isLarge onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  progress: { flex: 1, gap: SPACE.sm },
});
