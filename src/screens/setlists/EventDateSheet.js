import { ActionButton } from '../../components/controls/ActionButton';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { MonthCalendar } from './MonthCalendar';

/** Picks the date of a gig, or null, and closes. */
export function EventDateSheet({ eventDate, onChange, onClose }) {
  function selectDate(newEventDate) {
    onClose();
    onChange(newEventDate);
  }

  return (
    <BottomSheet title="Date of the gig" onClose={onClose}>
      <MonthCalendar selectedDate={eventDate} onSelect={selectDate}>
        {eventDate && <ActionButton label="Remove the date" onPress={() => selectDate(null)} />}
      </MonthCalendar>
    </BottomSheet>
  );
}
