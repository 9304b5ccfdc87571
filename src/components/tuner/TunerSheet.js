import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { BottomSheet } from '../sheets/BottomSheet';
import { TunerButtons } from './TunerButtons';
import { TunerCard } from './TunerCard';
import { TunerOptions } from './TunerOptions';
import { useTunerSession } from './useTunerSession';

/** The tuner over the open song. It listens at once, and stops the click and the track to do so. */
export function TunerSheet({ onClose }) {
  const isShort = useIsShortLayout();
  useTunerSession({ isActive: true, isRequested: true });

  return (
    <BottomSheet title="Tuner" footer={<TunerButtons />} onClose={onClose}>
      <TunerCard scale={isShort ? 0.7 : 1} isShort={isShort} />
      <TunerOptions />
    </BottomSheet>
  );
}
