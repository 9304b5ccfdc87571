import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { formatPageRange } from '../../../lib/viewer/formatPageRange';
import { describeSong } from '../../../lib/viewer/songs';
import { ControlPanel } from './ControlPanel';
import { SetFooter } from './SetFooter';
import { SongNotice } from './SongNotice';

// A wide header can truncate a notice of more characters.
const MAX_HEADER_NOTICE_LENGTH = 30;

function getNoticeText(song, { isWide, hasNoticeRow }, areControlsShown) {
  if (!hasNoticeRow && !areControlsShown) return '';
  const notice = describeSong(song);
  return isWide && notice.length <= MAX_HEADER_NOTICE_LENGTH ? '' : notice;
}

function getPageText(pageRange, isWide) {
  if (pageRange.pageCount === 1) return '';
  return isWide
    ? `Page ${formatPageRange(pageRange, ' of ')}`
    : `p. ${formatPageRange(pageRange, '/')}`;
}

/**
 * Everything along the bottom edge. It overlays the page and never resizes it. A narrow header has
 * no room for the song's notice, so it shows here, under the page. A long notice also shows with the
 * controls.
 */
export function BottomBar({ performance, frame, areControlsShown, isAutoScrolling, actions }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { song, pageRange, isRequest } = performance;
  const { isWide, hasFixedFooter } = frame;
  const notice = getNoticeText(song, frame, areControlsShown);
  const hasFooter = hasFixedFooter || (areControlsShown && (isRequest || song.item !== null));

  if (!notice && !areControlsShown && !hasFooter) return null;
  return (
    <View style={styles.area}>
      <View
        style={[
          styles.bar,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={styles.topBorder} />
        {Boolean(notice) && <SongNotice text={notice} isExpanded={areControlsShown} />}
        {areControlsShown && (
          <ControlPanel
            performance={performance}
            isWide={isWide}
            isAutoScrolling={isAutoScrolling}
            actions={actions}
          />
        )}
        {hasFooter && (
          <SetFooter
            performance={performance}
            pageText={getPageText(pageRange, isWide)}
            isWide={isWide}
            actions={actions}
          />
        )}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    area: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    bar: { flexShrink: 1, backgroundColor: colors.cardBackground },
    // Continues the border of the first row across the safe-area insets.
    topBorder: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: SIZE.hairline,
      backgroundColor: colors.dividerColor,
    },
  });
