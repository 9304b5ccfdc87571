import { randomUUID } from 'expo-crypto';

/** Returns the id of a new row. Archives keep ids, so they are unique across devices. */
export function createId() {
  return randomUUID();
}
