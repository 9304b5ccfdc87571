import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { ActionButton } from '../../components/controls/ActionButton';
import { LabeledField } from '../../components/controls/LabeledField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ThemedText } from '../../components/theme/ThemedText';
import { useFeedback } from '../../contexts/FeedbackContext';
import { containsIrealLink } from '../../lib/import/detectFileKind';

function PasteLinkForm({ onSubmit }) {
  const { runAction } = useFeedback();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function submitText(candidate, errorText) {
    if (containsIrealLink(candidate)) onSubmit(candidate);
    else setError(errorText);
  }

  // A playlist's link can be megabytes long, so it goes straight to the importer, not the field.
  async function submitClipboard() {
    submitText(await getStringAsync(), 'The clipboard has no iReal Pro link. Copy one first.');
  }

  return (
    <>
      <ThemedText color="secondaryTextColor">
        Copy the link of a song or a playlist from iReal Pro, its forum or a message.
      </ThemedText>
      <LabeledField
        label="Link"
        placeholder="irealb://…"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
      />
      {text === '' ? (
        <ActionButton
          variant="primary"
          isLarge
          icon="clipboard-outline"
          label="Paste and import"
          onPress={() => runAction(submitClipboard, 'Paste the link into the field instead.')}
        />
      ) : (
        <ActionButton
          variant="primary"
          isLarge
          label="Import link"
          onPress={() =>
            submitText(text, 'An iReal Pro link starts with irealb:// or irealbook://.')
          }
        />
      )}
    </>
  );
}

/** Asks for an iReal Pro link, closes, and calls `onSubmit` with it as a file for the queue. */
export function PasteLinkSheet({ onSubmit, onClose }) {
  function submitLink(text) {
    onClose();
    onSubmit({ name: 'iReal Pro link', bytes: new TextEncoder().encode(text) });
  }

  return (
    <BottomSheet title="iReal Pro link" onClose={onClose}>
      <PasteLinkForm onSubmit={submitLink} />
    </BottomSheet>
  );
}
