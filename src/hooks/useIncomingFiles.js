import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { ROUTES } from '../constants/routes';
import { useAdapters } from '../contexts/AdaptersContext';
import { useFeedback } from '../contexts/FeedbackContext';

const FAILURE_TEXT = 'That file could not be opened. Save it to this device and use Import.';

// The system repeats the launch URL, so a remount after a render error must not read it again.
const launchedAdapters = new WeakSet();

/**
 * Opens the Import screen for a file from another app, on a cold or a warm start, and for photos
 * that were being taken when the system killed the app. Mount it once, inside the navigator.
 */
export function useIncomingFiles() {
  const { camera, incomingFiles } = useAdapters();
  const { runAction } = useFeedback();
  const navigation = useNavigation();

  const openImport = useEffectEvent((listFiles) =>
    runAction(async () => {
      const pickedFiles = await listFiles();
      if (pickedFiles.length > 0) navigation.navigate(ROUTES.import, { pickedFiles });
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
