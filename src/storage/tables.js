import { defineTable } from './defineTable';

export const storedFileTable = defineTable('StoredFile', {
  columns: ['id', 'relativePath', 'byteCount', 'contentHash'],
  jsonColumns: ['pageSizes'],
});

export const pendingFileTable = defineTable('PendingFile', { columns: ['relativePath'] });

export const scoreTable = defineTable('Score', {
  columns: [
    'id',
    'type',
    'title',
    'composer',
    'notes',
    'styleLabel',
    'key',
    'inferredKey',
    'tempoBpm',
    'timeSig',
    'durationSeconds',
    'transposeSemitones',
    'accidentalPref',
    'capoFret',
    'fileId',
    'pageCount',
    'firstPageIndex',
    'sortKey',
    'composerSortKey',
    'searchText',
    'createdAt',
    'updatedAt',
    'lastOpenedAt',
  ],
  jsonColumns: ['parts', 'visiblePartIds', 'pageOrder', 'cropBoxes'],
});

export const chordChartTable = defineTable('ChordChart', { columns: ['scoreId', 'source'] });

export const manuscriptTable = defineTable('Manuscript', {
  columns: ['scoreId'],
  jsonColumns: ['manuscript'],
});

export const notationTable = defineTable('Notation', {
  columns: ['scoreId'],
  jsonColumns: ['notation'],
});

export const sourceRevisionTable = defineTable('SourceRevision', {
  columns: ['id', 'scoreId'],
  jsonColumns: ['anchorTexts'],
});

export const insertionTable = defineTable('Insertion', {
  columns: [
    'id',
    'scoreId',
    'page',
    'yOffset',
    'kind',
    'height',
    'staveCount',
    'clef',
    'keyFifths',
    'timeSig',
    'pickupTicks',
    'writtenSemitones',
    'createdAt',
  ],
  jsonColumns: ['anchor', 'isMinor', 'measures'],
});

export const annotationTable = defineTable('Annotation', {
  columns: [
    'id',
    'scoreId',
    'page',
    'insertionId',
    'strokeId',
    'tool',
    'color',
    'width',
    'text',
    'cueSymbol',
    'createdAt',
  ],
  jsonColumns: ['points', 'anchor'],
});

export const backingTrackTable = defineTable('BackingTrack', {
  columns: ['id', 'scoreId', 'fileId', 'fileName', 'durationSeconds', 'volume'],
});

export const categoryTable = defineTable('Category', { columns: ['id', 'name', 'kind'] });

export const scoreCategoryTable = defineTable('ScoreCategory', {
  columns: ['scoreId', 'categoryId'],
});

export const setlistTable = defineTable('Setlist', {
  columns: ['id', 'name', 'eventDate', 'createdAt'],
});

export const setlistItemTable = defineTable('SetlistItem', {
  columns: [
    'id',
    'setlistId',
    'position',
    'kind',
    'scoreId',
    'placeholderTitle',
    'performanceKey',
    'capoFret',
    'performanceNote',
  ],
});

export const capturePageTable = defineTable('CapturePage', {
  columns: ['id', 'position', 'fileId', 'width', 'height', 'rotationDegrees'],
  jsonColumns: ['cropBox'],
});

export const cachedPageTable = defineTable('CachedPage', {
  columns: ['scoreId', 'cacheKey'],
  jsonColumns: ['page'],
});
