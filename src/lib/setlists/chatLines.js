const MERIDIEM = String.raw`(?:[ap]\.? ?m\.?|[صم]|午前|午後|上午|下午|오전|오후)`;
const CLOCK = String.raw`\p{Nd}{1,2}[:.h]\p{Nd}{2}(?:[:.]\p{Nd}{2})?`;
const TIME = `(?:${MERIDIEM} ?)?${CLOCK}(?: ?${MERIDIEM})?`;
const DATE = String.raw`\p{Nd}{1,4}[./-] ?\p{Nd}{1,2}(?:[./-] ?\p{Nd}{1,4})?\.?`;
const DATE_TIME = String.raw`${DATE}[,،]? (?:\p{L}{1,4}\.? )?${TIME}`;
// "Yesterday at", "Today,", "Mar 14th at", "heute um".
const DAY_WORDS = String.raw`\p{L}+(?:,| [\p{L}\p{Nd}]+,?){1,4}`;
const POSTED_TIME = `(?:${DATE_TIME}|(?:${DAY_WORDS} )?${TIME})`;

function createPattern(source) {
  return new RegExp(source, 'iu');
}

const BRACKETED_PREFIX_PATTERN = createPattern(String.raw`^\[[^\]]{0,24}?${CLOCK}[^\]]{0,24}\] ?`);
const EXPORT_PREFIX_PATTERN = createPattern(`^${DATE_TIME}(?: [-–]|:) `);
const SENDER_PATTERN = /^[^:]{1,60}:(?: |$)/;
const TELEGRAM_HEADER_PATTERN = createPattern(
  String.raw`^.{1,60}(?:, \[[^\]]{4,24}${CLOCK}[^\]]{0,8}\]:?| \[${CLOCK} ?${MERIDIEM}\])$|^> [^:]{1,60}:$`,
);
const DISCORD_HEADER_PATTERN = createPattern(`^.{1,80} — (${POSTED_TIME})$`);
const TIME_LINE_PATTERN = createPattern(
  String.raw`^(?:— ${POSTED_TIME}|\[?(?:(?:today|yesterday|\p{L}+day|\p{L}{3} \d+\p{L}*) at )?${TIME}\]?)$`,
);
const BARE_CLOCK_PATTERN = /^\d{1,2}[:.]\d\d$/;
const REACTION_PATTERN = /^(?::[\w+-]+:)+$/;
const NOTICE_PATTERN = createPattern(
  [
    '^<[^>]+>$',
    String.raw`^\S+\.\w{3,4} \(.+\)$`,
    String.raw`\b(?:image|video|audio|sticker|gif|document|card) omitted$`,
    String.raw`^(?:this message was deleted|you deleted this message)\.?$`,
    '^messages and calls are end-to-end encrypted',
    String.raw`^\[(?:photo|video|sticker|file|voice message|in reply to|forwarded from)\b.*\]$`,
    String.raw`^(?:\d+ repl(?:y|ies)|role icon,.*|\(edited\)|https?://\S+)$`,
  ].join('|'),
);
const EDIT_MARK_PATTERN = / (?:<this message was edited>|\(edited\))$/i;
// WhatsApp for iOS starts the text of a notice, in any language, with a left-to-right mark.
const MARKED_NOTICE_PATTERN = /\] [^:]{1,60}: \u200e/;
// Control characters, direction marks and zero-width spaces.
const INVISIBLE_PATTERN =
  /[\u0000-\u0008\u000e-\u001f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Runs of spaces or dots that align columns.
const COLUMN_GAP_PATTERN = /(?<=\p{L})(?: {3,}| ?\.{4,} ?)(?=[\p{L}(])/gu;
const SPACE_PATTERN = /[^\S\t]+/g;

function readLine(rawLine) {
  const cleanLine = rawLine
    .replace(INVISIBLE_PATTERN, '')
    .replace(COLUMN_GAP_PATTERN, '\t')
    .replace(SPACE_PATTERN, ' ');
  const text = cleanLine.replace(/^ | $/g, '').replace(EDIT_MARK_PATTERN, '');
  const line = { text, isIndented: cleanLine.startsWith(' '), requiresMatch: false };

  const prefix = (BRACKETED_PREFIX_PATTERN.exec(text) ?? EXPORT_PREFIX_PATTERN.exec(text))?.[0];
  if (!prefix || prefix === text) return line;
  const message = text.slice(prefix.length);
  const hasSender = SENDER_PATTERN.test(message);
  // A dated line without a sender is usually a notice, such as "Mara added Teo".
  const isDated = prefix.replace(/\P{Nd}/gu, '').length > 6;
  return {
    ...line,
    text: message.replace(SENDER_PATTERN, ''),
    startsMessage: hasSender,
    requiresMatch: hasSender ? MARKED_NOTICE_PATTERN.test(rawLine) : isDated,
  };
}

/** Slack and Discord put the sender above the time. A follow-up message has a bare time only. */
function markSenderAbove(lines, timeLine) {
  const [earlierLine, senderLine] = [lines.at(-2), lines.at(-1)];
  if (!senderLine) return;
  const isRepeated = earlierLine?.text === senderLine.text;
  const startsBlock = !earlierLine?.text && /^\d\d/.test(timeLine.text);
  if (isRepeated) earlierLine.text = '';
  if (isRepeated || (timeLine.isIndented && !BARE_CLOCK_PATTERN.test(timeLine.text))) {
    senderLine.text = '';
  } else if (startsBlock || timeLine.isIndented || !BARE_CLOCK_PATTERN.test(timeLine.text)) {
    senderLine.requiresMatch = true;
  }
}

/** Beside a message that holds a list, a message of one line is usually a reply to it. */
function markReplies(lines) {
  const hasList = lines.some((line, index) => index > 0 && !line.startsMessage);
  if (!hasList) return lines;
  return lines.map((line, index) => {
    const endsMessage = index === lines.length - 1 || lines[index + 1].startsMessage;
    return line.startsMessage && endsMessage ? { ...line, isReply: true } : line;
  });
}

/**
 * Removes what chat apps add to copied messages: timestamps, senders, reactions and notices.
 * `requiresMatch` marks a line that is probably such an addition, and is a song only if the library
 * has that title. `isReply` marks a message of one line among longer ones.
 *
 * @example readChatLines(['[21:03, 14/03/2025] Mara: Blue Moon'])
 * // [{ text: 'Blue Moon', requiresMatch: false, … }]
 */
export function readChatLines(rawLines) {
  const lines = [];
  let isAfterReaction = false;
  for (const line of rawLines.map(readLine)) {
    const { text } = line;
    const isReactionCount = isAfterReaction && /^\d{1,2}$/.test(text);
    isAfterReaction = REACTION_PATTERN.test(text);
    if (isAfterReaction || isReactionCount) continue;
    if (NOTICE_PATTERN.test(text) || TELEGRAM_HEADER_PATTERN.test(text)) continue;

    const discordTime = DISCORD_HEADER_PATTERN.exec(text)?.[1];
    if (TIME_LINE_PATTERN.test(text)) {
      markSenderAbove(lines, line);
      lines.push({ ...line, text: '' });
    } else if (!discordTime || /^\d:\d\d$/.test(discordTime)) {
      lines.push(line);
    } else if (BARE_CLOCK_PATTERN.test(discordTime)) {
      // "Blue Moon — 21:03" can also be a song and its start time.
      lines.push({ ...line, requiresMatch: true });
    }
  }
  return markReplies(lines.filter(({ text }) => text.trim() !== ''));
}
