import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useEdgeToEdgeStyle } from '../../hooks/useEdgeToEdgeStyle';
import { IconButton } from '../controls/IconButton';
import { createHeaderBarStyle } from '../theme/sharedStyles';

/** The slim bar of an editor: a back button, then `children`. It extends under the status bar. */
export function EditorHeader({ onBack, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  return (
    <View style={[styles.bar, edgeToEdgeStyle, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        {children}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: createHeaderBarStyle(colors),
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      minHeight: SIZE.stageControl,
      paddingRight: SPACE.sm,
    },
  });
