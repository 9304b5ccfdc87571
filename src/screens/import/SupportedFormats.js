import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';

const FORMATS = [
  { icon: 'document-text-outline', label: 'Sheet music', detail: 'PDF, scans and photos' },
  { icon: 'chart', label: 'Chord charts', detail: 'iReal Pro, ChordPro, OnSong and plain text' },
  { icon: 'musical-note-outline', label: 'Notation', detail: 'MusicXML and MIDI' },
  { icon: 'book-outline', label: 'Fake books', detail: 'A PDF, split by hand or by its CSV index' },
  {
    icon: 'list-outline',
    label: 'Setlists',
    detail: 'Gigstave, forScore, web pages and plain text',
  },
  { icon: 'headset-outline', label: 'Backing tracks', detail: 'MP3, M4A and WAV' },
];

export function SupportedFormats() {
  return (
    <RowGroup title="What you can bring">
      {FORMATS.map((format) => (
        <ListRow key={format.label} {...format} />
      ))}
    </RowGroup>
  );
}
