const MEGABYTE = 1_000_000;

export const MAX_PDF_BYTES = 200 * MEGABYTE;
export const MAX_AUDIO_BYTES = 200 * MEGABYTE;
export const MAX_IMAGE_BYTES = 50 * MEGABYTE;
export const MAX_XML_BYTES = 50 * MEGABYTE;
export const MAX_MIDI_BYTES = 2 * MEGABYTE;
export const MAX_TEXT_BYTES = 5 * MEGABYTE;
// In characters, for a text chart or a book's index.
export const MAX_TEXT_LENGTH = 1_000_000;
// The PDF of a photo score is assembled in memory, at about one megabyte a page.
export const MAX_CAPTURE_PAGE_COUNT = 100;
export const MAX_ARCHIVE_JSON_BYTES = 100 * MEGABYTE;
export const MAX_XML_DEPTH = 64;
export const MAX_ARCHIVE_ENTRY_COUNT = 100_000;

export const MAX_TITLE_LENGTH = 200;
export const MAX_CATEGORY_NAME_LENGTH = 60;
export const MAX_SETLIST_NAME_LENGTH = 120;
export const MAX_SETLIST_ITEM_COUNT = 5000;
export const MAX_PERFORMANCE_NOTE_LENGTH = 500;

export const MIN_TEMPO_BPM = 20;
export const MAX_TEMPO_BPM = 300;
export const MIN_A4_HZ = 415;
export const MAX_A4_HZ = 466;
export const MAX_CAPO_FRET = 11;
export const MAX_TRANSPOSE_SEMITONES = 11;

export const MIN_INSERTION_HEIGHT = 40;
export const MAX_INSERTION_HEIGHT = 800;
export const MAX_INSERTION_STAVE_COUNT = 6;
