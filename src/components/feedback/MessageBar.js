import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { ActionButton } from '../controls/ActionButton';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

const DISPLAY_DURATION_MS = 6000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

function getAreaStyle(insets, isOnStage) {
  const margin = isOnStage ? SPACE.xs : SPACE.md;
  return {
    left: insets.left + margin,
    right: insets.right + margin,
    ...(isOnStage ? { top: insets.top + SPACE.xs } : { bottom: insets.bottom + BOTTOM_OFFSET }),
  };
}

/**
 * A passing message with an optional action, which alone takes touches. With `isOnStage` it lies
 * over the viewer's header, and a tap dismisses it and does not reach the Back button under it.
 */
export function MessageBar({ text, isError, actionLabel, isOnStage, onAction, onDismiss }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // Two small lines fit the header of an upright phone.
  const isTextSmall = !useIsWideLayout() && isOnStage;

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
    <View style={[styles.area, getAreaStyle(insets, isOnStage)]}>
      <View
        role="status"
        style={[styles.bar, !isOnStage && styles.floatingBar, isError && styles.errorBar]}
      >
        {isOnStage && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isError && (
          <View style={styles.errorIcon}>
            <Icon name="alert-circle" color="errorColor" />
          </View>
        )}
        <View style={[styles.textArea, !isOnStage && styles.floatingTextArea]}>
          <ThemedText variant={isTextSmall ? 'detail' : 'label'}>{text}</ThemedText>
        </View>
        {onAction && (
          <ActionButton
            variant="text"
            label={actionLabel}
            focusable={!isOnStage}
            onPress={handleAction}
          />
        )}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    area: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '100%',
      minHeight: SIZE.stageControl - 2 * SPACE.xs,
      backgroundColor: colors.raisedBackground,
      borderColor: colors.accentColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
      paddingHorizontal: SPACE.sm,
      pointerEvents: 'box-none',
    },
    floatingBar: { maxWidth: SIZE.sheetWidth, boxShadow: `0 6px 20px ${colors.backdropColor}` },
    errorBar: { borderColor: colors.errorColor },
    errorIcon: { paddingLeft: SPACE.xs, pointerEvents: 'none' },
    textArea: {
      flex: 1,
      paddingHorizontal: SPACE.sm,
      paddingVertical: SPACE.xs,
      pointerEvents: 'none',
    },
    floatingTextArea: { paddingVertical: 14 },
  });
