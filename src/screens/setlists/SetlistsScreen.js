import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SetlistNameSheet } from '../../components/setlists/SetlistNameSheet';
import { ROUTES } from '../../constants/routes';
import { SIZE, SPACE } from '../../constants/theme';
import { useDatabase } from '../../contexts/StorageContext';
import { useStyles } from '../../contexts/ThemeContext';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useSetlistGroups } from '../../hooks/useSetlists';
import { createSetlist } from '../../services/setlists';
import { SetlistDetail } from './SetlistDetail';
import { SetlistIndex } from './SetlistIndex';
import { useSelectedSetlist } from './useSelectedSetlist';

const SIDEBAR_WIDTH = 320;
// From this width a song's note, tempo and length get their own columns.
const MIN_WIDE_DETAIL_WIDTH = 740;

function NoSetlistsMessage({ onCreate, onPaste, onImport }) {
  return (
    <EmptyListMessage
      icon="list-outline"
      title="No setlists yet"
      message="Build one from your library, or paste the list from your band chat and Gigstave finds the songs."
    >
      <ActionButton variant="primary" isLarge icon="add" label="New setlist" onPress={onCreate} />
      <ActionButton isLarge icon="clipboard-outline" label="Paste a list" onPress={onPaste} />
      <ActionButton
        isLarge
        icon="download-outline"
        label="Import a setlist file"
        onPress={onImport}
      />
    </EmptyListMessage>
  );
}

export function SetlistsScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const database = useDatabase();
  const insets = useSafeAreaInsets();
  const paneStyle = { paddingTop: insets.top };
  const isShort = useIsShortLayout();
  const isWide = useIsWideLayout();
  const hasTwoPanes = isWide && !isShort;
  const safeWidth = useWindowDimensions().width - insets.left - insets.right;
  const detailWidth = hasTwoPanes ? safeWidth - SIDEBAR_WIDTH : safeWidth;
  const query = useSetlistGroups();
  const setlists = Object.values(query.data ?? {}).flat();
  const { selectedId, selectSetlist } = useSelectedSetlist(setlists, hasTwoPanes);
  const [isNaming, setIsNaming] = useState(false);

  const startNaming = () => setIsNaming(true);
  const pasteList = () => navigation.navigate(ROUTES.setlistMatch);

  return (
    <ScreenLayout edges={[]}>
      <View style={styles.panes}>
        {(hasTwoPanes || !selectedId) && (
          <View style={[selectedId ? styles.sidebar : styles.pane, paneStyle]}>
            <ScreenHeader title="Setlists">
              {setlists.length > 0 && (
                <>
                  <IconButton
                    icon="clipboard-outline"
                    label="Paste a list"
                    iconSize={22}
                    onPress={pasteList}
                  />
                  <ActionButton
                    icon="add"
                    label="New"
                    onPress={startNaming}
                    style={styles.newButton}
                  />
                </>
              )}
            </ScreenHeader>
            <QueryContent query={query}>
              {(groups) =>
                setlists.length === 0 ? (
                  <NoSetlistsMessage
                    onCreate={startNaming}
                    onPaste={pasteList}
                    onImport={() => navigation.navigate(ROUTES.import)}
                  />
                ) : (
                  <SetlistIndex groups={groups} selectedId={selectedId} onSelect={selectSetlist} />
                )
              }
            </QueryContent>
          </View>
        )}
        {selectedId && (
          <View style={[styles.pane, paneStyle]}>
            <SetlistDetail
              setlistId={selectedId}
              isWide={isWide && detailWidth >= MIN_WIDE_DETAIL_WIDTH}
              onBack={hasTwoPanes ? undefined : () => selectSetlist(undefined)}
              onSelectSetlist={selectSetlist}
            />
          </View>
        )}
      </View>
      {isNaming && (
        <SetlistNameSheet
          onSubmit={async (name) => selectSetlist((await createSetlist(database, { name })).id)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </ScreenLayout>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
    sidebar: {
      width: SIDEBAR_WIDTH,
      backgroundColor: colors.cardBackground,
      borderRightColor: colors.dividerColor,
      borderRightWidth: SIZE.hairline,
    },
    newButton: { marginRight: SPACE.sm },
  });
