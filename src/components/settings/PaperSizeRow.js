import { useSettings } from '../../contexts/SettingsContext';
import { PAPER_SIZES } from '../../lib/export/paperSizes';
import { SegmentedControl } from '../controls/SegmentedControl';
import { ListRow } from '../layout/ListRow';

const LABEL = 'Paper size';
const OPTIONS = Object.entries(PAPER_SIZES).map(([value, { label }]) => ({ value, label }));

/** The row for the page size of PDFs and prints. Other props go to the `ListRow`. */
export function PaperSizeRow(rowProps) {
  const { settings, updateSettings } = useSettings();
  return (
    <ListRow label={LABEL} {...rowProps}>
      <SegmentedControl
        label={LABEL}
        options={OPTIONS}
        value={settings.paperSize}
        onChange={(paperSize) => updateSettings({ paperSize })}
      />
    </ListRow>
  );
}
