import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatEventDate, getEventDateParts } from '../../lib/setlists/eventDates';
import { formatCount } from '../../lib/text/formatValues';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';

function DateTile({ eventDate, isSelected }) {
  const styles = useStyles(createStyles);
  const { month, day } = eventDate ? getEventDateParts(eventDate) : {};
  const color = isSelected ? 'onAccentColor' : 'secondaryTextColor';
  return (
    <View aria-hidden style={[styles.tile, isSelected && styles.selectedTile]}>
      {eventDate ? (
        <>
          <ThemedText
            variant="sectionLabel"
            color={color}
            allowFontScaling={false}
            style={styles.month}
          >
            {month}
          </ThemedText>
          <ThemedText
            variant="heading"
            color={isSelected ? color : 'primaryTextColor'}
            allowFontScaling={false}
            style={styles.day}
          >
            {day}
          </ThemedText>
        </>
      ) : (
        <Icon name="list" color={color} />
      )}
    </View>
  );
}

/** A setlist's date tile, name, date and song count. */
export function SetlistSummary({ setlist, isSelected = false }) {
  const styles = useStyles(createStyles);
  const { name, eventDate, songCount } = setlist;
  const details = [
    eventDate && formatEventDate(eventDate, new Date()),
    formatCount(songCount, 'song'),
  ];
  return (
    <View style={styles.summary}>
      <DateTile eventDate={eventDate} isSelected={isSelected} />
      <View style={styles.texts}>
        <ThemedText variant="rowTitle" numberOfLines={2}>
          {name}
        </ThemedText>
        <ThemedText variant="detail" color="secondaryTextColor">
          {details.filter(Boolean).join(' · ')}
        </ThemedText>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm + SPACE.xs },
    texts: { flex: 1 },
    tile: {
      width: SIZE.touchTarget,
      height: SPACE.xxl,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.raisedBackground,
      borderRadius: RADIUS.control,
    },
    selectedTile: { backgroundColor: colors.accentBackground },
    month: { fontSize: 10, lineHeight: 13, letterSpacing: 0.8 },
    day: { lineHeight: 21 },
  });
