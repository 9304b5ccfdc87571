import { Children } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getTint, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

// In a shorter window, the icon would push the buttons out of view.
const ICON_MIN_WINDOW_HEIGHT = 640;
const ICON_BADGE_SIZE = 88;
const MAX_WIDTH = 340;

/** An empty, no-results, denied or error state. `children` are the buttons for the next step. */
export function EmptyListMessage({ icon, title, message, isError = false, children }) {
  const colors = useColors();
  const isShort = useIsShortLayout();
  const hasIcon = useWindowDimensions().height >= ICON_MIN_WINDOW_HEIGHT;
  const color = isError ? colors.warningColor : colors.accentColor;
  const tint = getTint(color);
  const widthStyle = { maxWidth: isShort ? SIZE.formWidth : MAX_WIDTH };
  const hasActionRow = isShort && Children.toArray(children).length > 1;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !hasIcon && styles.compactContent]}
    >
      {hasIcon && (
        <View style={[styles.iconBadge, { backgroundColor: tint, borderColor: tint }]}>
          <Icon name={icon ?? 'alert-circle-outline'} size={36} color={color} />
        </View>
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
  // The tinted border lies over the tinted background, and so is a darker circle around it.
  iconBadge: {
    width: ICON_BADGE_SIZE,
    height: ICON_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: SPACE.xs,
    marginBottom: SPACE.lg,
  },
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
