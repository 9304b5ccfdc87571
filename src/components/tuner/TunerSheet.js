import { useWindowDimensions } from 'react-native';

import { BottomSheet } from '../BottomSheet';
import { ListenButton } from './ListenButton';
import { TunerCard } from './TunerCard';
import { TunerOptions } from './TunerOptions';
import { useTunerSession } from './useTunerSession';

// Below this, the note would be out of view under the meter.
const MIN_TALL_WINDOW_HEIGHT = 500;

/** The tuner over the open song. It listens at once, and stops the click and the track to do so. */
export function TunerSheet({ onClose }) {
  const isShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  useTunerSession({ isActive: true, isRequested: true });

  return (
    <BottomSheet title="Tuner" footer={<ListenButton />} onClose={onClose}>
      <TunerCard scale={isShort ? 0.7 : 1} isShort={isShort} />
      <TunerOptions />
    </BottomSheet>
  );
}
