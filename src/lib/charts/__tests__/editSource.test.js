import { insertKeyText, revertSmartPunctuation } from '../editSource';

// "^" marks the caret.
function pressKey(sourceWithCaret, key) {
  const offset = sourceWithCaret.indexOf('^');
  const { source, caret } = insertKeyText(
    sourceWithCaret.replace('^', ''),
    { start: offset, end: offset },
    key,
  );
  return `${source.slice(0, caret)}^${source.slice(caret)}`;
}

describe('insertKeyText', () => {
  test.each([
    ['after a chord', '| Am7^', '| Am7 G^'],
    ['after a barline', '|:^', '|: G^'],
    ['after a slash', '| C/^', '| C/G^'],
    ['after a duration', '| 4.^', '| 4.G^'],
    ['inside brackets', 'la [^]', 'la [G^]'],
    ['at the start of a line', '| C |\n^', '| C |\nG^'],
  ])('spaces a root %s', (_, source, expected) => {
    expect(pressKey(source, { text: 'G', spacing: 'root' })).toBe(expected);
  });

  test('puts a space on both sides of a barline', () => {
    expect(pressKey('C^G', { text: '|', spacing: 'both' })).toBe('C | ^G');
  });

  test('leaves the caret inside the brackets of a section', () => {
    expect(pressKey('^', { text: '[]', spacing: 'both', caretBack: 1 })).toBe('[^] ');
  });

  test('replaces the selection', () => {
    expect(
      insertKeyText('Cmja7', { start: 1, end: 5 }, { text: 'maj7', spacing: 'none' }).source,
    ).toBe('Cmaj7');
  });
});

describe('revertSmartPunctuation', () => {
  test.each([
    ['straightens a typed quote', '| C |', '| “C |', '| "C |'],
    ['splits a dash that replaced two hyphens', 'e|-3|', 'e|—3|', 'e|--3|'],
    ['leaves pasted text as it is', '', '“Quiet” — please', '“Quiet” — please'],
    ['leaves the text after a deletion as it is', 'I’m', '’m', '’m'],
  ])('%s', (_, source, nextSource, expected) => {
    expect(revertSmartPunctuation(source, nextSource)).toBe(expected);
  });
});
