import { hasBarline, toggleBarline } from '../../lib/manuscripts/editMeasures';
import { canTieNote, shiftNotePitch, toggleAccidental } from '../../lib/manuscripts/editNotes';
import { parsePitch } from '../../lib/notation/pitches';
import { KEY_ICONS } from './keyIcons';

const DURATION_LABELS = {
  whole: 'Whole note',
  half: 'Half note',
  quarter: 'Quarter note',
  eighth: 'Eighth note',
  sixteenth: 'Sixteenth note',
};

const ACCIDENTALS = [
  { label: 'Flat', alter: -1, shapes: KEY_ICONS.flat },
  { label: 'Natural', alter: 0, shapes: KEY_ICONS.natural },
  { label: 'Sharp', alter: 1, shapes: KEY_ICONS.sharp },
];

const BARLINE_LABELS = {
  single: 'Single barline',
  double: 'Double barline',
  repeatStart: 'Start repeat',
  repeatEnd: 'End repeat',
  final: 'Final barline',
};

/** Returns the `PaletteKey` props of the five barlines, for the selected bar. */
export function listBarlineKeys({ manuscript, selection, commit }) {
  const { measureIndex } = selection;
  return Object.entries(BARLINE_LABELS).map(([barline, label]) => ({
    label,
    shapes: KEY_ICONS[barline],
    // Nearly every bar has a single barline, so that key is not lit.
    isActive:
      barline === 'single' ? undefined : hasBarline(manuscript.measures[measureIndex], barline),
    onPress: () => commit(toggleBarline(manuscript, measureIndex, barline)),
  }));
}

function listModifierKeys(editor) {
  const { manuscript, selection, note, input } = editor;
  return [
    {
      label: 'Dot',
      shapes: KEY_ICONS.dot,
      isActive: input.dotted,
      disabled: !DURATION_LABELS[input.duration],
      onPress: editor.toggleDot,
    },
    { label: 'Rest', shapes: KEY_ICONS.rest, isActive: input.isRest, onPress: editor.toggleRest },
    {
      label: 'Tie',
      shapes: KEY_ICONS.tie,
      isActive: Boolean(note?.tieNext),
      disabled: !note || !canTieNote(manuscript, selection),
      onPress: editor.toggleTie,
    },
  ];
}

/** Returns the palette's groups by name, each `{ title, keys }` with the props of its keys. */
export function createPaletteGroups(editor, openSheet) {
  const { manuscript, selection, note, input, commit } = editor;
  const alter = note?.pitch ? parsePitch(note.pitch).alter : null;
  const createShiftKey = (label, icon, direction) => ({
    label,
    icon,
    disabled: alter === null,
    onPress: () => commit(shiftNotePitch(manuscript, selection, direction)),
  });

  return {
    duration: {
      title: editor.isEditing ? 'Selected note' : 'Next note',
      keys: Object.entries(DURATION_LABELS).map(([duration, label]) => ({
        label,
        shapes: KEY_ICONS[duration],
        isActive: input.duration === duration,
        onPress: () => editor.setDuration(duration),
      })),
    },
    modifier: { title: 'Dot · Rest · Tie', keys: listModifierKeys(editor) },
    accidental: {
      title: 'Accidental',
      keys: ACCIDENTALS.map((accidental) => ({
        label: accidental.label,
        shapes: accidental.shapes,
        isActive: accidental.alter === 0 ? undefined : accidental.alter === alter,
        disabled: alter === null,
        onPress: () => commit(toggleAccidental(manuscript, selection, accidental.alter)),
      })),
    },
    barline: { title: 'Barline', keys: listBarlineKeys(editor) },
    measure: {
      title: '',
      keys: [{ label: 'Edit bar', text: 'Bar', onPress: () => openSheet('measure') }],
    },
    chord: {
      title: 'Chord',
      keys: [
        {
          label: 'Chord symbol',
          shapes: KEY_ICONS.chord,
          disabled: !note,
          onPress: () => openSheet('chord'),
        },
      ],
    },
    pitchShift: {
      title: 'Nudge',
      keys: [
        createShiftKey('Move up', 'arrow-up', 1),
        createShiftKey('Move down', 'arrow-down', -1),
      ],
    },
    deletion: {
      title: '',
      keys: [
        {
          label: 'Delete note',
          icon: 'backspace-outline',
          color: 'errorColor',
          disabled: !note,
          onPress: editor.deleteNote,
        },
      ],
    },
  };
}
