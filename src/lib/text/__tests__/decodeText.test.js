import { decodeText } from '../decodeText';

test('removes a UTF-8 byte order mark', () => {
  expect(decodeText(Buffer.from('\uFEFFÁgua'))).toBe('Água');
});

test('reads UTF-16 by its byte order mark', () => {
  expect(decodeText(Buffer.from('\uFEFFКукушка', 'utf16le'))).toBe('Кукушка');
});

test('uses the declared encoding', () => {
  expect(decodeText(Buffer.from('Água', 'latin1'), 'iso-8859-1')).toBe('Água');
});

test('rejects bytes that are invalid in the encoding', () => {
  expect(() => decodeText(Buffer.from('Água', 'latin1'))).toThrow(
    expect.objectContaining({ name: 'ImportError', code: 'textEncoding' }),
  );
});
