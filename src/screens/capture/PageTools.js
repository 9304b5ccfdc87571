import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

// With larger system text, the six labels need two rows.
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

function useHasTwoRows() {
  return useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
}

function ToolButton({ icon, label, color = 'accentColor', ...pressableProps }) {
  const styles = useStyles(createStyles);
  const hasTwoRows = useHasTwoRows();
  return (
    <PressableArea
      aria-label={label}
      style={[styles.tool, hasTwoRows && styles.wideTool]}
      {...pressableProps}
    >
      <Icon name={icon} color={color} />
      <ThemedText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </ThemedText>
    </PressableArea>
  );
}

/** The edits of the selected page. `draft` comes from `useCaptureDraft`. */
export function PageTools({ draft }) {
  const styles = useStyles(createStyles);
  const hasTwoRows = useHasTwoRows();
  const { pages, page, pageIndex } = draft;
  return (
    <View style={[styles.tools, hasTwoRows && styles.wrappingTools]}>
      <ToolButton icon="refresh-outline" label="Rotate" onPress={draft.rotate} />
      <ToolButton
        icon="scan-outline"
        label="Uncrop"
        disabled={!page.cropBox}
        onPress={() => draft.crop(null)}
      />
      <ToolButton
        icon="arrow-back-outline"
        label="Earlier"
        disabled={pageIndex === 0}
        onPress={() => draft.move(-1)}
      />
      <ToolButton
        icon="arrow-forward-outline"
        label="Later"
        disabled={pageIndex === pages.length - 1}
        onPress={() => draft.move(1)}
      />
      <ToolButton
        icon="camera-reverse-outline"
        label="Retake"
        disabled={draft.isAdding}
        onPress={draft.retake}
      />
      <ToolButton icon="trash-outline" label="Remove" color="errorColor" onPress={draft.remove} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tools: {
      flexDirection: 'row',
      paddingHorizontal: SPACE.xs,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderWidth: SIZE.hairline,
      borderRadius: RADIUS.card,
    },
    wrappingTools: { flexWrap: 'wrap' },
    tool: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.stageControl,
    },
    wideTool: { minWidth: '33%' },
  });
