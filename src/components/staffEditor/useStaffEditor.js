import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { useUndoHistory } from '../../hooks/useUndoHistory';
import {
  deleteNote,
  moveNote,
  placeNote,
  setNoteValue,
  toggleRest,
  toggleTie,
} from '../../lib/manuscripts/editNotes';
import { findTapTarget } from '../../lib/manuscripts/findTapTarget';
import { getNote, getPreviousPosition } from '../../lib/manuscripts/manuscriptModel';
import { getNoteTicks } from '../../lib/manuscripts/rhythm';
import { clampSelection } from '../../lib/manuscripts/selection';

const FIRST_MEASURE = { measureIndex: 0, noteIndex: null };
const DEFAULT_INPUT = { duration: 'quarter', dotted: false, isRest: false };

/** Holds a manuscript and its selection. An undo step remembers where its edit was made. */
function useEditHistory(initialValue, onChange) {
  const history = useUndoHistory({ manuscript: initialValue, selection: FIRST_MEASURE });
  const { manuscript } = history.value;
  const [movedSelection, select] = useState(null);
  const rawSelection = movedSelection ?? history.value.selection;
  const selection = useMemo(
    () => clampSelection(manuscript, rawSelection),
    [manuscript, rawSelection],
  );

  const reportedRef = useRef(initialValue);
  const reportChange = useEffectEvent(onChange);
  useEffect(() => {
    if (manuscript !== reportedRef.current) reportChange(manuscript);
    reportedRef.current = manuscript;
  }, [manuscript]);

  return {
    manuscript,
    selection,
    select,
    canUndo: history.canUndo,
    canRedo: history.canRedo,
    commit(editedManuscript, newSelection = selection) {
      if (editedManuscript === manuscript) return;
      history.setValue({ manuscript: editedManuscript, selection: newSelection });
      select(null);
    },
    undo() {
      select(history.value.selection);
      history.undo();
    },
    redo() {
      select(null);
      history.redo();
    },
  };
}

/**
 * The state and commands of the staff editor.
 *
 * The note just placed is selected, so that accidentals, ties and chords apply to it, while the
 * duration, dot and rest keys set the `input` for the next note. A note that the user taps is
 * selected with `isEditing`, and then those keys change it too.
 */
export function useStaffEditor(initialValue, onChange) {
  const history = useEditHistory(initialValue, onChange);
  const { manuscript, selection, select, commit } = history;
  const [nextInput, setNextInput] = useState(DEFAULT_INPUT);

  const note = getNote(manuscript, selection);
  const isEditing = Boolean(note && selection.isEditing);
  const input = isEditing
    ? { duration: note.duration, dotted: note.dotted, isRest: note.pitch === null }
    : nextInput;

  function addNote(position, staffPosition) {
    const result = placeNote(manuscript, position, { ...input, staffPosition });
    setNextInput(input);
    commit(result.manuscript, result.position);
  }

  function tapSystem(system, point) {
    const target = findTapTarget(manuscript, system, point, getNoteTicks(input));
    const { kind, position, staffPosition } = target;
    const isSelected =
      position.measureIndex === selection.measureIndex &&
      position.noteIndex === selection.noteIndex;
    if (kind === 'gap') {
      addNote(position, staffPosition);
      return;
    }
    const moved =
      isSelected && note?.pitch ? moveNote(manuscript, position, staffPosition) : manuscript;
    if (moved === manuscript) select({ ...position, isEditing: true });
    else commit(moved);
  }

  function changeValue(changes) {
    if (isEditing) commit(setNoteValue(manuscript, selection, changes));
    else setNextInput({ ...input, ...changes });
  }

  return {
    ...history,
    note,
    input,
    isEditing,
    addNote,
    tapSystem,
    selectMeasure: (measureIndex) => select({ measureIndex, noteIndex: null }),
    setDuration: (duration) => changeValue({ duration, dotted: false }),
    toggleDot: () => changeValue({ dotted: !input.dotted }),
    toggleRest() {
      if (isEditing) commit(toggleRest(manuscript, selection));
      else setNextInput({ ...input, isRest: !input.isRest });
    },
    toggleTie() {
      const result = toggleTie(manuscript, selection, input);
      commit(result.manuscript, result.position);
    },
    deleteNote() {
      const previous = getPreviousPosition(manuscript, selection);
      commit(deleteNote(manuscript, selection), isEditing ? selection : (previous ?? selection));
    },
  };
}
