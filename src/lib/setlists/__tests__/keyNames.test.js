import { parseKeyName, respellGermanB } from '../keyNames';

test.each([
  ['Key: F#m', 'F#m'],
  ['Es-Dur', 'Eb'],
  ['h-Moll', 'Bm'],
  ['B-Dur', 'Bb'],
  ['fis-moll', 'F#m'],
  ['in As', 'Ab'],
  ['Bes', 'Bb'],
  ['Mib', 'Eb'],
  ['La menor', 'Am'],
  ['en si bémol', 'Bb'],
  ['Fa# mineur', 'F#m'],
  ['em Dó maior', 'C'],
  ['Tom: Ré', 'D'],
  ['ля минор', 'Am'],
  ['C调', 'C'],
  ['G키', 'G'],
])('reads %s as %s', (text, key) => {
  expect(parseKeyName(text)).toBe(key);
});

test.each(['Des', 'Dom', 'Si', 'Tom B', 'Ed'])('does not read the name %s as a key', (text) => {
  expect(parseKeyName(text)).toBeNull();
});

test('reads a name as a key when its column is labelled', () => {
  expect(parseKeyName('Des', { isLabelled: true })).toBe('Db');
});

test('respells B as Bb in a list with German names', () => {
  expect(respellGermanB(['Avalon (H)', 'Dinah (B)'])).toEqual(['Avalon (H)', 'Dinah (Bb)']);
});

test('keeps B in a list that spells flats in English', () => {
  const lines = ['Avalon (Eb) - H', 'Dinah (B)'];
  expect(respellGermanB(lines)).toEqual(lines);
});
