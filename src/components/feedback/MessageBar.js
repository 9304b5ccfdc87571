import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { ActionButton } from '../controls/ActionButton';
import { ThemedText } from '../theme/ThemedText';

const DISPLAY_DURATION_MS = 6000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

/** A passing message with an optional action. Only the action takes touches. */
export function MessageBar({ text, actionLabel, onAction, onDismiss }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timeoutId = setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [text, onDismiss]);

  function handleAction() {
    onDismiss();
    onAction();
  }

  return (
    <Portal>
      <View style={[styles.area, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        <View role="status" style={styles.bar}>
          <ThemedText variant="label" style={styles.text}>
            {text}
          </ThemedText>
          {onAction && <ActionButton variant="text" label={actionLabel} onPress={handleAction} />}
        </View>
      </View>
    </Portal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    area: {
      position: 'absolute',
      left: SPACE.md,
      right: SPACE.md,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '100%',
      maxWidth: SIZE.sheetWidth,
      backgroundColor: colors.raisedBackground,
      borderColor: colors.accentColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
      boxShadow: `0 6px 20px ${colors.backdropColor}`,
      paddingHorizontal: SPACE.sm,
      pointerEvents: 'box-none',
    },
    text: {
      flex: 1,
      paddingHorizontal: SPACE.sm,
      paddingVertical: 14,
      pointerEvents: 'none',
    },
  });
