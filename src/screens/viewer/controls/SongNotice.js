import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/theme/Icon';
import { ThemedText } from '../../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { NOTICE_HEIGHT } from '../useViewerFrame';

// A longer text is set smaller, so that two lines of it fit the row.
const MAX_ONE_LINE_LENGTH = 32;

/** The key, capo and note of a song, under the page. Only with `isExpanded` can it cover music. */
export function SongNotice({ text, isExpanded }) {
  const styles = useStyles(createStyles);
  const isLong = text.length > MAX_ONE_LINE_LENGTH;
  const rowLimits = { numberOfLines: isLong ? 2 : 1, maxFontSizeMultiplier: isLong ? 1 : 1.2 };
  return (
    <View style={styles.row}>
      <Icon name="flag" size={15} color="warningColor" />
      <ThemedText
        variant={isLong ? 'detail' : 'label'}
        color="warningColor"
        style={styles.text}
        {...(isExpanded ? null : rowLimits)}
      >
        {text}
      </ThemedText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: NOTICE_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      borderTopColor: colors.dividerColor,
      borderTopWidth: SIZE.hairline,
      paddingHorizontal: SPACE.md,
    },
    text: { flex: 1 },
  });
