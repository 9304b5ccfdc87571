import { TICKS_PER_QUARTER } from '../../notation/notationModel';
import { splitIntoValues } from '../rhythm';

function splitQuarters(timeSig, offset, length, isRest) {
  return splitIntoValues({
    timeSig,
    offset: offset * TICKS_PER_QUARTER,
    ticks: length * TICKS_PER_QUARTER,
    isRest,
  }).map(({ duration, dotted }) => (dotted ? `dotted ${duration}` : duration));
}

test.each([
  ['an off-beat note shows the middle of a 4/4 bar', '4/4', 1.5, 1.5, ['eighth', 'quarter']],
  ['a syncopated quarter stays whole within half a bar', '4/4', 0.5, 1, ['quarter']],
  ['a half note may start on beat 2', '4/4', 1, 2, ['half']],
  ['a note in 6/8 is tied at the second beat', '6/8', 0, 2, ['dotted quarter', 'eighth']],
  ['a sixteenth offset is tied at the beat', '4/4', 0.25, 1, ['dotted eighth', 'sixteenth']],
])('%s', (_, timeSig, offset, length, expected) => {
  expect(splitQuarters(timeSig, offset, length, false)).toEqual(expected);
});

test.each([
  ['a rest never hides the middle of a 4/4 bar', '4/4', 1, 3, ['quarter', 'half']],
  ['two beats of rest in 3/4 are two quarters', '3/4', 1, 2, ['quarter', 'quarter']],
  ['a compound beat of rest is dotted', '6/8', 1, 2, ['eighth', 'dotted quarter']],
])('%s', (_, timeSig, offset, length, expected) => {
  expect(splitQuarters(timeSig, offset, length, true)).toEqual(expected);
});
