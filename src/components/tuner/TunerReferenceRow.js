import { MAX_A4_HZ, MIN_A4_HZ } from '../../constants/limits';
import { NumberStepper } from '../controls/NumberStepper';
import { ListRow } from '../layout/ListRow';

/** The row that sets the frequency of A4. */
export function TunerReferenceRow({ label, a4Hz, onChange }) {
  return (
    <ListRow label={label} detail={`${MIN_A4_HZ}–${MAX_A4_HZ} Hz`}>
      <NumberStepper
        label={label}
        value={a4Hz}
        valueText={`${a4Hz} Hz`}
        min={MIN_A4_HZ}
        max={MAX_A4_HZ}
        onChange={onChange}
      />
    </ListRow>
  );
}
