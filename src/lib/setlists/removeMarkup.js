const KEYCAP_NUMBER_PATTERN = /^(?:\d\ufe0f?\u20e3|🔟)+/u;
const CIRCLED_NUMBER_PATTERN = /^[①-⑳❶-➓]/;
const ARROW_PATTERN = /(?<=[\p{L})]) ?[➡▶⏩]\ufe0f? ?(?=\p{L})/gu;
const TEMPO_MARK_PATTERN = /♩ ?= ?(\d+)(?: ?bpm)?/;
const FILE_EXTENSION_PATTERN = /\.(?:pdf|mp3|m4a|wav)$/i;
// These introduce a singer, a soloist or a key.
const LABEL_EMOJI_PATTERN = /(?<=\p{L}[)*_]*) ?[🎤🎙🎸🎹🎷🎺🔑]\ufe0f? ?(?=\p{L})/gu;
const EMOJI_PATTERN =
  /(?![♭♯])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}♩♪♫♬★☆]\ufe0f?\u200d?|(?<!\w):[a-z][\w+-]*:/gu;
const LINK_PATTERN = /\[([^\]]+)\]\(https?:[^)]*\)| ?<?https?:\/\/\S+/g;
const EMPHASIS_PATTERN =
  /(?<![\p{L}\p{N}])([*_`]{1,3})(?=\S)((?:(?!\1).)+)(?<=\S)\1(?![\p{L}\p{N}])/gu;
const STRIKETHROUGH_PATTERN = /^(\P{L}{0,8}?|[a-z][.)] |(?:- )?\[x\] )(~{1,2})([^~]+)\2(.*)/u;
const REPLACEMENT_PATTERN = /^ *(?:[-=]*>|→)? *([\p{L}\p{N}].*)/u;
const STRUCK_KEY_PATTERN = /(?<=\S[ (])(~{1,2})[A-G][#b♯♭]?m?\1 ?/;
// A cross, or the combining stroke that imitates strikethrough.
const CANCEL_MARK_PATTERN = /❌|🚫|\u0336/u;

/**
 * Removes emoji, links and the emphasis of chat apps and Markdown. A number emoji becomes a list
 * marker. `replacementText` is what follows a struck-out title.
 *
 * @example removeMarkup('1️⃣ *Valerie* 🔥') // { text: '1. Valerie', isStruckOut: false, … }
 */
export function removeMarkup(line) {
  const text = line
    .replaceAll('\u0336', '')
    .replace(KEYCAP_NUMBER_PATTERN, (keycaps) => `${keycaps.replace(/\D/g, '') || 10}. `)
    .replace(CIRCLED_NUMBER_PATTERN, '• ')
    .replace(FILE_EXTENSION_PATTERN, '')
    .replace(TEMPO_MARK_PATTERN, '$1 bpm')
    .replace(ARROW_PATTERN, ' > ')
    .replace(STRUCK_KEY_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(LABEL_EMOJI_PATTERN, ' - ')
    .replace(EMOJI_PATTERN, ' ')
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(/ {2,}/g, ' ')
    .trim();
  const textAfterStrike = STRIKETHROUGH_PATTERN.exec(text)?.[4] ?? '';
  return {
    text: text.replace(STRIKETHROUGH_PATTERN, '$1$3$4').trim(),
    isStruckOut: STRIKETHROUGH_PATTERN.test(text) || CANCEL_MARK_PATTERN.test(line),
    replacementText: REPLACEMENT_PATTERN.exec(textAfterStrike)?.[1] ?? '',
  };
}
