import { describePdfView } from '../describePdfView';

test('warns the sender of a transposing instrument view', () => {
  expect(describePdfView({ instrument: 'Eb' })).toBe('With your markings, for E♭ instruments');
});
