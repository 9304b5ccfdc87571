import { Children } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { ThemedText } from '../theme/ThemedText';
import { IconBadge } from './IconBadge';

// In a shorter window, the icon would push the buttons out of view.
const ICON_MIN_WINDOW_HEIGHT = 640;
const MAX_WIDTH = 340;

/** An empty, no-results, denied or error state. `children` are the buttons for the next step. */
export function EmptyListMessage({ icon, title, message, isError = false, children }) {
  const isShort = useIsShortLayout();
  const hasIcon = useWindowDimensions().height >= ICON_MIN_WINDOW_HEIGHT;
  const widthStyle = { maxWidth: isShort ? SIZE.formWidth : MAX_WIDTH };
  const hasActionRow = isShort && Children.toArray(children).length > 1;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !hasIcon && styles.compactContent]}
    >
      {hasIcon && (
        <IconBadge
          icon={icon ?? 'alert-circle-outline'}
          isError={isError}
          style={styles.iconBadge}
        />
      )}
      <ThemedText role="heading" variant="heading" style={[styles.title, widthStyle]}>
        {title}
      </ThemedText>
      {Boolean(message) && (
        <ThemedText color="secondaryTextColor" style={[styles.message, widthStyle]}>
          {message}
        </ThemedText>
      )}
      {Boolean(children) && (
        <View
          style={[
            styles.actions,
            isShort && styles.shortLayoutActions,
            hasActionRow && styles.actionRow,
          ]}
        >
          {children}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  compactContent: { padding: SPACE.md },
  iconBadge: { marginBottom: SPACE.lg },
  title: { fontSize: 20, textAlign: 'center' },
  message: { marginTop: SPACE.sm, textAlign: 'center' },
  actions: { width: '100%', maxWidth: MAX_WIDTH, gap: SPACE.sm, marginTop: SPACE.lg },
  shortLayoutActions: { marginTop: SPACE.md },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: SIZE.formWidth,
  },
});
