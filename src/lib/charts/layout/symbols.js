/** The Bravura characters that chord charts use, by SMuFL code point. */
export const SYMBOLS = {
  flat: '\uED60',
  sharp: '\uED62',
  repeatWingTop: '\uE003',
  repeatWingBottom: '\uE004',
  segno: '\uE047',
  coda: '\uE048',
  fermata: '\uE4C0',
  repeatOneBar: '\uE500',
  repeatTwoBars: '\uE501',
  slash: '\uE101',
  wholeSlash: '\uE102',
  halfSlash: '\uE103',
  wave: '\uEAB2',
};

/** Rests and down-stem flags by note value. */
export const RESTS = { 1: '\uE4E3', 2: '\uE4E4', 4: '\uE4E5', 8: '\uE4E6', 16: '\uE4E7' };
export const FLAGS = { 8: '\uE241', 16: '\uE243' };

/** The time signature digits, 0 to 9. */
export const TIME_SIG_DIGITS = '\uE080\uE081\uE082\uE083\uE084\uE085\uE086\uE087\uE088\uE089';
