const VERSION_1 = `
CREATE TABLE StoredFile (
  id TEXT PRIMARY KEY,
  relativePath TEXT NOT NULL UNIQUE,
  byteCount INTEGER NOT NULL,
  contentHash TEXT NOT NULL,
  pageSizes TEXT
);
CREATE INDEX StoredFileByHash ON StoredFile (contentHash);

CREATE TABLE PendingFile (relativePath TEXT PRIMARY KEY);

CREATE TABLE Score (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  composer TEXT NOT NULL,
  notes TEXT NOT NULL,
  styleLabel TEXT NOT NULL,
  key TEXT,
  inferredKey TEXT,
  tempoBpm INTEGER,
  timeSig TEXT,
  durationSeconds REAL,
  transposeSemitones INTEGER NOT NULL,
  accidentalPref TEXT NOT NULL,
  capoFret INTEGER NOT NULL,
  visiblePartIds TEXT,
  fileId TEXT REFERENCES StoredFile (id),
  pageCount INTEGER NOT NULL,
  firstPageIndex INTEGER NOT NULL,
  pageOrder TEXT,
  cropBoxes TEXT,
  sortKey TEXT NOT NULL,
  composerSortKey TEXT NOT NULL,
  searchText TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  lastOpenedAt INTEGER
);
CREATE INDEX ScoreBySortKey ON Score (sortKey, composerSortKey, id, searchText);
CREATE INDEX ScoreByFile ON Score (fileId);

CREATE TABLE ChordChart (
  scoreId TEXT PRIMARY KEY REFERENCES Score (id) ON DELETE CASCADE,
  source TEXT NOT NULL
);

CREATE TABLE Manuscript (
  scoreId TEXT PRIMARY KEY REFERENCES Score (id) ON DELETE CASCADE,
  manuscript TEXT NOT NULL
);

CREATE TABLE Notation (
  scoreId TEXT PRIMARY KEY REFERENCES Score (id) ON DELETE CASCADE,
  notation TEXT NOT NULL
);

CREATE TABLE CachedPage (
  scoreId TEXT PRIMARY KEY ON CONFLICT REPLACE REFERENCES Score (id) ON DELETE CASCADE,
  cacheKey TEXT NOT NULL,
  page TEXT NOT NULL
);

CREATE TABLE SourceRevision (
  id TEXT PRIMARY KEY,
  scoreId TEXT NOT NULL REFERENCES Score (id) ON DELETE CASCADE,
  anchorTexts TEXT NOT NULL
);
CREATE INDEX SourceRevisionByScore ON SourceRevision (scoreId);

CREATE TABLE Insertion (
  id TEXT PRIMARY KEY,
  scoreId TEXT NOT NULL REFERENCES Score (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  yOffset REAL NOT NULL,
  kind TEXT NOT NULL,
  height REAL NOT NULL,
  staveCount INTEGER NOT NULL,
  anchor TEXT,
  clef TEXT,
  keyFifths INTEGER,
  isMinor TEXT,
  timeSig TEXT,
  pickupTicks INTEGER,
  writtenSemitones INTEGER,
  measures TEXT,
  createdAt INTEGER NOT NULL
);
CREATE INDEX InsertionByScore ON Insertion (scoreId);

CREATE TABLE Annotation (
  id TEXT PRIMARY KEY,
  scoreId TEXT NOT NULL REFERENCES Score (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  insertionId TEXT REFERENCES Insertion (id) ON DELETE CASCADE,
  strokeId TEXT,
  tool TEXT NOT NULL,
  color TEXT NOT NULL,
  width REAL NOT NULL,
  points TEXT NOT NULL,
  text TEXT,
  cueSymbol TEXT,
  anchor TEXT,
  createdAt INTEGER NOT NULL
);
CREATE INDEX AnnotationByScore ON Annotation (scoreId);
CREATE INDEX AnnotationByInsertion ON Annotation (insertionId);

CREATE TABLE BackingTrack (
  id TEXT PRIMARY KEY,
  scoreId TEXT NOT NULL UNIQUE REFERENCES Score (id) ON DELETE CASCADE,
  fileId TEXT NOT NULL REFERENCES StoredFile (id),
  fileName TEXT NOT NULL,
  durationSeconds REAL NOT NULL,
  volume REAL NOT NULL
);
CREATE INDEX BackingTrackByFile ON BackingTrack (fileId);

CREATE TABLE Category (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL
);

CREATE TABLE ScoreCategory (
  scoreId TEXT NOT NULL REFERENCES Score (id) ON DELETE CASCADE,
  categoryId TEXT NOT NULL REFERENCES Category (id) ON DELETE CASCADE,
  PRIMARY KEY (scoreId, categoryId) ON CONFLICT IGNORE
);
CREATE INDEX ScoreCategoryByCategory ON ScoreCategory (categoryId);

CREATE TABLE Setlist (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  eventDate TEXT,
  createdAt INTEGER NOT NULL
);

CREATE TABLE SetlistItem (
  id TEXT PRIMARY KEY,
  setlistId TEXT NOT NULL REFERENCES Setlist (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL,
  scoreId TEXT REFERENCES Score (id),
  placeholderTitle TEXT,
  performanceKey TEXT,
  capoFret INTEGER,
  performanceNote TEXT
);
CREATE INDEX SetlistItemBySetlist ON SetlistItem (setlistId, position);
CREATE INDEX SetlistItemByScore ON SetlistItem (scoreId);

CREATE TRIGGER KeepPlaceholderOfDeletedScore BEFORE DELETE ON Score
BEGIN
  UPDATE SetlistItem SET scoreId = NULL, placeholderTitle = OLD.title WHERE scoreId = OLD.id;
END;

CREATE TABLE CapturePage (
  id TEXT PRIMARY KEY,
  position INTEGER NOT NULL,
  fileId TEXT NOT NULL REFERENCES StoredFile (id),
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  rotationDegrees INTEGER NOT NULL,
  cropBox TEXT
);
`;

const VERSION_2 = `
ALTER TABLE Score ADD COLUMN parts TEXT;
UPDATE Score SET parts = (
  SELECT json_extract(notation, '$.parts') FROM Notation WHERE scoreId = Score.id
);
`;

/**
 * The script at index N upgrades a database from `user_version` N to N + 1. A released script is
 * never edited: append a new one.
 */
export const MIGRATIONS = [VERSION_1, VERSION_2];
