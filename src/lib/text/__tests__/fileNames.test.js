import { createFileName, getTitleFromFileName } from '../fileNames';

test.each([
  ['Blue_Moon.PDF', 'Blue Moon'],
  ['Friday.4ss', 'Friday'],
  ['Sonata No. 5', 'Sonata No. 5'],
  ['9.20 Special', '9.20 Special'],
  ['.pdf', 'Untitled'],
])('reads the file name "%s" as the title "%s"', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});

test.each([
  ['AC/DC: live?', 'AC DC live.pdf'],
  ['../../etc', 'etc.pdf'],
  ['Кукушка', 'Кукушка.pdf'],
  ['???', 'Untitled.pdf'],
])('exports the title "%s" as "%s"', (title, expectedFileName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedFileName);
});
