import { matchSetlistItems } from './matchSetlistItems';
import { parseSetlistText } from './parseSetlistText';

/**
 * Matches a pasted list to `scores`, and returns one result of `matchSetlistItems` for each song or
 * heading.
 *
 * @example matchSetlistText('1. blue moon (Eb)', scores)
 * // [{ kind: 'song', title: 'Blue Moon', confidence: 'high', performanceKey: 'Eb', … }]
 */
export function matchSetlistText(text, scores) {
  return matchSetlistItems(parseSetlistText(text).items, scores);
}
