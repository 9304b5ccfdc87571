export const MUSIC_PREFIX = '1r34LbKcu7';

const BLOCK_LENGTH = 50;

function unscrambleBlock(block) {
  let unscrambled = '';
  for (let index = 0; index < BLOCK_LENGTH; index += 1) {
    const mirrorIndex = BLOCK_LENGTH - 1 - index;
    const edgeDistance = Math.min(index, mirrorIndex);
    const isSwapped = edgeDistance < 5 || (edgeDistance >= 10 && edgeDistance < 24);
    unscrambled += block[isSwapped ? mirrorIndex : index];
  }
  return unscrambled;
}

/**
 * Returns the music of a song's field. A field without `MUSIC_PREFIX` is not scrambled.
 *
 * @example unscrambleMusic('1r34LbKcu7|CXyQZ') // '|C   Z'
 */
export function unscrambleMusic(field) {
  if (!field.startsWith(MUSIC_PREFIX)) return field;
  let music = '';
  let offset = MUSIC_PREFIX.length;
  for (; field.length - offset > BLOCK_LENGTH + 1; offset += BLOCK_LENGTH) {
    music += unscrambleBlock(field.slice(offset, offset + BLOCK_LENGTH));
  }
  music += field.slice(offset);
  return music.replaceAll('XyQ', '   ').replaceAll('LZ', ' |').replaceAll('Kcl', '| x');
}
