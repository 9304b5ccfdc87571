import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { FormScroll } from '../../components/layout/FormScroll';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ThemedText } from '../../components/theme/ThemedText';
import { formatDate } from '../../lib/text/formatValues';

const CONFLICT_OPTIONS = [
  { value: 'both', label: 'Keep both' },
  { value: 'mine', label: 'Keep mine' },
];

/** Says what an archive holds, and asks about each score that differs from the library's. */
export function ArchiveReview({ fileName, plan, choices, onChange }) {
  const { manifest, scores } = plan;
  const listScores = (status) => scores.filter((score) => score.status === status);
  const conflicts = listScores('conflict');

  function resolveConflict(scoreId, resolution) {
    const otherIds = choices.declinedIds.filter((id) => id !== scoreId);
    onChange({
      ...choices,
      declinedIds: resolution === 'mine' ? [...otherIds, scoreId] : otherIds,
    });
  }

  return (
    <FormScroll>
      <RowGroup>
        <ListRow
          icon="archive-outline"
          label={fileName}
          detail={`Made on ${formatDate(manifest.createdAt)}`}
        />
        <ListRow label="New scores" value={String(listScores('new').length)} />
        <ListRow label="Already in your library" value={String(listScores('same').length)} />
        {manifest.kind === 'backup' && (
          <ListRow label="Setlists" value={String(manifest.setlists.length)} />
        )}
        {manifest.kind === 'backup' && (
          <SwitchRow
            label="Use the backup’s settings"
            value={choices.restoresSettings}
            onChange={(restoresSettings) => onChange({ ...choices, restoresSettings })}
          />
        )}
      </RowGroup>
      {conflicts.length > 0 && (
        <RowGroup title="Different from your copy">
          {conflicts.map(({ id, title, composer }) => (
            <ListRow key={id} label={title} detail={composer}>
              <SegmentedControl
                label={title}
                options={CONFLICT_OPTIONS}
                value={choices.declinedIds.includes(id) ? 'mine' : 'both'}
                onChange={(resolution) => resolveConflict(id, resolution)}
              />
            </ListRow>
          ))}
        </RowGroup>
      )}
      <ThemedText variant="detail" color="secondaryTextColor">
        Nothing in your library is overwritten or removed.
      </ThemedText>
    </FormScroll>
  );
}
