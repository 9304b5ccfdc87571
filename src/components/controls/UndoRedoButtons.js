import { IconButton } from './IconButton';

/**
 * The buttons of a `useUndoHistory` result. With `isCompact`, Redo shows only while there is a step
 * to redo, and before Undo, so that Undo does not move from under the finger.
 */
export function UndoRedoButtons({ history, isCompact }) {
  const undoButton = (
    <IconButton
      key="undo"
      icon="arrow-undo-outline"
      label="Undo"
      color="secondaryTextColor"
      disabled={!history.canUndo}
      onPress={history.undo}
    />
  );
  const redoButton = (
    <IconButton
      key="redo"
      icon="arrow-redo-outline"
      label="Redo"
      color="secondaryTextColor"
      disabled={!history.canRedo}
      onPress={history.redo}
    />
  );
  return isCompact ? [history.canRedo && redoButton, undoButton] : [undoButton, redoButton];
}
