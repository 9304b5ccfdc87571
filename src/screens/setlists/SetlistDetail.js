import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ROUTES } from '../../constants/routes';
import { useSetlist } from '../../hooks/useSetlists';
import { SetlistHeader } from './SetlistHeader';
import { SetlistItemList } from './SetlistItemList';
import { SetlistSheets } from './SetlistSheets';
import { useSetlistItems } from './useSetlistItems';

function SetlistEditor({ setlist, isWide, onBack, onSelectSetlist }) {
  const navigation = useNavigation();
  const editor = useSetlistItems(setlist);
  const [sheet, setSheet] = useState(null);
  const setlistId = setlist.id;

  const openSheet = useCallback((name, item) => setSheet({ name, itemId: item?.id }), []);
  const editItem = useCallback((item) => openSheet('editItem', item), [openSheet]);
  const chooseScore = useCallback((item) => openSheet('chooseScore', item), [openSheet]);
  const performFromItem = useCallback(
    (item) => navigation.navigate(ROUTES.viewer, { setlistId, itemId: item?.id }),
    [navigation, setlistId],
  );
  const pasteList = () => navigation.navigate(ROUTES.setlistMatch, { setlistId });

  return (
    <>
      <SetlistHeader
        setlist={setlist}
        isWide={isWide}
        onBack={onBack}
        onPerform={() => performFromItem()}
        onPaste={pasteList}
        onOpenSheet={openSheet}
      />
      {editor.items.length === 0 ? (
        <EmptyListMessage
          icon="musical-notes-outline"
          title="No songs yet"
          message="Pick them from your library, or paste the list from your band chat."
        >
          <ActionButton
            variant="primary"
            isLarge
            icon="add"
            label="Add songs"
            onPress={() => openSheet('addSongs')}
          />
          <ActionButton isLarge icon="clipboard-outline" label="Paste" onPress={pasteList} />
        </EmptyListMessage>
      ) : (
        <SetlistItemList
          items={editor.items}
          hasColumns={isWide}
          onMove={editor.moveItem}
          onPerform={performFromItem}
          onEdit={editItem}
          onChooseScore={chooseScore}
        />
      )}
      {sheet && (
        <SetlistSheets
          key={sheet.name}
          sheet={sheet}
          setlist={setlist}
          editor={editor}
          onOpenSheet={openSheet}
          onSelectSetlist={onSelectSetlist}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

/** One setlist. `onSelectSetlist(id)` shows another one, or none. */
export function SetlistDetail({ setlistId, ...editorProps }) {
  const query = useSetlist(setlistId);
  return (
    <QueryContent query={query}>
      {(setlist) =>
        setlist ? (
          <SetlistEditor key={setlist.id} setlist={setlist} {...editorProps} />
        ) : (
          <EmptyListMessage icon="list-outline" title="This setlist has been deleted">
            <ActionButton
              label="Show all setlists"
              onPress={() => editorProps.onSelectSetlist(undefined)}
            />
          </EmptyListMessage>
        )
      }
    </QueryContent>
  );
}
