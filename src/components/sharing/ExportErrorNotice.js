import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { isStorageFullError } from '../../services/files/storageErrors';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

function describeExportError(error) {
  if (error.code === 'missingFile') {
    return 'The file of this score is missing or damaged. Open the score to replace it.';
  }
  return isStorageFullError(error)
    ? 'Not enough space for the file. Free some space and try again.'
    : 'The file could not be made. Please try again.';
}

/** Says why an export failed, in the footer of its sheet. */
export function ExportErrorNotice({ error }) {
  const text = describeExportError(error);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" color="errorColor" />
      <ThemedText variant="label" color="errorColor" style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
