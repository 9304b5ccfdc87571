/** How each score type is named and drawn. `color` names a colour token. */
export const SCORE_TYPES = {
  chart: { label: 'Chord chart', icon: 'chart', color: 'accentColor' },
  manuscript: { label: 'Manuscript', icon: 'musical-notes-outline', color: 'noteColor' },
  pdf: { label: 'PDF', icon: 'document-text-outline', color: 'secondaryTextColor' },
  image: { label: 'Photo', icon: 'camera-outline', color: 'warningColor' },
  musicxml: { label: 'MusicXML', icon: 'musical-note-outline', color: 'noteColor' },
  midi: { label: 'MIDI', icon: 'piano', color: 'successColor' },
};
