import { SwitchRow } from '../../components/controls/SwitchRow';
import { FormScroll } from '../../components/layout/FormScroll';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ThemedText } from '../../components/theme/ThemedText';
import { KEPT_COPY_SUFFIX } from '../../lib/gigpack/compareScores';
import { formatDate } from '../../lib/text/formatValues';
import { ConflictRow } from './ConflictRow';

const CONFLICT_HINT = `Keep both adds the file’s version with “${KEPT_COPY_SUFFIX.trim()}” after its title. `;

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
          {conflicts.map((score) => (
            <ConflictRow
              key={score.id}
              score={score}
              resolution={choices.declinedIds.includes(score.id) ? 'mine' : 'both'}
              onChange={(resolution) => resolveConflict(score.id, resolution)}
            />
          ))}
        </RowGroup>
      )}
      <ThemedText variant="detail" color="secondaryTextColor">
        {conflicts.length > 0 && CONFLICT_HINT}
        Nothing in your library is overwritten or removed.
      </ThemedText>
    </FormScroll>
  );
}
