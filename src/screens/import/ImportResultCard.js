import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { StatusPill } from '../../components/feedback/StatusPill';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { useTextScale } from '../../components/theme/useTextScale';
import { getTint, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useColors, useStyles } from '../../contexts/ThemeContext';
import { describeEntry, getSwitchableKind } from './describeEntry';

const MIN_KIND_SWITCH_WIDTH = 170;

const TEXT_KIND_OPTIONS = [
  { value: 'chart', label: 'Chart' },
  { value: 'setlist', label: 'Setlist' },
];

function Summary({ fileName, description: { icon, status, detail, scoreId } }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={[styles.iconTile, { backgroundColor: getTint(colors[status.color]) }]}>
        <Icon name={icon} color={status.color} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <ThemedText
            variant="rowTitle"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.fileName}
          >
            {fileName}
          </ThemedText>
          {status.label && <StatusPill {...status} />}
        </View>
        {Boolean(detail) && (
          <ThemedText variant="detail" color="secondaryTextColor">
            {detail}
          </ThemedText>
        )}
      </View>
      {scoreId && <Icon name="chevron-forward" size={18} color="tertiaryTextColor" />}
    </>
  );
}

/**
 * The result of one file. `actions` comes from `useEntryActions`. The controls fill the card, or
 * with `isWide` keep their own width and align with the text.
 */
export const ImportResultCard = memo(function ImportResultCard({ entry, actions, isWide }) {
  const styles = useStyles(createStyles);
  const textScale = useTextScale();
  const description = describeEntry(entry);
  const switchableKind = getSwitchableKind(entry);
  const warnings = (entry.status === 'done' && entry.result.warnings) || [];
  const actionStyle = isWide ? styles.wideCardAction : styles.action;
  const summary = <Summary fileName={entry.pickedFile.name} description={description} />;

  return (
    <View testID="import-result" style={styles.card}>
      {description.scoreId ? (
        <PressableArea
          onPress={() => actions.openScore(description.scoreId)}
          style={styles.summary}
        >
          {summary}
        </PressableArea>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {warnings.map((warning) => (
        <View key={warning} style={styles.warning}>
          <Icon name="warning-outline" size={16} color="warningColor" />
          <ThemedText variant="detail" color="warningColor" style={styles.warningText}>
            {warning}
          </ThemedText>
        </View>
      ))}
      {(switchableKind !== null || description.actions.length > 0) && (
        <View style={[styles.actions, isWide && styles.wideCardActions]}>
          {switchableKind && (
            <SegmentedControl
              label={`Read ${entry.pickedFile.name} as`}
              options={TEXT_KIND_OPTIONS}
              value={switchableKind}
              onChange={(textKind) => actions.switchTextKind(entry, textKind)}
              style={[actionStyle, { flexBasis: MIN_KIND_SWITCH_WIDTH * textScale }]}
            />
          )}
          {description.actions.map(({ name, label }) => (
            <ActionButton
              key={name}
              label={label}
              onPress={() => actions[name](entry)}
              style={actionStyle}
            />
          ))}
        </View>
      )}
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      gap: SPACE.sm + SPACE.xs,
      padding: SPACE.sm + SPACE.xs,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderWidth: SIZE.hairline,
      borderRadius: RADIUS.card,
    },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm + SPACE.xs,
      minHeight: SIZE.touchTarget,
    },
    iconTile: {
      alignSelf: 'flex-start',
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
    },
    texts: { flex: 1, gap: 2 },
    // A long name takes the whole row, and the status moves below it.
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACE.sm,
      rowGap: SPACE.xs,
    },
    fileName: { flexGrow: 1, flexShrink: 1 },
    warningText: { flex: 1 },
    warning: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.xs },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    action: { flexGrow: 1, flexShrink: 1 },
    wideCardActions: { paddingLeft: SIZE.touchTarget + SPACE.sm + SPACE.xs },
    wideCardAction: { flexShrink: 1, minWidth: 132 },
  });
