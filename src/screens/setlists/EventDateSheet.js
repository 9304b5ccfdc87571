import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { ActionButton } from '../../components/controls/ActionButton';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { parseEventDate, createEventDate } from '../../lib/setlists/eventDates';

const LOCALE = 'en';
const FIRST_YEAR = 1970;
const LAST_YEAR = 2100;

registerTranslation(LOCALE, en);

/** Picks the date of a gig, or null, and closes. */
export function EventDateSheet({ eventDate, onChange, onClose }) {
  function selectDate(newEventDate) {
    onClose();
    onChange(newEventDate);
  }

  return (
    <BottomSheet title="Date of the gig" onClose={onClose}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={LOCALE}
          startWeekOnMonday
          startYear={FIRST_YEAR}
          endYear={LAST_YEAR}
          date={eventDate ? parseEventDate(eventDate) : undefined}
          onChange={({ date }) => selectDate(createEventDate(date))}
        />
      </View>
      {eventDate && <ActionButton label="Remove the date" onPress={() => selectDate(null)} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The calendar fills its parent, and a month has up to six weeks.
  calendar: { height: 424 },
});
