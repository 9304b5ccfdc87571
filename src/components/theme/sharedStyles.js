import { RADIUS, SIZE } from '../../constants/theme';

/** Returns the style of the bar above an editor or the viewer. */
export function createHeaderBarStyle(colors) {
  return {
    backgroundColor: colors.cardBackground,
    borderBottomColor: colors.dividerColor,
    borderBottomWidth: SIZE.hairline,
  };
}

/** Returns the style of one key of a keypad, without its size. */
export function createKeyFaceStyle(colors) {
  return {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raisedBackground,
    borderColor: colors.dividerColor,
    borderRadius: RADIUS.control,
    borderWidth: SIZE.hairline,
  };
}
