import { createScores, matchLine } from './matchFixtures';

describe('another spelling of a title', () => {
  test.each([
    ['Tea for 2', 'Tea for Two'],
    ['Twelve to four (F)', '12 to 4'],
    ['Saint Anne', 'St. Anne'],
    ['Dr Jazz', 'Doctor Jazz'],
  ])('reads %s as a medium match of %s', (line, title) => {
    expect(matchLine(line, createScores([title]))).toMatchObject({ title, confidence: 'medium' });
  });

  test('comes before a title that differs by one digit', () => {
    expect(matchLine('Take 5', createScores(['Take 6', 'Take Five'])).title).toBe('Take Five');
  });

  test('comes after the title as typed', () => {
    expect(matchLine('Take 5', createScores(['Take Five', 'Take 5'])).title).toBe('Take 5');
  });
});

describe('a part of a title', () => {
  const scores = createScores(['The Sheik of Araby', 'Beale Street Blues', 'Tin Roof Blues']);
  const listSuggestions = (line) =>
    matchLine(line, scores).suggestedScores.map(({ title }) => title);

  test('stays unmatched', () => {
    expect(matchLine('Araby', scores)).toMatchObject({ scoreId: null, confidence: 'none' });
  });

  test.each(['Araby', '2. the sheik (Bb) - Tom', 'Araby - Tom'])(
    'suggests the title for %s',
    (line) => {
      expect(listSuggestions(line)).toEqual(['The Sheik of Araby']);
    },
  );

  test('suggests the shortest title first', () => {
    expect(listSuggestions('Blues')).toEqual(['Tin Roof Blues', 'Beale Street Blues']);
  });

  test('suggests nothing for part of a word', () => {
    expect(listSuggestions('Arab')).toEqual([]);
  });

  test('suggests nothing for the remark beside a title', () => {
    expect(listSuggestions('New Tune - blues')).toEqual([]);
  });
});
