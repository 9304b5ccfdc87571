import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStyles } from '../../contexts/ThemeContext';
import { ActionButton } from '../controls/ActionButton';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

export function CameraDeniedNotice({ style }) {
  const styles = useStyles(createStyles);
  const { camera } = useAdapters();
  const { runAction } = useFeedback();

  return (
    <View role="alert" style={[styles.notice, style]}>
      <Icon name="camera-outline" color="warningColor" />
      <View style={styles.texts}>
        <ThemedText variant="rowTitle">Camera access is off</ThemedText>
        <ThemedText variant="detail" color="secondaryTextColor">
          Allow the camera in settings to photograph paper charts. You can still import files and
          photos.
        </ThemedText>
      </View>
      <ActionButton
        label="Open settings"
        onPress={() => runAction(camera.openSettings, 'Settings could not be opened.')}
        style={styles.button}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: SPACE.sm + SPACE.xs,
      padding: SPACE.md,
      backgroundColor: colors.cardBackground,
      borderColor: colors.warningColor,
      borderWidth: SIZE.hairline,
      borderRadius: RADIUS.card,
    },
    texts: { flexGrow: 100, flexBasis: 200, gap: 2 },
    button: { flexGrow: 1 },
  });
