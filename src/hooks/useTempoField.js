import { useState } from 'react';

import { parseTempoText } from '../lib/scores/parseDetails';

const MAX_DIGIT_COUNT = 3;

/**
 * Returns the `fieldProps` of a tempo field that reports each keystroke to `onChange`. While its
 * text is not a valid tempo, it reports the tempo from before the edit. The error shows once the
 * field is full, or after `finishEdit()`, which returns whether the text is valid.
 */
export function useTempoField(tempoBpm, onChange) {
  const [edit, setEdit] = useState(null);
  // An undo changes tempoBpm, and so ends the edit.
  const currentEdit = edit?.tempoBpm === tempoBpm ? edit : null;
  const text = currentEdit?.text ?? String(tempoBpm ?? '');
  const { error } = parseTempoText(text);

  function changeText(nextText) {
    const previousBpm = currentEdit ? currentEdit.previousBpm : tempoBpm;
    const { value = previousBpm } = parseTempoText(nextText);
    const isFinished = nextText.length === MAX_DIGIT_COUNT;
    setEdit({ text: nextText, tempoBpm: value, previousBpm, isFinished });
    onChange(value);
  }

  function finishEdit() {
    setEdit(error ? { ...currentEdit, isFinished: true } : null);
    return !error;
  }

  const fieldProps = {
    label: 'Tempo',
    placeholder: 'BPM',
    inputMode: 'numeric',
    maxLength: MAX_DIGIT_COUNT,
    value: text,
    error: currentEdit?.isFinished ? error : undefined,
    onChangeText: changeText,
    onBlur: finishEdit,
  };
  return { fieldProps, finishEdit };
}
