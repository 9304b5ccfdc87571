import { parseSetlistText } from '../parseSetlistText';
import { listTitles, matchLine } from './matchFixtures';

describe('spreadsheets', () => {
  test.each(['\t', ';', ','])('reads columns by their header, delimited by %j', (delimiter) => {
    const text = '#|Artist|Song|Key|Capo|Singer\n1|Waller|Dinah|Ab|1|Tom'.replaceAll(
      '|',
      delimiter,
    );
    expect(matchLine(text)).toMatchObject({
      title: 'Dinah',
      performanceKey: 'Ab',
      capoFret: 1,
      performanceNote: 'Tom',
    });
  });

  test('finds the title in a later column without a header', () => {
    expect(matchLine('1\tWaller\t1919\tF')).toMatchObject({ title: '1919', performanceKey: 'F' });
  });

  test('drops the remarks above the header and a total below the songs', () => {
    expect(listTitles('# Exported today\nTitle,Length\nAvalon,3:10\nTotal,3:10')).toEqual([
      'Avalon',
    ]);
  });

  test('turns a set column into headings', () => {
    expect(listTitles('Set\tTitle\n1\tAvalon\n1\tDinah\n2\t1919')).toEqual([
      '# Set 1',
      'Avalon',
      'Dinah',
      '# Set 2',
      '1919',
    ]);
  });

  test('keeps the rows below a stray quotation mark', () => {
    const text = 'Song\tNotes\n"Avalon" (live)\tslow\nDinah\t\nStand\t';
    expect(listTitles(text)).toEqual(['Avalon', 'Dinah', 'Stand']);
  });

  test('reads two tables that stand side by side', () => {
    const text = 'Song\tKey\t\tSong\tKey\nAvalon\tF\t\tStand\tEb\nDinah\tG\t\t\t';
    expect(listTitles(text)).toEqual(['Avalon', 'Dinah', 'Stand']);
  });

  test('reads a column for each set', () => {
    const text = 'Set 1\tSet 2\nAvalon\tStand';
    expect(listTitles(text)).toEqual(['# Set 1', 'Avalon', '# Set 2', 'Stand']);
  });

  test('reads a capo in the key column', () => {
    expect(matchLine('Song\tKey\nDinah\tG (capo 3)')).toMatchObject({
      performanceKey: 'G',
      capoFret: 3,
    });
  });

  test('takes the title, not the track number', () => {
    expect(matchLine('Track\tTitle\n1\tDinah').title).toBe('Dinah');
  });

  test.each([
    ['Friday', 'Friday'],
    ['# Friday', 'Friday'],
    ['sep=;', ''],
    ['```csv', ''],
    ['# Exported: 2027-01-02', ''],
  ])('reads %j above the header as the name %j', (line, expectedName) => {
    expect(parseSetlistText(`${line}\nTitle;Key\nAvalon;F`).name).toBe(expectedName);
  });
});
