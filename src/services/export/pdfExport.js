import { PAGE_HEIGHT } from '../../constants/pageColors';
import { createPdfWriter } from '../../lib/export/createPdfWriter';
import { layoutFloorList } from '../../lib/export/layoutFloorList';
import { layoutSongHeader, layoutTitleCard } from '../../lib/export/songPages';
import { ImportError } from '../../lib/import/ImportError';
import { loadPdfDocument } from '../../lib/import/readPdf';
import { composePage } from '../../lib/pages/composePage';
import { hasPdfPages, listFilePageIndexes } from '../../lib/pages/pdfPages';
import { createFileName } from '../../lib/text/fileNames';
import { createScoreEntry, createSong, listSetEntries } from '../../lib/viewer/songs';
import { writeExportFile } from '../files/exportFiles';
import { readAllBytes } from '../files/fileBytes';
import { scaleProgress } from '../progress';
import { loadSongData } from '../viewer/songData';
import { createStoredPageSource } from '../viewer/storedPageSource';

const EMBEDDING_PROGRESS_END = 0.3;
const DRAWING_PROGRESS_END = 0.9;

async function loadSong(storage, entry, settings) {
  const data = entry.scoreId && (await loadSongData(storage, entry.scoreId));
  return createSong(entry, { data, settings });
}

/** Resolves to the forms of the pages that `scores` take from their one file, by page index. */
async function embedSourceFile(files, writer, scores, reportProgress) {
  const bytes = await readAllBytes(await files.openReader(scores[0].relativePath));
  const embedPage = writer.createPageEmbedder(await loadPdfDocument(bytes));
  const filePageIndexes = new Set(scores.flatMap(listFilePageIndexes));
  const forms = new Map();
  for (const filePageIndex of filePageIndexes) {
    forms.set(filePageIndex, await embedPage(filePageIndex));
    await reportProgress(forms.size / filePageIndexes.size);
  }
  return forms;
}

/**
 * Embeds the pages that `songs` take from stored PDFs. It holds one file in memory at a time, and
 * reads each once. Resolves to a map from each readable file's path to its forms by page index.
 */
async function embedSourceFiles(files, writer, songs, reportProgress) {
  const scores = songs
    .filter(({ status, score }) => status === 'ready' && hasPdfPages(score))
    .map(({ score }) => score);
  const relativePaths = [...new Set(scores.map((score) => score.relativePath))];
  const formsByPath = new Map();

  for (const [fileIndex, relativePath] of relativePaths.entries()) {
    const fileScores = scores.filter((score) => score.relativePath === relativePath);
    const reportFile = (fraction) => reportProgress((fileIndex + fraction) / relativePaths.length);
    try {
      formsByPath.set(relativePath, await embedSourceFile(files, writer, fileScores, reportFile));
    } catch (error) {
      // One damaged file must not keep the rest of a set from being exported.
      if (!(error instanceof ImportError)) throw error;
    }
  }
  return formsByPath;
}

function markUnreadableSong(song, formsByPath) {
  const { status, score } = song;
  const isUnreadable =
    status === 'ready' && hasPdfPages(score) && !formsByPath.has(score.relativePath);
  return isUnreadable ? { ...song, status: 'missingFile' } : song;
}

async function addSongPages(writer, song, { database, formsByPath }, reportProgress) {
  const { score, marks, viewOptions } = song;
  const pageSource = createStoredPageSource(database, score, viewOptions);
  for (let pageIndex = 0; ; pageIndex += 1) {
    const page = await pageSource.getPage(pageIndex, { isBackground: true });
    if (!page) return;
    const composedPage = await composePage(page, { score, marks, viewOptions, pageIndex });
    await writer.addComposedPage(composedPage, {
      sourceForm: formsByPath.get(page.relativePath)?.get(page.filePageIndex),
      header: pageIndex === 0 && song.item ? layoutSongHeader(song) : undefined,
    });
    // The page count of notation is unknown until its last page is laid out.
    const pageCount = pageSource.getPageCount() ?? Math.max(score.pageCount, pageIndex + 2);
    await reportProgress((pageIndex + 1) / pageCount);
  }
}

async function writePdfFile({ cacheFiles }, title, writer) {
  const fileName = createFileName(title, 'pdf');
  const uri = await writeExportFile(cacheFiles, fileName, await writer.save());
  return { uri, fileName, mimeType: 'application/pdf' };
}

async function exportSongs(storage, options, reportProgress) {
  const { title, songs: loadedSongs, settings, typesetter } = options;
  const writer = await createPdfWriter({ title, paperSize: settings.paperSize, typesetter });
  const reportEmbedding = scaleProgress(reportProgress, 0, EMBEDDING_PROGRESS_END);
  const formsByPath = await embedSourceFiles(storage.files, writer, loadedSongs, reportEmbedding);
  const songs = loadedSongs.map((song) => markUnreadableSong(song, formsByPath));

  const sources = { database: storage.database, formsByPath };
  const reportDrawing = scaleProgress(reportProgress, EMBEDDING_PROGRESS_END, DRAWING_PROGRESS_END);
  for (const [songIndex, song] of songs.entries()) {
    const reportSong = (fraction) => reportDrawing((songIndex + fraction) / songs.length);
    const firstPageIndex = writer.getPageCount();
    if (song.status === 'ready') await addSongPages(writer, song, sources, reportSong);
    else await writer.addShapePage(layoutTitleCard(song));
    if (songs.length > 1) writer.addBookmark(`${songIndex + 1}. ${song.title}`, firstPageIndex);
    await reportSong(1);
  }

  const missingTitles = songs
    .filter(({ status }) => status === 'missingFile')
    .map((song) => song.title);
  return { ...(await writePdfFile(storage, title, writer)), missingTitles };
}

/**
 * Writes a score as the viewer shows it.
 * `viewOptions` and `setlistItem` are the viewer's own, when it shows the score. Rejects with the
 * code 'missingFile' when the score's file is missing or damaged.
 */
async function exportScorePdf(storage, options, reportProgress) {
  const { scoreId, viewOptions, setlistItem = null, settings } = options;
  const entry = { ...createScoreEntry({ id: scoreId }), item: setlistItem };
  const song = await loadSong(storage, entry, settings);
  // The viewer's pageHeight suits its screen, and paper has the standard one.
  const paperOptions = { ...(viewOptions ?? song.viewOptions), pageHeight: PAGE_HEIGHT };
  const songs = [{ ...song, viewOptions: paperOptions }];
  const file = await exportSongs(storage, { ...options, title: song.title, songs }, reportProgress);
  if (file.missingTitles.length > 0) {
    const error = new Error(`file of scoreId ${scoreId} is missing or damaged`);
    throw Object.assign(error, { code: 'missingFile' });
  }
  return file;
}

/**
 * Writes every song of a setlist as the viewer shows it, with a bookmark for each. A song without
 * pages gets a title card. `missingTitles` of the result lists those whose file could not be read.
 */
async function exportSetlistPdf(storage, options, reportProgress) {
  const { setlist, settings } = options;
  const songs = [];
  for (const entry of listSetEntries(setlist.items)) {
    songs.push(await loadSong(storage, entry, settings));
  }
  return exportSongs(storage, { ...options, title: setlist.name, songs }, reportProgress);
}

/** Writes the titles and keys of a setlist in large type. */
async function exportFloorList(storage, { setlist, settings, typesetter }, reportProgress) {
  const { paperSize } = settings;
  const writer = await createPdfWriter({ title: setlist.name, paperSize, typesetter });
  const pages = layoutFloorList(setlist, paperSize);
  for (const [pageIndex, page] of pages.entries()) {
    await writer.addShapePage(page);
    await reportProgress((DRAWING_PROGRESS_END * (pageIndex + 1)) / pages.length);
  }
  return writePdfFile(storage, `${setlist.name} (floor list)`, writer);
}

const EXPORTERS = { score: exportScorePdf, setlist: exportSetlistPdf, floorList: exportFloorList };

/**
 * Writes a PDF to the cache, and resolves to the argument of `sharing.shareFile`. `options.kind` is
 * 'score', 'setlist' or 'floorList'. Each takes `settings`, `typesetter` and the options of its
 * exporter above.
 */
export function exportPdf(storage, options, reportProgress) {
  return EXPORTERS[options.kind](storage, options, reportProgress);
}
