import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { ThemedText } from '../../components/theme/ThemedText';
import { PAGE_COLORS } from '../../constants/pageColors';
import { SPACE } from '../../constants/theme';

// The heading has a fixed height above the first system.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

/** The title, style and composer at the top of the paper. Pressing it edits them. */
export function ManuscriptHeading({ draft, onPress }) {
  const title = draft.title.trim();
  return (
    <PressableArea onPress={onPress} style={styles.heading}>
      <ThemedText
        variant="pageTitle"
        {...TEXT_PROPS}
        style={[styles.title, !title && styles.prompt]}
      >
        {title || 'Add a title'}
      </ThemedText>
      <View style={styles.credits}>
        <ThemedText variant="detail" {...TEXT_PROPS} style={styles.credit}>
          {draft.styleLabel}
        </ThemedText>
        <ThemedText variant="detail" {...TEXT_PROPS} style={styles.credit}>
          {draft.composer}
        </ThemedText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  heading: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  title: { color: PAGE_COLORS.day.foreground, fontSize: 24, lineHeight: 30, textAlign: 'center' },
  prompt: { color: PAGE_COLORS.day.muted, fontSize: 18 },
  credits: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.md, minHeight: 18 },
  credit: { flexShrink: 1, color: PAGE_COLORS.day.muted },
});
