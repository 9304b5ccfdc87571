import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/feedback/IconBadge';
import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

const MAX_LARGE_TITLE_LENGTH = 30;
const MAX_MESSAGE_WIDTH = 340;

/**
 * Stands in place of a page. Only `children`, its buttons, take touches, so the turn zones around
 * them still work. `details` go under the title, which `isTitleCard` sets large enough for a stage.
 */
export function StageMessage({ icon, title, isTitleCard = false, details, message, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.area}>
      <View style={styles.background} />
      <View style={styles.texts}>
        {icon && <IconBadge icon={icon} isError />}
        <ThemedText
          role="heading"
          variant={isTitleCard ? 'pageTitle' : 'heading'}
          numberOfLines={5}
          adjustsFontSizeToFit
          style={[
            styles.text,
            isTitleCard && title.length <= MAX_LARGE_TITLE_LENGTH && styles.cardTitle,
          ]}
        >
          {title}
        </ThemedText>
        {details}
        <ThemedText color="secondaryTextColor" style={[styles.text, styles.message]}>
          {message}
        </ThemedText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    area: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.lg,
      padding: SPACE.md,
      pointerEvents: 'box-none',
    },
    background: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.screenBackground,
      pointerEvents: 'none',
    },
    texts: { flexShrink: 1, alignItems: 'center', gap: SPACE.sm + SPACE.xs, pointerEvents: 'none' },
    text: { maxWidth: SIZE.formWidth, textAlign: 'center' },
    cardTitle: { fontSize: 40, lineHeight: 46, letterSpacing: -1 },
    message: { maxWidth: MAX_MESSAGE_WIDTH },
    // One column keeps the buttons out of the turn zones at the sides.
    actions: { gap: SPACE.sm },
  });
