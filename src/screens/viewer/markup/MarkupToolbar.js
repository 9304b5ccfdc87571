import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '../../../components/controls/ActionButton';
import { SIZE, SPACE } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { InsertionControls } from './InsertionControls';
import {
  ColorButtons,
  NextWidthButton,
  ToolbarButton,
  ToolButtons,
  WidthButtons,
} from './ToolButtons';

// Window sizes, in points.
const THREE_ROW_MIN_HEIGHT = 600;
const BUTTON_ICON_MIN_WIDTH = 370;

function HistoryButtons({ markup }) {
  return (
    <>
      <ToolbarButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!markup.canUndo}
        onPress={markup.undo}
      />
      <ToolbarButton
        icon="arrow-redo-outline"
        label="Redo"
        disabled={!markup.canRedo}
        onPress={markup.redo}
      />
    </>
  );
}

function StylusOnlyButton() {
  const { settings, updateSettings } = useSettings();
  const { isStylusOnly } = settings;
  return (
    <ToolbarButton
      role="switch"
      aria-checked={!isStylusOnly}
      icon={isStylusOnly ? 'hand-left-outline' : 'hand-left'}
      color={isStylusOnly ? 'secondaryTextColor' : 'accentColor'}
      label="Draw with a finger"
      onPress={() => updateSettings({ isStylusOnly: !isStylusOnly })}
    />
  );
}

/** The page arrows, with the two insert buttons between them. */
function PageButtons({ markup, isCompact, onPreviousPage, onNextPage }) {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcons = width / fontScale >= BUTTON_ICON_MIN_WIDTH;
  return (
    <View style={styles.pageButtons}>
      <ToolbarButton icon="chevron-back" label="Previous page" onPress={onPreviousPage} />
      {[
        { kind: 'space', shortLabel: 'Space' },
        { kind: 'stave', shortLabel: 'Stave' },
      ].map(({ kind, shortLabel }) => (
        <ActionButton
          key={kind}
          icon={hasRoomForIcons ? `insert-${kind}` : undefined}
          label={isCompact ? shortLabel : `Insert ${kind}`}
          accessibilityLabel={`Insert ${kind}`}
          onPress={() => markup.startInsertion(kind)}
          style={isCompact ? styles.stretchedButton : styles.button}
          focusable={false}
        />
      ))}
      <ToolbarButton icon="chevron-forward" label="Next page" onPress={onNextPage} />
    </View>
  );
}

/** The toolbar of a tablet, or of a phone on its side. */
export function WideToolbar({ markup, onDone, ...pageProps }) {
  const styles = useStyles(createStyles);
  const hasRoomForThreeRows = useWindowDimensions().height >= THREE_ROW_MIN_HEIGHT;
  return (
    <>
      {markup.selectedInsertion && <InsertionControls markup={markup} />}
      {(!markup.selectedInsertion || hasRoomForThreeRows) && (
        <View style={styles.row}>
          <ToolButtons markup={markup} />
          <View style={styles.divider} />
          <WidthButtons markup={markup} />
          <View style={styles.divider} />
          <ColorButtons markup={markup} />
        </View>
      )}
      <View style={styles.row}>
        <HistoryButtons markup={markup} />
        <StylusOnlyButton />
        <PageButtons markup={markup} {...pageProps} />
        <ActionButton variant="primary" label="Done" onPress={onDone} focusable={false} />
      </View>
    </>
  );
}

/** The toolbar of an upright phone. A selected insertion's controls replace its lower rows. */
export function CompactToolbar({ markup, onDone, ...pageProps }) {
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={styles.row}>
        <ToolButtons markup={markup} />
        <HistoryButtons markup={markup} />
        <ToolbarButton
          variant="raised"
          color="accentColor"
          icon="checkmark"
          label="Done"
          onPress={onDone}
        />
      </View>
      {markup.selectedInsertion ? (
        <InsertionControls markup={markup} />
      ) : (
        <>
          <View style={styles.row}>
            <ColorButtons markup={markup} />
            <NextWidthButton markup={markup} />
          </View>
          <View style={styles.row}>
            <PageButtons markup={markup} isCompact {...pageProps} />
          </View>
        </>
      )}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    divider: {
      width: SIZE.hairline,
      height: SPACE.lg,
      marginHorizontal: SPACE.xs,
      backgroundColor: colors.dividerColor,
    },
    pageButtons: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.xs + 2,
    },
    button: { flexShrink: 1 },
    stretchedButton: { flex: 1 },
  });
