import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { ActionButton } from '../controls/ActionButton';
import { ThemedText } from '../theme/ThemedText';

/** Without `isFocusable`, a pedal's keys can neither reach nor press the buttons on Android. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isFocusable = true,
  onAnswer,
}) {
  const styles = useStyles(createStyles);
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          focusable={isFocusable}
          contentContainerStyle={styles.content}
        >
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          {Boolean(message) && <ThemedText color="secondaryTextColor">{message}</ThemedText>}
          <ActionButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            focusable={isFocusable}
            onPress={() => onAnswer(true)}
            style={styles.firstButton}
          />
          <ActionButton
            label={cancelLabel}
            focusable={isFocusable}
            onPress={() => onAnswer(false)}
          />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    dialog: {
      alignSelf: 'center',
      width: '86%',
      maxWidth: 380,
      maxHeight: '100%',
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.sheet,
      borderWidth: SIZE.hairline,
    },
    content: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: 0 },
    firstButton: { marginTop: SPACE.sm },
  });
