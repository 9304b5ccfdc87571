import AsyncStorage from '@react-native-async-storage/async-storage';

import { listSetEntries } from '../../lib/viewer/songs';
import { getSetlist } from '../../storage/setlists';

// The position is outside the database, so that a page turn invalidates no query.
const RESUME_POSITION_KEY = 'resumePosition';

function warnOfFailure(error) {
  // Playing goes on without the position, and a message would cover the music.
  console.warn(`${RESUME_POSITION_KEY} was not accessible: ${error.message}`);
  return null;
}

/** Records `{ setlistId, itemId, pageIndex }`, for the next launch after the app is killed. */
export function saveResumePosition(position) {
  return AsyncStorage.setItem(RESUME_POSITION_KEY, JSON.stringify(position)).catch(warnOfFailure);
}

export function clearResumePosition() {
  return AsyncStorage.removeItem(RESUME_POSITION_KEY).catch(warnOfFailure);
}

async function readInterruptedSet(database) {
  const position = JSON.parse(await AsyncStorage.getItem(RESUME_POSITION_KEY));
  const setlist = position && (await getSetlist(database, position.setlistId));
  const entry = setlist && listSetEntries(setlist.items).find(({ key }) => key === position.itemId);
  return entry ? { position, setlistName: setlist.name, songTitle: entry.title } : null;
}

/** Resolves to `{ position, setlistName, songTitle }` of a set that was not closed, or to null. */
export function loadInterruptedSet(database) {
  return readInterruptedSet(database).catch(warnOfFailure);
}
