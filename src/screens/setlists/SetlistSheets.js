import { ScorePickerSheet } from '../../components/scores/ScorePickerSheet';
import { SetlistNameSheet } from '../../components/setlists/SetlistNameSheet';
import { TextPromptSheet } from '../../components/sheets/TextPromptSheet';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabase } from '../../contexts/StorageContext';
import { addSetlistItems, updateSetlist } from '../../services/setlists';
import { EventDateSheet } from './EventDateSheet';
import { SetlistExportSheet } from './SetlistExportSheet';
import { SetlistItemSheet } from './SetlistItemSheet';
import { SetlistMenuSheet } from './SetlistMenuSheet';

function suggestHeading(items) {
  const setCount = items.filter(
    ({ kind, title }) => kind === 'heading' && /^set/i.test(title),
  ).length;
  return `Set ${setCount + 1}`;
}

/** The open sheet of a setlist. `sheet` is `{ name, itemId? }`. */
export function SetlistSheets({ sheet, setlist, editor, onOpenSheet, onSelectSetlist, onClose }) {
  const database = useDatabase();
  const { runAction } = useFeedback();
  const item = editor.items.find(({ id }) => id === sheet.itemId);
  const promptProps = { submitLabel: 'Add', maxLength: MAX_TITLE_LENGTH, onClose };
  const addItem = (draft) => addSetlistItems(database, setlist.id, [draft], item?.position);

  switch (sheet.name) {
    case 'menu':
      return (
        <SetlistMenuSheet
          setlist={setlist}
          onOpenSheet={onOpenSheet}
          onSelectSetlist={onSelectSetlist}
          onClose={onClose}
        />
      );
    case 'rename':
      return (
        <SetlistNameSheet
          title="Rename setlist"
          initialValue={setlist.name}
          submitLabel="Save"
          onSubmit={(name) => updateSetlist(database, setlist.id, { name })}
          onClose={onClose}
        />
      );
    case 'date':
      return (
        <EventDateSheet
          eventDate={setlist.eventDate}
          onChange={(eventDate) =>
            runAction(() => updateSetlist(database, setlist.id, { eventDate }))
          }
          onClose={onClose}
        />
      );
    case 'export':
      return <SetlistExportSheet setlist={setlist} onClose={onClose} />;
    case 'addSongs':
      return (
        <ScorePickerSheet
          title="Add songs"
          isMultiple
          onPick={(scores) =>
            editor.addItems(scores.map(({ id, title }) => ({ scoreId: id, title })))
          }
          onClose={onClose}
        />
      );
    case 'addHeading':
      return (
        <TextPromptSheet
          title="Add a heading"
          label="Heading"
          initialValue={suggestHeading(editor.items)}
          onSubmit={(title) => addItem({ kind: 'heading', title })}
          {...promptProps}
        />
      );
    case 'addPlaceholder':
      return (
        <TextPromptSheet
          title="Add a placeholder"
          label="Title"
          onSubmit={(title) => addItem({ title })}
          {...promptProps}
        />
      );
    case 'chooseScore':
      return (
        <ScorePickerSheet
          title={`Score for ${item.title}`}
          onPick={([score]) => editor.updateItem(item, { scoreId: score.id })}
          onClose={onClose}
        />
      );
    case 'editItem':
      return (
        item && (
          <SetlistItemSheet
            item={item}
            editor={editor}
            onOpenSheet={onOpenSheet}
            onClose={onClose}
          />
        )
      );
    default:
      throw new Error(`sheet.name is unknown: ${sheet.name}`);
  }
}
