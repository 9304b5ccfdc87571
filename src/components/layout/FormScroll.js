import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '../../constants/theme';

/**
 * A scrolling column of groups, centred at a readable width on a tablet. Its end scrolls clear of
 * the bottom inset, so its screen can omit that edge.
 */
export function FormScroll({ children }) {
  const paddingBottom = useSafeAreaInsets().bottom + SIZE.floatingControlClearance;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.formWidth,
    gap: SPACE.md + SPACE.xs,
    padding: SPACE.md,
    paddingTop: SPACE.sm,
  },
});
