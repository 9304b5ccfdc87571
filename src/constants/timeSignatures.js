/** The time signatures that pickers offer. */
export const TIME_SIGNATURES = '4/4 3/4 2/4 2/2 6/8 9/8 12/8 5/4 6/4 7/4 3/8 5/8 7/8'.split(' ');

export const TIME_SIGNATURE_OPTIONS = TIME_SIGNATURES.map((value) => ({ value, label: value }));
