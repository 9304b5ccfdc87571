import { MAX_CAPTURE_PAGE_COUNT } from '../../constants/limits';

/**
 * A refusal of an input. `message` is technical; `describeImportError` gives the user's text.
 *
 * `code` is one of: 'damaged', 'passwordLocked', 'tooLarge' (with `maxBytes` when the limit is a
 * size), 'tooManyPages', 'textEncoding', 'noSongs', 'newerVersion', 'storageFull'.
 */
export class ImportError extends Error {
  constructor(code, message, { cause, maxBytes } = {}) {
    super(message, { cause });
    this.name = 'ImportError';
    this.code = code;
    this.maxBytes = maxBytes;
  }
}

/** Throws when `byteCount` exceeds `maxBytes`. */
export function assertByteLimit(byteCount, maxBytes) {
  if (byteCount > maxBytes) {
    const message = `byteCount must be at most ${maxBytes}, received ${byteCount}`;
    throw new ImportError('tooLarge', message, { maxBytes });
  }
}

/** Throws when `text` has more than `maxCount` occurrences of `substrings` in total. */
export function assertOccurrenceLimit(text, substrings, maxCount) {
  if (text.length <= maxCount) return;
  let count = 0;
  for (const substring of substrings) {
    let offset = text.indexOf(substring);
    while (offset !== -1) {
      count += 1;
      if (count > maxCount) {
        const message = `text must have at most ${maxCount} of ${substrings.join(' ')}`;
        throw new ImportError('tooLarge', message);
      }
      offset = text.indexOf(substring, offset + substring.length);
    }
  }
}

/**
 * Returns the text that tells the user why `fileName` was not imported.
 *
 * @example describeImportError(new Error(), 'a.pdf') // 'Could not read a.pdf: unsupported or damaged'
 */
export function describeImportError(error, fileName) {
  switch (error.code) {
    case 'passwordLocked':
      return `${fileName} is locked with a password. Save a copy without one and import that.`;
    case 'tooLarge':
      return error.maxBytes
        ? `${fileName} is too large. The limit for this kind of file is ${error.maxBytes / 1e6} MB.`
        : `${fileName} holds more than Gigstave can open at once.`;
    case 'tooManyPages':
      return `A photo score can have up to ${MAX_CAPTURE_PAGE_COUNT} pages. Save these first, then start another.`;
    case 'textEncoding':
      return `Could not read the letters in ${fileName}. Save it again as UTF-8 and import that.`;
    case 'noSongs':
      return 'No songs found in file';
    case 'newerVersion':
      return `${fileName} was made by a newer Gigstave. Update the app to open it.`;
    case 'storageFull':
      return 'Not enough space to import';
    default:
      return `Could not read ${fileName}: unsupported or damaged`;
  }
}
