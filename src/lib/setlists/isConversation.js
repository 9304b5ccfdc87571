const REPLY = String.raw`(?:ok(?:ay)?|ye[sp]|no|nope|sure|cool|great|nice|perfect|lol|(?:ha){2,}|sounds good|looks good|thanks?(?: you)?|thx|cheers|danke|gracias|merci|forwarded(?: message)?)`;
const AUDIENCE = '(?:all|everyone|everybody|guys|folks|gang|team|band)';
const CONVERSATION_PATTERN = new RegExp(
  [
    `^${REPLY}(?:,? ${AUDIENCE})?[.!]*$`,
    String.raw`^(?:hi|hey|hello|morning|evening|ok),? ${AUDIENCE}(?:[,.!]|$)`,
    '^@',
    '^sent from ',
    String.raw`\bsee you (?:all|there|at \d)`,
    String.raw`\b(?:set ?list|the list|load[- ]in|rehearsal|dress code)\b`,
  ].join('|'),
  'i',
);
// Case-sensitive: a title has capitals after its first word, or no question mark.
const QUESTION_PATTERN = /^(?:[Cc]an|[Cc]ould|[Ss]hall|[Ss]hould|[Aa]re|[Dd]o) we [a-z]+ .+\?/;

/**
 * Tells whether a line reads as conversation. Only for a line that matches no score.
 *
 * @example isConversation('See you at 7!') // true
 */
export function isConversation(text) {
  return CONVERSATION_PATTERN.test(text) || QUESTION_PATTERN.test(text);
}
