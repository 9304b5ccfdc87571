import { useState } from 'react';

import { ActionButton } from '../../../components/controls/ActionButton';
import { LabeledField } from '../../../components/controls/LabeledField';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { ThemedText } from '../../../components/theme/ThemedText';
import { useDatabase } from '../../../contexts/StorageContext';
import { formatCount } from '../../../lib/text/formatValues';
import { formatPageOrder, parsePageOrder } from '../../../lib/viewer/pageOrder';
import { describeSaveError } from '../../../services/files/storageErrors';
import { updateScore } from '../../../services/scores';

function PageOrderForm({ score, onClose }) {
  const database = useDatabase();
  const printedOrder = Array.from({ length: score.pageCount }, (_, pageIndex) => pageIndex);
  const [text, setText] = useState(formatPageOrder(score.pageOrder ?? printedOrder));
  const [errorMessage, setErrorMessage] = useState(null);

  async function saveOrder(orderText) {
    const result = parsePageOrder(orderText, score.pageCount);
    setErrorMessage(result.errorMessage);
    if (result.errorMessage) return;
    try {
      await updateScore(database, score.id, { pageOrder: result.pageOrder });
      onClose();
    } catch (error) {
      setErrorMessage(describeSaveError(error));
    }
  }

  return (
    <>
      <ThemedText color="secondaryTextColor">
        {`This score has ${formatCount(score.pageCount, 'page')}. Type a page twice for a repeat, ` +
          'or leave it out for a cut, like 1, 2, 3, 2, 4. Taps and the pedal follow this order.'}
      </ThemedText>
      <LabeledField
        label="Pages in playing order"
        value={text}
        error={errorMessage}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => saveOrder(text)}
      />
      <ActionButton variant="primary" isLarge label="Save order" onPress={() => saveOrder(text)} />
      {score.pageOrder && (
        <ActionButton label="Use the printed order" onPress={() => saveOrder('')} />
      )}
    </>
  );
}

/** Edits the order in which the pages of a PDF score are played. */
export function PageOrderSheet({ score, onClose }) {
  return (
    <BottomSheet title="Page order" onClose={onClose}>
      <PageOrderForm score={score} onClose={onClose} />
    </BottomSheet>
  );
}
