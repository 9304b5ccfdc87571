import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/controls/IconButton';
import { PressableArea } from '../../../components/controls/PressableArea';
import { KeyBadge } from '../../../components/keys/KeyBadge';
import { MetronomeToggle } from '../../../components/metronome/MetronomeToggle';
import { createHeaderBarStyle } from '../../../components/theme/sharedStyles';
import { ThemedText } from '../../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { formatKey } from '../../../lib/chords/keys';
import { HEADER_HEIGHT, useIsNarrowWindow } from '../useViewerFrame';

// The header has a fixed height, which two lines of larger text would overflow.
const MAX_FONT_SCALE = 1.3;

// A page turn changes only the position, so the other parts are memoised.
const HeaderIconButton = memo(IconButton);
const HeaderMetronome = memo(MetronomeToggle);

function HeaderText(props) {
  return <ThemedText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

const KeyButton = memo(function KeyButton({ musicKey, hasCaption, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <PressableArea
      aria-label={`Key: ${musicKey ? formatKey(musicKey) : 'none'}`}
      focusable={false}
      onPress={onPress}
      style={styles.field}
    >
      {hasCaption && (
        <HeaderText variant="sectionLabel" color="tertiaryTextColor">
          Key
        </HeaderText>
      )}
      <KeyBadge musicKey={musicKey} />
    </PressableArea>
  );
});

// A long set name is cut short, and the position never is.
function Position({ setName, positionText, variant }) {
  const styles = useStyles(createStyles);
  const textProps = { variant, color: 'secondaryTextColor' };
  return (
    <View style={styles.positionTexts}>
      {Boolean(setName) && (
        <HeaderText {...textProps} style={styles.setName}>
          {setName}
        </HeaderText>
      )}
      <HeaderText {...textProps} isTabular style={styles.positionText}>
        {setName ? `\u00A0· ${positionText}` : positionText}
      </HeaderText>
    </View>
  );
}

function Tempo({ tempoBpm }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-label={`${tempoBpm} BPM`} role="group" style={styles.tempo}>
      <HeaderText variant="heading" isTabular>
        {tempoBpm}
      </HeaderText>
      <HeaderText variant="sectionLabel" color="tertiaryTextColor">
        BPM
      </HeaderText>
    </View>
  );
}

/** The bar that always shows. Its title opens the controls, which `halves` turn zones rely on. */
export const ViewerHeader = memo(function ViewerHeader({
  title,
  notice,
  musicKey,
  tempoBpm = null,
  timeSig = null,
  setName,
  positionText,
  isWide,
  areControlsShown,
  actions,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const positionProps = { setName, positionText };
  const divider = <View style={styles.divider} />;

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View testID="viewer-header" style={[styles.row, isNarrow && styles.narrowRow]}>
        <HeaderIconButton
          icon="chevron-back"
          label="Back"
          focusable={false}
          onPress={actions.goBack}
        />
        <PressableArea
          aria-label={areControlsShown ? 'Hide controls' : 'Show controls'}
          accessibilityHint={`${title}, ${isWide ? notice : positionText}`}
          focusable={false}
          onPress={actions.toggleControls}
          style={styles.titles}
        >
          <HeaderText variant={isNarrow ? 'label' : 'rowTitle'}>{title}</HeaderText>
          {!isWide && Boolean(positionText) && <Position variant="detail" {...positionProps} />}
          {isWide && Boolean(notice) && (
            <HeaderText variant="detail" color="warningColor">
              {notice}
            </HeaderText>
          )}
        </PressableArea>
        <KeyButton musicKey={musicKey} hasCaption={isWide} onPress={actions.openKey} />
        {isWide && divider}
        {isWide && tempoBpm !== null && <Tempo tempoBpm={tempoBpm} />}
        <HeaderMetronome
          tempoBpm={tempoBpm}
          timeSig={timeSig}
          isCompact={!isWide}
          isStacked={isNarrow}
        />
        {isWide && (
          <>
            {divider}
            {Boolean(positionText) && (
              <PressableArea
                focusable={false}
                onPress={actions.openPosition}
                style={styles.position}
              >
                <Position variant="label" {...positionProps} />
              </PressableArea>
            )}
            <HeaderIconButton
              icon="ellipsis-horizontal"
              label="Song menu"
              color="secondaryTextColor"
              iconSize={20}
              focusable={false}
              onPress={actions.openMenu}
            />
          </>
        )}
      </View>
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    bar: createHeaderBarStyle(colors),
    row: {
      height: HEADER_HEIGHT - SIZE.hairline,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingLeft: SPACE.xs,
      paddingRight: SPACE.sm,
    },
    narrowRow: { gap: SPACE.xs, paddingLeft: 0, paddingRight: SPACE.xs },
    titles: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', marginLeft: -SPACE.xs },
    field: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: SPACE.sm },
    tempo: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs, marginRight: SPACE.xs },
    position: { maxWidth: 136, alignSelf: 'stretch', justifyContent: 'center' },
    positionTexts: { flexDirection: 'row' },
    setName: { flexShrink: 1 },
    positionText: { flexShrink: 0 },
    divider: {
      width: SIZE.hairline,
      height: SPACE.lg,
      marginHorizontal: SPACE.sm,
      backgroundColor: colors.dividerColor,
    },
  });
