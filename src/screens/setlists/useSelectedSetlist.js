import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useBackButton } from '../../hooks/useBackButton';

/**
 * Returns `{ selectedId, selectSetlist }`. The choice is the route's `setlistId`. Two panes always
 * show a setlist, at first the next gig. One pane returns to the list on Back or a press on its tab.
 */
export function useSelectedSetlist(setlists, hasTwoPanes) {
  const navigation = useNavigation();
  const routeId = useRoute().params?.setlistId;
  const isFocused = useIsFocused();
  const selectSetlist = (setlistId) => navigation.setParams({ setlistId });

  // The default is remembered, so that changing its date does not swap the pane.
  const [defaultId, setDefaultId] = useState(undefined);
  const nextDefaultId = setlists.some(({ id }) => id === defaultId) ? defaultId : setlists[0]?.id;
  if (nextDefaultId !== defaultId) setDefaultId(nextDefaultId);

  const coversList = isFocused && !hasTwoPanes && Boolean(routeId);
  useBackButton(() => selectSetlist(undefined), coversList);
  useEffect(() => {
    if (!coversList) return undefined;
    return navigation.addListener('tabPress', () => navigation.setParams({ setlistId: undefined }));
  }, [navigation, coversList]);

  return { selectedId: routeId ?? (hasTwoPanes ? nextDefaultId : undefined), selectSetlist };
}
