// Characters that iOS, Android or Windows refuse in a file name, and % because URIs decode it.
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|%#\u0000-\u001f]/g;
// At four UTF-8 bytes a character, this stays under the usual limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 60;

/**
 * Returns the title that a file name suggests.
 *
 * @example getTitleFromFileName('Blue_Moon.PDF') // 'Blue Moon'
 */
export function getTitleFromFileName(fileName) {
  const baseName = fileName.replace(/\.(?=\d?[a-z])[a-z\d]{2,8}$/i, '');
  return baseName.replace(/_+/g, ' ').normalize('NFC').trim() || 'Untitled';
}

/**
 * Returns a file name for an export, safe on every platform.
 *
 * @example createFileName('AC/DC night', 'pdf') // 'AC DC night.pdf'
 */
export function createFileName(title, extension) {
  const safeTitle = title.replace(RESERVED_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ');
  const characters = [...safeTitle.replace(/^[.\s]+/, '')].slice(0, MAX_BASE_NAME_LENGTH);
  return `${characters.join('').trim() || 'Untitled'}.${extension}`;
}
