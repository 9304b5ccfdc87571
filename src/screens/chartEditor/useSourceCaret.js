import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { insertKeyText, revertSmartPunctuation } from '../../lib/charts/editSource';

/**
 * Tracks the caret of the source field, and edits at it. The field owns its selection, except just
 * after `moveCaret` or `insertKey`: a selection prop that is always set makes Android's caret jump.
 */
export function useSourceCaret(source, onChangeSource) {
  const inputRef = useRef(null);
  const [selection, setSelection] = useState({ start: source.length, end: source.length });
  const [requestedSelection, setRequestedSelection] = useState(undefined);
  const [hasCaret, setHasCaret] = useState(false);
  const latestRef = useRef({ source, selection });

  useLayoutEffect(() => {
    latestRef.current = { source, selection };
  });

  // The field takes the focus after it has the new selection, so it never reports the old one.
  useLayoutEffect(() => {
    if (requestedSelection) inputRef.current.focus();
  }, [requestedSelection]);

  const moveCaret = useCallback((offset) => {
    const caretSelection = { start: offset, end: offset };
    setSelection(caretSelection);
    setRequestedSelection(caretSelection);
    setHasCaret(true);
  }, []);

  const insertKey = useCallback(
    (key) => {
      const edit = insertKeyText(latestRef.current.source, latestRef.current.selection, key);
      onChangeSource(edit.source);
      moveCaret(edit.caret);
    },
    [moveCaret, onChangeSource],
  );

  const focusSource = useCallback(() => inputRef.current.focus(), []);

  const inputProps = {
    ref: inputRef,
    selection: requestedSelection,
    onChangeText(text) {
      setRequestedSelection(undefined);
      onChangeSource(revertSmartPunctuation(source, text));
    },
    onSelectionChange({ nativeEvent }) {
      setSelection(nativeEvent.selection);
      setRequestedSelection(undefined);
      setHasCaret(true);
    },
  };

  const caret = hasCaret ? Math.min(selection.end, source.length) : null;
  return { caret, inputProps, moveCaret, insertKey, focusSource };
}
