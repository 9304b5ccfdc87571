import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { ROUTES } from '../constants/routes';
import { useAdapters } from '../contexts/AdaptersContext';
import { useFeedback } from '../contexts/FeedbackContext';

const FAILURE_TEXT = 'That file could not be opened. Save it to this device and use Import.';

// A screen pushed over these would end a performance, and detach PDF views that are still drawing.
const BLOCKING_ROUTE_NAMES = [ROUTES.viewer, ROUTES.splitBook];

// The system repeats the launch URL, so a remount after a render error must not read it again.
const launchedAdapters = new WeakSet();

/** Counts the routes that must be popped before the Import screen can be pushed. */
function countBlockingRoutes({ routes }) {
  const firstIndex = routes.findIndex(({ name }) => BLOCKING_ROUTE_NAMES.includes(name));
  return firstIndex < 0 ? 0 : routes.length - firstIndex;
}

/** Returns `importFiles(pickedFiles)`, which opens the Import screen once no route blocks it. */
function useDeferredImport() {
  const { showMessage } = useFeedback();
  const navigation = useNavigation();
  const pendingFilesRef = useRef([]);

  const flushPendingFiles = useCallback(() => {
    const pickedFiles = pendingFilesRef.current;
    if (pickedFiles.length === 0 || countBlockingRoutes(navigation.getState()) > 0) return;
    pendingFilesRef.current = [];
    navigation.navigate(ROUTES.import, { pickedFiles });
  }, [navigation]);

  useEffect(
    () => navigation.addListener('state', flushPendingFiles),
    [navigation, flushPendingFiles],
  );

  function popBlockingRoutes() {
    const routeCount = countBlockingRoutes(navigation.getState());
    if (routeCount > 0) navigation.pop(routeCount);
  }

  return function importFiles(pickedFiles) {
    pendingFilesRef.current.push(...pickedFiles);
    flushPendingFiles();
    if (pendingFilesRef.current.length === 0) return;
    showMessage({
      text: 'Your file will be imported when you leave.',
      actionLabel: 'Import now',
      onAction: popBlockingRoutes,
    });
  };
}

/**
 * Opens the Import screen for a file from another app, on a cold or a warm start, and for photos
 * that were being taken when the system killed the app. Mount it once, in a screen of the root stack.
 */
export function useIncomingFiles() {
  const { camera, incomingFiles } = useAdapters();
  const { runAction } = useFeedback();
  const importFiles = useDeferredImport();

  const openImport = useEffectEvent((listFiles) =>
    runAction(async () => {
      const pickedFiles = await listFiles();
      if (pickedFiles.length > 0) importFiles(pickedFiles);
    }, FAILURE_TEXT),
  );

  useEffect(() => {
    const copyFiles = async (url) => (url ? [await incomingFiles.copyFile(url)] : []);
    if (!launchedAdapters.has(incomingFiles)) {
      launchedAdapters.add(incomingFiles);
      openImport(async () => copyFiles(await incomingFiles.getInitialUrl()));
      openImport(camera.getInterruptedPhotos);
    }
    return incomingFiles.subscribe((url) => openImport(() => copyFiles(url)));
  }, [camera, incomingFiles]);
}
