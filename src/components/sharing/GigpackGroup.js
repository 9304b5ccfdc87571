import { useState } from 'react';

import { sumValues } from '../../lib/numbers';
import { formatByteCount } from '../../lib/text/formatValues';
import { SwitchRow } from '../controls/SwitchRow';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { useBackingTracks } from './useBackingTracks';

/**
 * The row that shares a .gigpack of `scoreIds`, the choice to add their backing tracks, and further
 * rows as `children`. `onShare` gets `{ includesAudio }`.
 */
export function GigpackGroup({ label, scoreIds, disabled, onShare, children }) {
  const tracks = useBackingTracks(scoreIds);
  const [includesAudio, setIncludesAudio] = useState(false);
  const byteCount = sumValues(tracks, (track) => track.byteCount);
  return (
    <RowGroup isRaised title="For Gigstave">
      <ListRow
        icon="albums-outline"
        label={label}
        detail="Music and markings, as a .gigpack file"
        hasChevron
        disabled={disabled}
        onPress={() => onShare({ includesAudio })}
      />
      {tracks.length > 0 && (
        <SwitchRow
          icon="headset-outline"
          label={tracks.length === 1 ? 'Include the backing track' : 'Include backing tracks'}
          detail={`Adds ${formatByteCount(byteCount)}`}
          value={includesAudio}
          disabled={disabled}
          onChange={setIncludesAudio}
        />
      )}
      {children}
    </RowGroup>
  );
}
