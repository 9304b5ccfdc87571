// Prints what each file would import as: npm run import:preview -- [--full] PATH...
// A PATH is a file or a directory. --full also prints chart sources, setlist items and index rows.
// A refused file is a normal result. The exit code is 1 only after an error that is a defect.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { describeImportError } from '../src/lib/import/ImportError';
import { readImportFile } from '../src/lib/import/readImportFile';
import { formatCount } from '../src/lib/text/formatValues';

const MAX_LISTED_SCORE_COUNT = 5;

function listFiles(inputPath) {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .sort()
    .flatMap((name) => listFiles(path.join(inputPath, name)));
}

function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

function indentLines(lines) {
  return lines.map((line) => `  ${line}`);
}

function describeScore(score, isFull) {
  const summary = joinDetails([
    `${score.type}: ${score.title}`,
    score.composer,
    score.key && `key ${score.key}`,
    score.capoFret && `capo ${score.capoFret}`,
    score.timeSig,
    score.tempoBpm && `${score.tempoBpm} BPM`,
    score.pageSizes && formatCount(score.pageCount, 'page'),
  ]);
  return [summary, ...indentLines(isFull && score.source ? score.source.split('\n') : [])];
}

function describeSetlist({ name, items }, isFull) {
  const summary = `setlist: ${name} · ${formatCount(items.length, 'item')}`;
  return [summary, ...indentLines(isFull ? items.map(({ title }) => title) : [])];
}

function describeBookIndex({ entries, skippedTitles }, isFull) {
  const summary = joinDetails([
    `fake-book index: ${formatCount(entries.length, 'song')}`,
    skippedTitles.length > 0 && `${skippedTitles.length} without a page`,
  ]);
  const rows = entries.map(({ firstPage, lastPage, title, composer, key }) =>
    joinDetails([`${firstPage}-${lastPage}`, title, composer, key]),
  );
  return [summary, ...indentLines(isFull ? rows : [])];
}

function describeContent({ kind, scores, setlists, warnings, bookIndex }, isFull) {
  if (kind === 'audio') return ['backing track'];
  if (kind === 'archive') return ['Gigstave archive'];
  if (kind === 'bookIndex') return describeBookIndex(bookIndex, isFull);
  const listedScores = isFull ? scores : scores.slice(0, MAX_LISTED_SCORE_COUNT);
  const unlistedCount = scores.length - listedScores.length;
  return [
    ...listedScores.flatMap((score) => describeScore(score, isFull)),
    ...(unlistedCount > 0 ? [`and ${formatCount(unlistedCount, 'more score')}`] : []),
    ...setlists.flatMap((setlist) => describeSetlist(setlist, isFull)),
    ...warnings.map((warning) => `warning: ${warning}`),
  ];
}

async function describeFile(filePath, isFull) {
  const fileName = path.basename(filePath);
  try {
    const bytes = new Uint8Array(readFileSync(filePath));
    return describeContent(await readImportFile({ fileName, bytes }), isFull);
  } catch (error) {
    if (error.name === 'ImportError') return [`refused: ${describeImportError(error, fileName)}`];
    process.exitCode = 1;
    return [`DEFECT: ${error.stack}`];
  }
}

async function previewImport() {
  const { values, positionals } = parseArgs({
    options: { full: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    console.error('Usage: npm run import:preview -- [--full] PATH...');
    process.exitCode = 2;
  }
  for (const filePath of positionals.flatMap(listFiles)) {
    console.log([filePath, ...indentLines(await describeFile(filePath, values.full))].join('\n'));
  }
}

previewImport();
