import { ScrollView, StyleSheet } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';

/** A scrolling column of groups, centred at a readable width on a tablet. */
export function FormScroll({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
    paddingBottom: SIZE.floatingControlClearance,
  },
});
