import { parseHeading } from '../../setlists/parseHeading';
import { assertItemCountLimit } from '../../setlists/parseSetlistText';
import { normalizeTitle } from '../draftFields';
import { ImportError } from '../ImportError';

async function readEmbeddedPdf(title, bytes) {
  const { readPdf } = await import('../readPdf');
  return { ...(await readPdf({ fileName: title, bytes })), title, fileBytes: bytes };
}

/**
 * Turns the entries of either .4ss form, `{ title, path, isPlaceholder, pdfBytes }`, into an import
 * result. An item whose PDF is embedded has its `scoreIndex`. A PDF that does not open gives a
 * warning, and its song stays in the list.
 */
export async function convertForScoreEntries(name, entries) {
  assertItemCountLimit(entries.length);
  const result = { scores: [], setlists: [{ name, items: [] }], warnings: [] };
  const scoreIndexByPath = new Map();

  for (const { path = '', isPlaceholder, pdfBytes, ...entry } of entries) {
    const title = normalizeTitle(entry.title || (isPlaceholder ? '' : path.replace(/\.pdf$/i, '')));
    if (title === '') continue;
    const scorePath = path || title;
    if (pdfBytes && !scoreIndexByPath.has(scorePath)) {
      try {
        result.scores.push(await readEmbeddedPdf(title, pdfBytes));
        scoreIndexByPath.set(scorePath, result.scores.length - 1);
      } catch (error) {
        if (!(error instanceof ImportError)) throw error;
        result.warnings.push(`The PDF of “${title}” could not be opened and was left out.`);
      }
    }
    result.setlists[0].items.push({
      kind: isPlaceholder && parseHeading(title) ? 'heading' : 'song',
      title,
      ...(scoreIndexByPath.has(scorePath) && { scoreIndex: scoreIndexByPath.get(scorePath) }),
    });
  }
  return result;
}
