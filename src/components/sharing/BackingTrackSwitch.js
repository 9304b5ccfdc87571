import { formatByteCount } from '../../lib/text/formatValues';
import { SwitchRow } from '../SwitchRow';

/** The choice to put `tracks`, a result of `useBackingTracks`, into a .gigpack. */
export function BackingTrackSwitch({ tracks, ...switchProps }) {
  const byteCount = tracks.reduce((sum, track) => sum + track.byteCount, 0);
  return (
    <SwitchRow
      icon="headset-outline"
      label={tracks.length === 1 ? 'Include the backing track' : 'Include backing tracks'}
      detail={`Adds ${formatByteCount(byteCount)}`}
      {...switchProps}
    />
  );
}
