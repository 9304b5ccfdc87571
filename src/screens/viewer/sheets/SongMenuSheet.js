import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { ThemedText } from '../../../components/theme/ThemedText';

const EDIT_LABELS = { chart: 'Edit chart', manuscript: 'Edit manuscript' };

/** What can be done with the song besides playing it. It also shows the score's notes. */
export function SongMenuSheet({ song, actions, onClose }) {
  const { score, status } = song;
  const editLabel = EDIT_LABELS[score?.type];
  const rows = [
    editLabel && { icon: 'create-outline', label: editLabel, onPress: actions.editScore },
    score && {
      icon: 'information-circle-outline',
      label: 'Details and notes',
      onPress: actions.openDetails,
    },
    score && { icon: 'headset-outline', label: 'Backing track', onPress: actions.openBackingTrack },
    score && { icon: 'list-outline', label: 'Add to setlist', onPress: actions.openAddToSetlist },
    status === 'placeholder' &&
      song.item && { icon: 'link', label: 'Link to a score', onPress: actions.openLink },
    status === 'ready' && { icon: 'share-outline', label: 'Share', onPress: actions.openShare },
    { icon: 'metronome', label: 'Metronome', onPress: actions.openMetronome },
    { icon: 'book-outline', label: 'Display', onPress: actions.openDisplay },
  ].filter(Boolean);

  return (
    <BottomSheet title={song.title} onClose={onClose}>
      {Boolean(score?.notes) && <ThemedText color="secondaryTextColor">{score.notes}</ThemedText>}
      <RowGroup isRaised>
        {rows.map((row) => (
          <ListRow key={row.label} hasChevron {...row} />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
