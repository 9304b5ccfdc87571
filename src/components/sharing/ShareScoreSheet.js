import { useSettings } from '../../contexts/SettingsContext';
import { useScore } from '../../hooks/useScore';
import { describePdfView } from '../../lib/export/describePdfView';
import { hasPdfPages } from '../../lib/pages/pdfPages';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { PaperSizeRow } from '../settings/PaperSizeRow';
import { BottomSheet } from '../sheets/BottomSheet';
import { GigpackGroup } from './GigpackGroup';
import { useExport } from './useExport';

/** Shares or prints a score. The viewer passes the `viewOptions` and `setlistItem` that it shows. */
export function ShareScoreSheet({ scoreId, viewOptions, setlistItem, onClose }) {
  const { data: score } = useScore(scoreId);
  const { settings } = useSettings();
  const exporter = useExport(onClose);

  const disabled = exporter.isBusy || !score;
  const pdfOptions = { kind: 'score', scoreId, viewOptions, setlistItem };
  const pdfView = score && !hasPdfPages(score) ? (viewOptions ?? settings) : {};

  return (
    <>
      <BottomSheet
        title={score ? `Share ${score.title}` : 'Share'}
        footer={exporter.footer}
        onClose={onClose}
      >
        <RowGroup isRaised title="For anyone">
          <ListRow
            icon="document-outline"
            label="Share as PDF"
            detail={describePdfView(pdfView)}
            hasChevron
            disabled={disabled}
            onPress={() => exporter.sharePdf(pdfOptions)}
          />
          <ListRow
            icon="print-outline"
            label="Print"
            detail="The same pages, on paper"
            hasChevron
            disabled={disabled}
            onPress={() => exporter.printPdf(pdfOptions)}
          />
          <PaperSizeRow icon="resize-outline" />
        </RowGroup>
        <GigpackGroup
          label="Editable copy"
          scoreIds={[scoreId]}
          disabled={disabled}
          onShare={(options) => exporter.shareGigpack({ score, ...options })}
        />
      </BottomSheet>
      {exporter.captureElement}
    </>
  );
}
