import {
  createCue,
  createCuePositionFields,
  createStrokeAnnotations,
} from '../../../lib/annotations/createAnnotations';
import { listWholeStrokes } from '../../../lib/annotations/hitTesting';
import { createInsertion } from '../../../lib/annotations/insertions';
import { listInsertionAnnotations } from '../../../lib/annotations/marks';
import { createSplitFields } from '../../../lib/pages/splitLines';

/** Returns what the user can do to marks, each as one undoable `edit` of useMarkHistory. */
export function createMarkActions(edit) {
  /** Replaces the record with `id` by `update(record, marks, context)`. */
  function updateRecord(listName, { id, update, mergeKey }) {
    edit((marks, context) => {
      const record = marks[listName].find((candidate) => candidate.id === id);
      if (!record) return null;
      const newRecord = update(record, marks, context);
      if (JSON.stringify(newRecord) === JSON.stringify(record)) return null;
      return { before: { [listName]: [record] }, after: { [listName]: [newRecord] } };
    }, mergeKey);
  }

  return {
    addStroke(composedPage, stroke) {
      edit((marks, context) => {
        // `composedPage` can still show an insertion that was just undone. A piece on it would
        // violate a foreign key, and block every later save.
        const annotations = createStrokeAnnotations(composedPage, stroke, context).filter(
          ({ insertionId }) =>
            !insertionId || marks.insertions.some(({ id }) => id === insertionId),
        );
        return annotations.length > 0 ? { after: { annotations } } : null;
      });
    },

    eraseAnnotations(touchedAnnotations, mergeKey) {
      edit((marks) => {
        const annotations = listWholeStrokes(marks, touchedAnnotations);
        return annotations.length > 0 ? { before: { annotations } } : null;
      }, mergeKey);
    },

    addCue(composedPage, cue) {
      edit((marks, context) => ({
        after: { annotations: [createCue(composedPage, cue, context)] },
      }));
    },

    updateCue(id, content) {
      updateRecord('annotations', { id, update: (cue) => ({ ...cue, ...content }) });
    },

    moveCue(id, composedPage, position) {
      const update = (cue, marks, { revision }) => ({
        ...cue,
        ...createCuePositionFields(composedPage, position, revision),
      });
      updateRecord('annotations', { id, update });
    },

    /** `y` is in source page units. */
    addInsertion(composedPage, { id, kind, y }) {
      edit((marks, context) => ({
        after: { insertions: [createInsertion(composedPage, { id, kind, y }, context)] },
      }));
    },

    updateInsertion(id, update, mergeKey) {
      updateRecord('insertions', { id, update, mergeKey });
    },

    /** `y` is in source page units. */
    moveInsertion(id, composedPage, y) {
      const update = (insertion, marks, { revision }) => ({
        ...insertion,
        ...createSplitFields(composedPage, y, revision),
      });
      updateRecord('insertions', { id, update });
    },

    deleteInsertion(insertion) {
      edit((marks) => ({
        before: {
          insertions: [insertion],
          annotations: listInsertionAnnotations(marks, insertion),
        },
      }));
    },
  };
}
