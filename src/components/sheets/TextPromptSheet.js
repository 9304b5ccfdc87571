import { useState } from 'react';

import { describeSaveError } from '../../services/files/storageErrors';
import { ActionButton } from '../controls/ActionButton';
import { LabeledField } from '../controls/LabeledField';
import { BottomSheet } from './BottomSheet';

function TextPromptForm({
  initialValue = '',
  submitLabel = 'Save',
  validate,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const [text, setText] = useState(initialValue);
  const [saveError, setSaveError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const trimmedText = text.trim();
  const validationError = isSaving ? null : validate?.(trimmedText);
  const canSubmit = trimmedText !== '' && !validationError && !isSaving;

  async function submitText() {
    if (!canSubmit) return;
    setIsSaving(true);
    try {
      await onSubmit(trimmedText);
      onClose();
    } catch (error) {
      setSaveError(describeSaveError(error));
      setIsSaving(false);
    }
  }

  return (
    <>
      <LabeledField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={text}
        error={validationError ?? saveError}
        onChangeText={setText}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
      <ActionButton
        variant="primary"
        isLarge
        label={submitLabel}
        disabled={!canSubmit}
        onPress={submitText}
      />
    </>
  );
}

/**
 * Asks for one line of text, awaits `onSubmit(text)` and closes. A failure keeps the text on screen.
 * `validate(text)` returns a message or null. Other props go to the `LabeledField`.
 */
export function TextPromptSheet({ title, ...formProps }) {
  return (
    <BottomSheet title={title} onClose={formProps.onClose}>
      <TextPromptForm {...formProps} />
    </BottomSheet>
  );
}
