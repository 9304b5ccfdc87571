import { editorTours } from './editors';
import { importTours } from './import';
import { libraryTours } from './library';
import { setlistTours } from './setlists';
import { settingsTours } from './settings';
import { sharedPackTours } from './sharedPack';
import { toolTours } from './tools';
import { viewerTours } from './viewer';

/**
 * Every screen, sheet and state, for the screenshots and the accessibility check. A tour is
 * `{ name, library?, run(page, capture) }`. It starts on a fresh install that holds `library` and
 * awaits `capture(sceneName)` at each scene. It must work at every viewport size.
 */
export const TOURS = [
  ...libraryTours,
  ...editorTours,
  ...importTours,
  ...setlistTours,
  ...viewerTours,
  ...toolTours,
  ...settingsTours,
  ...sharedPackTours,
];
