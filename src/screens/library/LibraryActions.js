import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';

import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { SettingsButton } from '../../components/settings/SettingsButton';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ROUTES } from '../../constants/routes';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

/** The Import, New and Settings buttons. */
export const LibraryActions = memo(function LibraryActions() {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);

  function openRoute(routeName) {
    setIsNewSheetOpen(false);
    navigation.navigate(routeName);
  }

  const openImport = () => openRoute(ROUTES.import);
  const openNewSheet = () => setIsNewSheetOpen(true);

  return (
    <>
      {isWide ? (
        <>
          <ActionButton icon="download-outline" label="Import" onPress={openImport} />
          <ActionButton variant="primary" icon="add" label="New" onPress={openNewSheet} />
        </>
      ) : (
        <>
          <IconButton icon="download-outline" label="Import" onPress={openImport} />
          <IconButton icon="add-circle" iconSize={32} label="New" onPress={openNewSheet} />
        </>
      )}
      <SettingsButton />
      {isNewSheetOpen && (
        <BottomSheet title="New score" onClose={() => setIsNewSheetOpen(false)}>
          <RowGroup isRaised>
            <ListRow
              icon="chart"
              label="New chord chart"
              aria-label="New chord chart"
              detail="Type chords in bars, or over lyrics"
              hasChevron
              onPress={() => openRoute(ROUTES.chartEditor)}
            />
            <ListRow
              icon="musical-notes-outline"
              label="New manuscript"
              aria-label="New manuscript"
              detail="Write notes on a stave"
              hasChevron
              onPress={() => openRoute(ROUTES.manuscriptEditor)}
            />
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
});
