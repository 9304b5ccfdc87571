import { memo, useState } from 'react';

import { FilterChip } from '../../components/controls/FilterChip';
import { IconButton } from '../../components/controls/IconButton';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSettings } from '../../contexts/SettingsContext';

const SORT_OPTIONS = [
  { value: 'title', label: 'Title A–Z' },
  { value: 'composer', label: 'Composer A–Z' },
  { value: 'opened', label: 'Recently opened' },
  { value: 'added', label: 'Recently added' },
];

export const SortButton = memo(function SortButton({ showsLabel = false }) {
  const { settings, updateSettings } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = SORT_OPTIONS.find((option) => option.value === settings.librarySort);

  return (
    <>
      {showsLabel ? (
        <FilterChip
          icon="swap-vertical"
          label={label}
          accessibilityLabel={`Sort: ${label}`}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <IconButton
          variant="raised"
          icon="swap-vertical"
          iconSize={20}
          label={`Sort: ${label}`}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={settings.librarySort}
          onChange={(librarySort) => updateSettings({ librarySort })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
