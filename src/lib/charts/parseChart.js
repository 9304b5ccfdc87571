import { DEFAULT_TIME_SIG } from './beats';
import { classifyLine } from './classifyLine';
import { createBarReader } from './createBarReader';
import { convertToLyricMarks, expandTabs, parseLyricLine } from './parseLyrics';
import { tokenizeLine } from './tokenizeLine';

function splitLines(source) {
  let start = 0;
  return source.split('\n').map((rawText, index) => {
    const text = rawText.trimEnd();
    const line = { text, number: index + 1, start, kind: classifyLine(text) };
    line.end = start + rawText.length;
    start = line.end + 1;
    return line;
  });
}

function isPlainLyric(line) {
  return line?.kind === 'lyric' && parseLyricLine(line.text).marks.length === 0;
}

function createTextLine(line, content) {
  return {
    kind: line.kind,
    number: line.number,
    sourceStart: line.start,
    sourceEnd: line.end,
    ...content,
  };
}

function readLines(sourceLines, timeSig) {
  const barReader = createBarReader(timeSig);
  const lines = [];

  function addPendingSections() {
    for (const label of barReader.takePendingLabels()) lines.push({ kind: 'section', label });
  }

  function addBars(line, bars) {
    if (bars.length > 0) lines.push({ kind: 'bars', number: line.number, bars });
  }

  function addChordsOverLyric(chordLine, lyricLine) {
    const tokens = tokenizeLine(expandTabs(chordLine.text));
    const hasSection = tokens[0].kind === 'section';
    if (hasSection) barReader.readBarLine(chordLine, tokens.slice(0, 1));
    addPendingSections();
    const { text } = parseLyricLine(lyricLine.text);
    const marks = convertToLyricMarks(hasSection ? tokens.slice(1) : tokens);
    lines.push(
      createTextLine(lyricLine, {
        text,
        marks,
        number: chordLine.number,
        sourceStart: chordLine.start,
      }),
    );
  }

  for (let index = 0; index < sourceLines.length; index += 1) {
    const line = sourceLines[index];
    if (line.kind === 'blank') {
      lines.push({ kind: 'blank' });
    } else if (line.kind === 'bars' || line.kind === 'section') {
      addBars(line, barReader.readBarLine(line, tokenizeLine(line.text)));
    } else if (line.kind === 'chords' && isPlainLyric(sourceLines[index + 1])) {
      index += 1;
      addChordsOverLyric(line, sourceLines[index]);
    } else if (line.kind === 'chords') {
      addBars(line, barReader.readChordLine(line, tokenizeLine(line.text)));
    } else {
      addPendingSections();
      const content =
        line.kind === 'lyric' ? parseLyricLine(line.text) : { text: expandTabs(line.text) };
      lines.push(createTextLine(line, content));
    }
  }
  addPendingSections();
  return lines;
}

function listLineProblems(line) {
  const listUnknown = (tokens, sourceStart) =>
    tokens
      .filter(({ kind }) => kind === 'unknown')
      .map(({ text }) => ({ kind: 'unknown', text, lineNumber: line.number, sourceStart }));

  if (line.kind === 'lyric') return listUnknown(line.marks, line.sourceStart);
  if (line.kind !== 'bars') return [];
  return line.bars.flatMap(({ slots, isOverfull, timeSig, sourceStart }, index) => {
    const problems = listUnknown(slots, sourceStart);
    if (!isOverfull) return problems;
    const position = { lineNumber: line.number, barNumber: index + 1, sourceStart };
    return [...problems, { kind: 'overfull', timeSig, ...position }];
  });
}

/**
 * Parses chart source (docs/chart-syntax.md). Any text is a valid chart.
 *
 * Each of `lines` has a `kind`: `bars` has `bars`, `lyric` has `text` and `marks`, `tablature` has
 * `text`, `section` has `label`, and `blank` has nothing. A bar has `slots` (the tokens that take
 * beats), `slotStarts`, `marks`, and its barlines. Bars, lyrics and tablature have `sourceStart`
 * and `sourceEnd`. `problems` lists the `unknown` tokens and the `overfull` bars.
 *
 * @example parseChart('| C | Xyz |').unknownTokens // ['Xyz']
 */
export function parseChart(source, { timeSig } = {}) {
  const lines = readLines(splitLines(source), timeSig ?? DEFAULT_TIME_SIG);
  const bars = lines.flatMap((line) => line.bars ?? []);
  const problems = lines.flatMap(listLineProblems);
  return {
    lines,
    bars,
    problems,
    measureCount: bars.length,
    unknownTokens: problems.filter(({ kind }) => kind === 'unknown').map(({ text }) => text),
  };
}
