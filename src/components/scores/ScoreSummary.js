import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCORE_TYPES } from '../../constants/scoreTypes';
import { SPACE } from '../../constants/theme';
import { getSoundingKey } from '../../lib/scores/scoreKeys';
import { KeyBadge } from '../keys/KeyBadge';
import { Icon } from '../theme/Icon';
import { ThemedText } from '../theme/ThemedText';
import { ScoreTypeIcon } from './ScoreTypeIcon';

// In a narrower window, or with larger text, the title needs the icon's width.
const ICON_MIN_WINDOW_WIDTH = 360;

/** A score's type icon, title, composer and key. `details` follow the composer. */
export function ScoreSummary({ score, details = [], children }) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= ICON_MIN_WINDOW_WIDTH;
  const soundingKey = getSoundingKey(score);
  const detailText = [score.composer, ...details, score.noteLine].filter(Boolean).join(' · ');
  const title = (
    <ThemedText variant="rowTitle" numberOfLines={1} style={styles.title}>
      {score.title}
    </ThemedText>
  );
  return (
    <View style={styles.summary}>
      {hasIcon && <ScoreTypeIcon type={score.type} />}
      <View style={styles.texts}>
        {score.hasBackingTrack ? (
          <View style={styles.titleRow}>
            {title}
            <Icon name="headset-outline" size={15} color="tertiaryTextColor" />
          </View>
        ) : (
          title
        )}
        <ThemedText variant="detail" color="secondaryTextColor" numberOfLines={1}>
          {detailText || SCORE_TYPES[score.type].label}
        </ThemedText>
      </View>
      {children}
      {soundingKey && <KeyBadge musicKey={soundingKey} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + SPACE.xs,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
