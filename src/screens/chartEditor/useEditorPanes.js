import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZE } from '../../constants/theme';

const TABLET_MIN_SIDE = 600;
// In a narrower header, the message of a failed save would truncate the title.
const HEADER_SAVE_STATUS_MIN_WIDTH = 1000;
// Below this height, which an open keyboard leaves, the focused field takes room from the rest.
const MIN_UNCROWDED_HEIGHT = 380;
// The body needs this height to show the status bar under the source.
const MIN_STATUS_HEIGHT = 180;
const MIN_STATUS_HEIGHT_WITH_DETAILS = 300;

/**
 * Decides which parts of the chart editor have room, from the window, the focus and the height of
 * the editor's body. A phone shows the details in place of the page and the chord keys.
 */
export function useEditorPanes(isNewChart) {
  const { width, height } = useWindowDimensions();
  const [isDetailsExpanded, setIsDetailsExpanded] = useState(isNewChart);
  const [isSourceFocused, setIsSourceFocused] = useState(false);
  const [bodyHeight, setBodyHeight] = useState(height);

  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isLandscape = width > height;
  const hasToolsInHeader = width >= SIZE.twoPaneMinWidth;
  const isShort = bodyHeight < MIN_UNCROWDED_HEIGHT;
  const isCrowded = isShort && isSourceFocused;
  const showsDetails = isTablet ? !isCrowded : isDetailsExpanded;

  return {
    isTablet,
    isLandscape,
    isCrowded,
    isSourceFocused,
    hasToolsInHeader,
    hasSaveStatusInHeader: isTablet && width >= HEADER_SAVE_STATUS_MIN_WIDTH,
    hasToolsInBody: !hasToolsInHeader && !isCrowded && !(isShort && showsDetails),
    canHideKeyboard: isCrowded && !isLandscape && !isTablet,
    showsDetails,
    showsPreview: isTablet || isLandscape || !showsDetails,
    showsKeys: isTablet || !showsDetails,
    showsStatus: bodyHeight >= (showsDetails ? MIN_STATUS_HEIGHT_WITH_DETAILS : MIN_STATUS_HEIGHT),
    toggleDetails: () => setIsDetailsExpanded(!isDetailsExpanded),
    onBodyLayout: (event) => setBodyHeight(event.nativeEvent.layout.height),
    onSourceFocus() {
      setIsSourceFocused(true);
      setIsDetailsExpanded(false);
    },
    onSourceBlur: () => setIsSourceFocused(false),
  };
}
