import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

export function PrivacyNote({ text }) {
  return (
    <View style={styles.note}>
      <Icon name="lock-closed-outline" size={15} color="tertiaryTextColor" />
      <ThemedText variant="detail" color="tertiaryTextColor">
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
