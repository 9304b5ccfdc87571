import { useEffect, useState } from 'react';

import { useFeedback } from '../../../contexts/FeedbackContext';
import { listInsertionAnnotations } from '../../../lib/annotations/marks';
import { DEFAULT_TOOL_STYLES, TOOL_OPTIONS } from '../../../lib/annotations/tools';
import { createId } from '../../../storage/createId';
import { createMarkActions } from './createMarkActions';
import { useMarkHistory } from './useMarkHistory';

/**
 * What the user is doing besides drawing. It has at most one of these fields:
 * - `pendingInsertionKind`: choosing where a 'space' or 'stave' goes.
 * - `selectedInsertionId`: adjusting an insertion; with `isWritingNotes`, in the staff editor.
 * - `cueDraft`: in the cue sheet, with `{ cue }` or `{ composedPage, position }` for a new one.
 */
const NO_TASK = {};

/**
 * The state of annotate mode, shared by `MarkupOverlay` on each page and by `MarkupControls`.
 * `onMarksChange(scoreId, marks)` is called on each edit, before the edit is saved.
 */
export function useMarkup({ score, viewOptions, marks, onMarksChange, isActive }) {
  const { requestConfirmation, showMessage } = useFeedback();
  const { edit, ...history } = useMarkHistory({ score, marks, onMarksChange });
  const actions = createMarkActions(edit);
  const [tool, setTool] = useState('pen');
  const [toolStyles, setToolStyles] = useState(DEFAULT_TOOL_STYLES);
  const [task, setTask] = useState(NO_TASK);

  const isTaskCurrent = task === NO_TASK || (isActive && task.scoreId === score?.id);
  if (!isTaskCurrent) setTask(NO_TASK);

  // Outside annotate mode, the toolbar's lasting notice would cover the music.
  const { saveError, retrySave } = history;
  useEffect(() => {
    if (!saveError || isActive) return;
    const text = 'Your latest markings are not saved.';
    showMessage({ text, isError: true, actionLabel: 'Try again', onAction: retrySave });
  }, [saveError, isActive, retrySave, showMessage]);

  const startTask = (fields) => setTask({ scoreId: score.id, ...fields });
  const endTask = () => setTask(NO_TASK);
  const selectInsertion = (selectedInsertionId) => startTask({ selectedInsertionId });
  const selectedInsertion = marks?.insertions.find(({ id }) => id === task.selectedInsertionId);

  // The eraser has no style, so the toolbar keeps showing the pen's.
  const styledTool = tool === 'eraser' ? 'pen' : tool;
  const { color, widthIndex } = toolStyles[styledTool];
  const { colors, widths } = TOOL_OPTIONS[styledTool];

  function selectTool(newTool) {
    setTool(newTool);
    endTask();
  }

  function updateToolStyle(changes) {
    setTool(styledTool);
    setToolStyles({ ...toolStyles, [styledTool]: { color, widthIndex, ...changes } });
  }

  function placeInsertion(composedPage, y) {
    const id = createId();
    actions.addInsertion(composedPage, { id, kind: task.pendingInsertionKind, y });
    setTool('pen');
    selectInsertion(id);
  }

  async function confirmInsertionDeletion(insertion) {
    const hasContent = insertion.measures || listInsertionAnnotations(marks, insertion).length > 0;
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${insertion.kind}?`,
      message: hasContent
        ? 'Everything written on it is deleted too.'
        : 'The page closes up again.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) actions.deleteInsertion(insertion);
  }

  const isWritingNotes = Boolean(task.isWritingNotes && selectedInsertion);

  return {
    ...history,
    ...actions,
    score,
    viewOptions,
    marks,
    isActive,
    tool,
    toolStyle: { color, colors, widthIndex, width: widths[widthIndex] },
    selectTool,
    updateToolStyle,

    pendingInsertionKind: task.pendingInsertionKind,
    selectedInsertion,
    isWritingNotes,
    cueDraft: task.cueDraft,
    isSheetOpen: isWritingNotes || Boolean(task.cueDraft),
    startInsertion: (pendingInsertionKind) => startTask({ pendingInsertionKind }),
    placeInsertion,
    selectInsertion,
    confirmInsertionDeletion,
    startWritingNotes: () => setTask({ ...task, isWritingNotes: true }),
    openCueSheet: (cueDraft) => startTask({ cueDraft }),
    endTask,
  };
}
