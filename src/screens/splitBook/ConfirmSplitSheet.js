import { useState } from 'react';

import { ActionButton } from '../../components/controls/ActionButton';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ThemedText } from '../../components/theme/ThemedText';
import { formatCount } from '../../lib/text/formatValues';

/** Asks whether the book stays in the library, then awaits `onConfirm(keepsBook)`. */
export function ConfirmSplitSheet({ songCount, skippedCount, onConfirm, onClose }) {
  const [keepsBook, setKeepsBook] = useState(true);
  const [isSaving, setIsSaving] = useState(false);

  async function confirmSplit() {
    setIsSaving(true);
    await onConfirm(keepsBook);
    onClose();
  }

  return (
    <BottomSheet title={`Add ${formatCount(songCount, 'song')}`} onClose={onClose}>
      <ThemedText color="secondaryTextColor">
        Each becomes a score of its own. They share the book’s file and take no more space.
      </ThemedText>
      {skippedCount > 0 && (
        <ThemedText color="warningColor">
          {`${formatCount(skippedCount, 'song')} left out: outside the book, or already in your library.`}
        </ThemedText>
      )}
      <RowGroup isRaised>
        <SwitchRow
          label="Keep the whole book too"
          detail={
            keepsBook
              ? 'It stays in your library'
              : 'Markings on pages outside these songs are deleted'
          }
          value={keepsBook}
          onChange={setKeepsBook}
        />
      </RowGroup>
      <ActionButton
        variant="primary"
        isLarge
        label={isSaving ? 'Adding…' : 'Add to library'}
        disabled={isSaving}
        onPress={confirmSplit}
      />
    </BottomSheet>
  );
}
