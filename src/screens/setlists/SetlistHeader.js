import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { formatEventDate } from '../../lib/setlists/eventDates';
import { formatRunningTime, summarizeSongs } from '../../lib/setlists/setlistItems';
import { formatCount } from '../../lib/text/formatValues';

// The header does not scroll, so a larger title would take the songs' height.
const MAX_TITLE_FONT_SCALE = 1.2;

function Fact({ icon, text, color = 'secondaryTextColor' }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color={color} />
      <ThemedText variant="detail" color={color} isTabular>
        {text}
      </ThemedText>
    </View>
  );
}

function Facts({ setlist: { eventDate, items }, onEditDate }) {
  const summary = summarizeSongs(items);
  const runningTime = formatRunningTime(summary);
  const dateText = eventDate && formatEventDate(eventDate, new Date());
  return (
    <View style={styles.facts}>
      <PressableArea
        aria-label={dateText ? `Date: ${dateText}` : 'Add a date'}
        onPress={onEditDate}
        style={styles.dateButton}
      >
        <Fact
          icon="calendar-outline"
          text={dateText ?? 'Add a date'}
          color={dateText ? 'secondaryTextColor' : 'accentColor'}
        />
      </PressableArea>
      <Fact icon="musical-notes-outline" text={formatCount(summary.songCount, 'song')} />
      {runningTime && <Fact icon="time-outline" text={`${runningTime} total`} />}
    </View>
  );
}

/** The last buttons become icons in the top row where their labels would not fit. */
function countLabelledButtons(buttons, { isShort, isNarrow }) {
  if (isShort) return 0;
  return isNarrow ? buttons.length - 1 : buttons.length;
}

/** A setlist's name, facts and buttons. `onBack` is set where the list of setlists is not beside it. */
export function SetlistHeader({ setlist, isWide, onBack, onPerform, onPaste, onOpenSheet }) {
  const isShort = useIsShortLayout();
  const hasSongs = setlist.items.some(({ kind }) => kind === 'song');
  const buttons = [
    { icon: 'add', label: 'Add songs', onPress: () => onOpenSheet('addSongs') },
    { icon: 'clipboard-outline', label: 'Paste', onPress: onPaste },
    {
      icon: 'share-outline',
      label: 'Export',
      disabled: !hasSongs,
      onPress: () => onOpenSheet('export'),
    },
  ];
  const title = (
    <ThemedText
      role="heading"
      variant={isShort ? 'heading' : 'pageTitle'}
      numberOfLines={isShort ? 1 : 2}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      style={[styles.title, !isWide && !isShort && styles.narrowTitle]}
    >
      {setlist.name}
    </ThemedText>
  );
  const hasTitleRow = Boolean(onBack) && !isShort;
  const labelCount = countLabelledButtons(buttons, { isShort, isNarrow: Boolean(onBack) });

  return (
    <View style={[styles.header, isWide && styles.wideHeader]}>
      <View style={styles.topRow}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label="Back"
            iconSize={26}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <View style={styles.topRowFill}>{!hasTitleRow && title}</View>
        {buttons.slice(labelCount).map((button) => (
          <IconButton key={button.label} {...button} />
        ))}
        <IconButton
          icon="ellipsis-horizontal"
          label="More for this setlist"
          color="secondaryTextColor"
          onPress={() => onOpenSheet('menu')}
        />
        <ActionButton
          variant="primary"
          icon="play"
          label="Perform"
          disabled={!hasSongs}
          onPress={onPerform}
        />
      </View>
      {hasTitleRow && title}
      {!isShort && (
        <View style={isWide && styles.wideDetails}>
          <Facts setlist={setlist} onEditDate={() => onOpenSheet('date')} />
          {setlist.items.length > 0 && (
            <View style={styles.buttons}>
              {buttons.slice(0, labelCount).map((button) => (
                <ActionButton key={button.label} {...button} style={styles.button} />
              ))}
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  wideHeader: { paddingHorizontal: SPACE.lg },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: 60 },
  topRowFill: { flex: 1, paddingVertical: SPACE.xs },
  backButton: { marginLeft: -SPACE.md },
  title: { marginRight: SPACE.xs },
  narrowTitle: { fontSize: 24, lineHeight: 30 },
  wideDetails: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm + SPACE.xs,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  dateButton: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
