import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SIZE, SPACE } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { ActionButton } from './ActionButton';
import { ThemedText } from './ThemedText';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  const styles = useStyles(createStyles);
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <Dialog.Content role="alertdialog" aria-label={title} style={styles.content}>
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          {Boolean(message) && <ThemedText color="secondaryTextColor">{message}</ThemedText>}
          <ActionButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            style={styles.firstButton}
          />
          <ActionButton label={cancelLabel} onPress={() => onAnswer(false)} />
        </Dialog.Content>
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
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.sheet,
      borderWidth: SIZE.hairline,
    },
    content: { gap: SPACE.sm },
    firstButton: { marginTop: SPACE.sm },
  });
