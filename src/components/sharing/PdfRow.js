import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../layout/ListRow';

/** A row that shares a PDF, beside a button that prints it. */
export function PdfRow({ printLabel, disabled, onShare, onPrint, ...rowProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.shareArea}>
        <ListRow {...rowProps} disabled={disabled} onPress={onShare} />
      </View>
      <View style={styles.printArea}>
        <IconButton icon="print-outline" label={printLabel} disabled={disabled} onPress={onPrint} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    shareArea: { flex: 1 },
    printArea: {
      paddingHorizontal: SPACE.xs,
      borderLeftColor: colors.dividerColor,
      borderLeftWidth: SIZE.hairline,
    },
  });
