import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import { isStorageFullError } from '../../services/files/storageErrors';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

/** Shows the result of `useAutosave`. A failed save is a button that tries again. */
export function SaveStatus({ autosave }) {
  const { status, error, saveNow } = autosave;
  if (status === 'untouched') return null;

  if (status === 'failed') {
    return (
      <PressableArea onPress={saveNow} style={[styles.row, styles.retryButton]}>
        <Icon name="alert-circle" size={16} color="errorColor" />
        <ThemedText role="alert" variant="detail" color="errorColor" style={styles.text}>
          {isStorageFullError(error) ? 'Not saved: no space. Retry' : 'Not saved. Retry'}
        </ThemedText>
      </PressableArea>
    );
  }

  return (
    <View style={styles.row}>
      {status === 'saved' && <Icon name="checkmark-circle" size={16} color="successColor" />}
      <ThemedText variant="detail" color="tertiaryTextColor">
        {status === 'saved' ? 'Saved' : 'Saving…'}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACE.xs },
  retryButton: { minHeight: SIZE.touchTarget },
  text: { flexShrink: 1 },
});
