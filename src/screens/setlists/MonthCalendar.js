import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import {
  addMonths,
  createEventDate,
  formatEventDate,
  formatMonth,
  getEventDateParts,
  listMonthWeeks,
} from '../../lib/setlists/eventDates';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
// Seven columns fill a phone's width, so their text cannot grow as far as other text.
const MAX_GRID_FONT_SCALE = 1.2;
const SIDE_COLUMN_WIDTH = 220;

function DayButton({ eventDate, isSelected, isToday, onSelect }) {
  const styles = useStyles(createStyles);
  const unselectedColor = isToday ? 'accentColor' : 'primaryTextColor';
  return (
    <PressableArea
      role="radio"
      aria-label={formatEventDate(eventDate)}
      aria-checked={isSelected}
      onPress={() => onSelect(eventDate)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <ThemedText
        variant="label"
        color={isSelected ? 'onAccentColor' : unselectedColor}
        isTabular
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {getEventDateParts(eventDate).day}
      </ThemedText>
    </PressableArea>
  );
}

function MonthGrid({ shownDate, selectedDate, onSelect }) {
  const styles = useStyles(createStyles);
  const todayDate = createEventDate(new Date());
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdayRow]}>
        {WEEKDAY_LABELS.map((label) => (
          <ThemedText
            key={label}
            variant="caption"
            color="tertiaryTextColor"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.centeredText}
          >
            {label}
          </ThemedText>
        ))}
      </View>
      {listMonthWeeks(shownDate).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((eventDate, dayIndex) =>
            eventDate ? (
              <DayButton
                key={eventDate}
                eventDate={eventDate}
                isSelected={eventDate === selectedDate}
                isToday={eventDate === todayDate}
                onSelect={onSelect}
              />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/**
 * The days of one month, at first that of `selectedDate` or of today. Dates are event dates.
 * `children` are buttons, shown under the days, or beside them in a short window.
 */
export function MonthCalendar({ selectedDate, onSelect, children }) {
  const styles = useStyles(createStyles);
  const isShort = useIsShortLayout();
  const [shownDate, setShownDate] = useState(selectedDate ?? createEventDate(new Date()));
  const moveMonths = (monthCount) => setShownDate(addMonths(shownDate, monthCount));

  const monthRow = (
    <View style={styles.monthRow}>
      <IconButton icon="chevron-back" label="Previous month" onPress={() => moveMonths(-1)} />
      <ThemedText role="heading" variant="rowTitle" style={styles.centeredText}>
        {formatMonth(shownDate)}
      </ThemedText>
      <IconButton icon="chevron-forward" label="Next month" onPress={() => moveMonths(1)} />
    </View>
  );
  const grid = <MonthGrid shownDate={shownDate} selectedDate={selectedDate} onSelect={onSelect} />;

  if (isShort) {
    return (
      <View style={styles.columns}>
        <View style={styles.sideColumn}>
          {monthRow}
          {children}
        </View>
        <View style={styles.gridColumn}>{grid}</View>
      </View>
    );
  }
  return (
    <>
      <View>
        {monthRow}
        {grid}
      </View>
      {children}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    columns: { flexDirection: 'row', gap: SPACE.md },
    sideColumn: { width: SIDE_COLUMN_WIDTH, maxWidth: '36%', justifyContent: 'space-between' },
    gridColumn: { flex: 1 },
    // In a window of 320, the minimum width extends the grid into the sheet's padding.
    grid: {
      alignSelf: 'center',
      width: '100%',
      minWidth: WEEKDAY_LABELS.length * SIZE.touchTarget,
    },
    monthRow: { flexDirection: 'row', alignItems: 'center' },
    centeredText: { flex: 1, textAlign: 'center' },
    week: { flexDirection: 'row' },
    weekdayRow: { paddingVertical: SPACE.xs },
    cell: {
      flex: 1,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
    },
    today: { backgroundColor: colors.accentTint },
    selectedDay: { backgroundColor: colors.accentBackground },
  });
