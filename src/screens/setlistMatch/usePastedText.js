import { getStringAsync } from 'expo-clipboard';
import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_SETLIST_ITEM_COUNT } from '../../constants/limits';
import { ImportError } from '../../lib/import/ImportError';
import { isSongItem, parseSetlistText } from '../../lib/setlists/parseSetlistText';

// A longer text, such as a whole chat export, would stall the field.
const MAX_PASTE_LENGTH = 200_000;

const NO_TEXT_MESSAGE = 'Nothing was pasted. Copy the list first, or type it here.';
const NO_SONGS_MESSAGE = 'No songs found. Put one title on each line.';
const TOO_LONG_MESSAGE = `That is too much for one setlist, which holds ${MAX_SETLIST_ITEM_COUNT.toLocaleString('en')} lines. Copy only the songs.`;

/** A denied paste resolves to '' on a phone and rejects in a browser. Both mean no text. */
function readClipboard() {
  return getStringAsync().catch(() => '');
}

/**
 * The state of the paste field. With `readsClipboard` it starts with the clipboard's text.
 * `parseText()` returns a setlist draft, or shows why there is none and returns null.
 */
export function usePastedText({ readsClipboard }) {
  const [{ text, isEdited }, setField] = useState({ text: '', isEdited: false });
  const [error, setError] = useState(null);

  function setText(newText) {
    setField({ text: newText, isEdited: newText !== '' });
    setError(null);
  }

  function appendText(newText) {
    if (newText.length > MAX_PASTE_LENGTH) return setError(TOO_LONG_MESSAGE);
    setError(null);
    return setField((field) => ({
      ...field,
      text: [field.text.trimEnd(), newText].filter(Boolean).join('\n'),
    }));
  }

  async function appendClipboard() {
    const clipboardText = await readClipboard();
    if (clipboardText.trim() === '') setError(NO_TEXT_MESSAGE);
    else appendText(clipboardText);
  }

  function parseText() {
    try {
      const draft = parseSetlistText(text);
      if (draft.items.some(isSongItem)) return draft;
      setError(NO_SONGS_MESSAGE);
    } catch (parseError) {
      if (!(parseError instanceof ImportError)) throw parseError;
      setError(TOO_LONG_MESSAGE);
    }
    return null;
  }

  const fillField = useEffectEvent((clipboardText) => text === '' && appendText(clipboardText));
  useEffect(() => {
    if (readsClipboard) readClipboard().then((clipboardText) => fillField(clipboardText));
  }, [readsClipboard]);

  return { text, isEdited, error, setText, appendClipboard, parseText };
}
