import { matchSetlistText } from '../matchSetlistText';

export function createScores(titles) {
  return titles.map((title) => ({ id: title, title, composer: '', key: null }));
}

export const SCORES = createScores([
  'Avalon',
  'Dinah',
  'Tiger Rag',
  '12 to 4',
  '1919',
  '3:10 to Yuma',
  'Minuet in G',
  'Prelude in C',
  'Prelude in C#',
  'Suite: The Old Mill',
  'The Sheik of Araby',
  'A Good Man Is Hard to Find',
  'Odéon',
  "Ain't We Got Fun",
  'Salt & Pepper',
  '(Back Home Again in) Indiana',
  'Deep River ~Burleigh~ [2b] SATB',
  'Signed, Sealed, Returned',
  'Stand',
  'Калинка',
  'さくらさくら',
]);

export function matchLine(line, scores = SCORES) {
  const results = matchSetlistText(line, scores);
  expect(results).toHaveLength(1);
  return results[0];
}

export function listTitles(text, scores = SCORES) {
  return matchSetlistText(text, scores).map(({ kind, title }) =>
    kind === 'heading' ? `# ${title}` : title,
  );
}
