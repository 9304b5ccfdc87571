import { useWindowDimensions } from 'react-native';

import { SIZE } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

/**
 * Tells what the window has room for. `isSpacious` means that the list's pane is wide, as on a tablet
 * or a phone in landscape. The phone is too short for the sidebar, whose job the chips also do.
 */
export function useLibraryPanes() {
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  return {
    hasSidebar: isWide && !isShort,
    isSpacious: width >= SIZE.spaciousMinWidth || (isWide && isShort),
  };
}
