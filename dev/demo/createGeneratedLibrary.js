import { DEMO_CATEGORIES, DEMO_CHARTS } from './demoLibrary';

const ADJECTIVES = (
  'Amber Broken Crimson Distant Early Faded Golden Hollow Idle Jade Kind Lonely Midnight ' +
  'Northern Old Paper Quiet Restless Silver Tender Uptown Velvet Winter Yellow Zigzag'
).split(' ');
const NOUNS = (
  'Avenue Bridge Café Dawn Evening Ferry Garden Harbour Island Junction Lantern Meadow Night ' +
  'Orchard Parade River Station Tide Valley Window'
).split(' ');
const FORMS = 'Blues Waltz Samba Stomp Lullaby Rag Serenade Shuffle Tango Reel'.split(' ');
const FIRST_NAMES = 'Ada Bruno Clara Dmitri Inês Kofi Mara Nora Otto Theo Yuki'.split(' ');
const LAST_NAMES =
  'Alder Brandt Costa Hale Marsh Novak Okafor Quill Reyes Sato Vale Wren Young'.split(' ');

function pickCyclically(values, index) {
  return values[Math.floor(index) % values.length];
}

function createGeneratedScore(_, index) {
  const titleWords = [
    pickCyclically(ADJECTIVES, index),
    pickCyclically(NOUNS, index / ADJECTIVES.length),
    pickCyclically(FORMS, index / ADJECTIVES.length / NOUNS.length),
  ];
  return {
    ...pickCyclically(DEMO_CHARTS, index),
    title: titleWords.join(' '),
    composer: `${pickCyclically(FIRST_NAMES, index)} ${pickCyclically(LAST_NAMES, index)}`,
    notes: index % 7 === 0 ? 'Capo 3, watch the ending' : '',
  };
}

/** Returns a library of `scoreCount` charts. Titles are distinct up to 5,000. */
export function createGeneratedLibrary(scoreCount) {
  return {
    scores: Array.from({ length: scoreCount }, createGeneratedScore),
    categories: DEMO_CATEGORIES,
  };
}
