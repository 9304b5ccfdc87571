import { BackingTrackSheet } from '../../../components/backingTrack/BackingTrackSheet';
import { KeyPickerSheet } from '../../../components/keys/KeyPickerSheet';
import { MetronomeSheet } from '../../../components/metronome/MetronomeSheet';
import { ScoreDetailsSheet } from '../../../components/scores/ScoreDetailsSheet';
import { ScorePickerSheet } from '../../../components/scores/ScorePickerSheet';
import { AddToSetlistSheet } from '../../../components/setlists/AddToSetlistSheet';
import { ShareScoreSheet } from '../../../components/sharing/ShareScoreSheet';
import { TunerSheet } from '../../../components/tuner/TunerSheet';
import { getSongKey, isTransposable } from '../../../lib/viewer/songs';
import { CropEditor } from '../crop/CropEditor';
import { DisplaySheet } from './DisplaySheet';
import { InsertSheet } from './InsertSheet';
import { KeyAndPartsSheet } from './KeyAndPartsSheet';
import { PageOrderSheet } from './PageOrderSheet';
import { SongListSheet } from './SongListSheet';
import { SongMenuSheet } from './SongMenuSheet';

// A PDF or a placeholder cannot be transposed, so its key is only a label for the player.
function KeySheet({ song, changeSong, onClose }) {
  const onChange = (changes) => changeSong(song, changes);
  if (isTransposable(song)) {
    return <KeyAndPartsSheet song={song} onChange={onChange} onClose={onClose} />;
  }
  return (
    <KeyPickerSheet
      title={song.item ? 'Key for this set' : 'Written key'}
      message={song.score && 'This names the key. The printed music stays as it is.'}
      clearLabel={song.item && song.score ? 'As written' : 'No key'}
      value={getSongKey(song)}
      onChange={(key) => onChange(song.item ? { performanceKey: key } : { key })}
      onClose={onClose}
    />
  );
}

/** Renders the open sheet, which `name` selects, or nothing when that is null. */
export function ViewerSheet({ name, setlistName, performance, actions }) {
  const { song, songs, songCount, position, positionInSet, changeSong } = performance;
  const { score, scoreId } = song;
  const onClose = actions.closeSheet;

  switch (name) {
    case 'key':
      return <KeySheet song={song} changeSong={changeSong} onClose={onClose} />;
    case 'display':
      return <DisplaySheet viewport={performance.scene.viewport} onClose={onClose} />;
    case 'menu':
      return <SongMenuSheet song={song} actions={actions} onClose={onClose} />;
    case 'songList':
      return (
        <SongListSheet
          title={setlistName}
          songs={songs.slice(0, songCount)}
          currentIndex={positionInSet.songIndex}
          onSelect={actions.goToSong}
          onClose={onClose}
        />
      );
    case 'request':
      return (
        <ScorePickerSheet
          title="Find a song"
          onPick={([pickedScore]) => actions.playRequest(pickedScore)}
          onClose={onClose}
        />
      );
    case 'link':
      return (
        <ScorePickerSheet
          title={`Link ${song.title}`}
          onPick={([pickedScore]) => actions.linkScore(pickedScore)}
          onClose={onClose}
        />
      );
    case 'insert':
      return <InsertSheet onSelect={actions.startInsertion} onClose={onClose} />;
    case 'crop':
      return <CropEditor score={score} startPageIndex={position.pageIndex} onClose={onClose} />;
    case 'pageOrder':
      return <PageOrderSheet score={score} onClose={onClose} />;
    case 'metronome':
      return <MetronomeSheet onClose={onClose} />;
    case 'tuner':
      return <TunerSheet onClose={onClose} />;
    case 'details':
      return <ScoreDetailsSheet scoreId={scoreId} onClose={onClose} />;
    case 'backingTrack':
      return <BackingTrackSheet scoreId={scoreId} onClose={onClose} />;
    case 'share':
      return (
        <ShareScoreSheet
          scoreId={scoreId}
          viewOptions={song.viewOptions}
          setlistItem={song.item}
          onClose={onClose}
        />
      );
    case 'addToSetlist':
      return <AddToSetlistSheet scoreIds={[scoreId]} onClose={onClose} />;
    default:
      return null;
  }
}
