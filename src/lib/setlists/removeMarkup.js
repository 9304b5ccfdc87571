const KEYCAP_NUMBER_PATTERN = /^(?:\d\ufe0f?\u20e3|🔟)+/u;
const CIRCLED_NUMBER_PATTERN = /^[①-⑳]/;
// These introduce a singer, a soloist or a key.
const LABEL_EMOJI_PATTERN = /(?<=\p{L}[)*_]*) ?[🎤🎙🎸🎹🎷🎺🔑]\ufe0f? ?(?=\p{L})/gu;
const EMOJI_PATTERN =
  /(?![♭♯])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}♩♪♫♬★☆]\ufe0f?\u200d?|(?<!\w):[a-z][\w+-]*:/gu;
const LINK_PATTERN = /\[([^\]]+)\]\(https?:[^)]*\)| ?<?https?:\/\/\S+/g;
const EMPHASIS_PATTERN =
  /(?<![\p{L}\p{N}])([*_`]{1,3})(?=\S)((?:(?!\1).)+)(?<=\S)\1(?![\p{L}\p{N}])/gu;
const STRIKETHROUGH_PATTERN = /^((?:\d+[.):]|[-•*])? ?)(~{1,2})([^~]+)\2/u;

/**
 * Removes emoji, links and the emphasis of chat apps and Markdown. A number emoji becomes a list
 * number.
 *
 * @example removeMarkup('1️⃣ *Valerie* 🔥') // { text: '1. Valerie', isStruckOut: false }
 */
export function removeMarkup(line) {
  const text = line
    .replace(KEYCAP_NUMBER_PATTERN, (keycaps) => `${keycaps.replace(/\D/g, '') || 10}. `)
    .replace(CIRCLED_NUMBER_PATTERN, (number) => `${number.normalize('NFKC')}. `)
    .replace(LINK_PATTERN, '$1')
    .replace(LABEL_EMOJI_PATTERN, ' - ')
    .replace(EMOJI_PATTERN, ' ')
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(EMPHASIS_PATTERN, '$2');
  return {
    text: text.replace(STRIKETHROUGH_PATTERN, '$1$3').replace(/ {2,}/g, ' ').trim(),
    isStruckOut: STRIKETHROUGH_PATTERN.test(text),
  };
}
