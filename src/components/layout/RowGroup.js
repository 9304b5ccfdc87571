import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { ThemedText } from '../theme/ThemedText';

/** A card of rows with hairlines between them. Use `isRaised` inside a sheet. */
export function RowGroup({ title, isRaised = false, style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={style}>
      {title && (
        <ThemedText
          role="heading"
          variant="sectionLabel"
          color="tertiaryTextColor"
          style={styles.title}
        >
          {title}
        </ThemedText>
      )}
      <View style={[styles.card, isRaised && styles.raisedCard]}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    title: { marginBottom: SPACE.sm, marginLeft: SPACE.xs },
    card: {
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.card,
      borderWidth: SIZE.hairline,
      overflow: 'hidden',
    },
    raisedCard: { backgroundColor: colors.raisedBackground },
    divider: { height: SIZE.hairline, backgroundColor: colors.dividerColor },
  });
