import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../../components/controls/PressableArea';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { TurnZonesRow } from '../../../components/settings/TurnZonesRow';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { Icon } from '../../../components/theme/Icon';
import { ThemedText } from '../../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { requiresFitWidth } from '../../../lib/viewer/arrangeScreen';

const VIEW_MODES = [
  { value: 'page', label: 'Page', icon: 'document-outline', detail: 'One page at a time.' },
  {
    value: 'half',
    label: 'Half page',
    icon: 'chevron-collapse-outline',
    detail: 'A turn shows the top of the next page while you finish this one.',
  },
  {
    value: 'twoPage',
    label: 'Two pages',
    icon: 'book-outline',
    detail: 'Two pages side by side in landscape, and one in portrait.',
  },
  {
    value: 'scroll',
    label: 'Scroll',
    icon: 'swap-vertical-outline',
    detail: 'The whole song in one strip. Start auto-scroll from the controls.',
  },
];
const MODES_WITH_FIT = ['page', 'scroll'];
const FIT_OPTIONS = [
  { value: 'page', label: 'Page', accessibilityLabel: 'Fit page' },
  { value: 'width', label: 'Width', accessibilityLabel: 'Fit width' },
];

function describeViewMode(viewMode, viewport) {
  if (viewMode === 'half' && requiresFitWidth(viewport)) {
    return 'Half-page turns start when the screen is upright.';
  }
  return VIEW_MODES.find((mode) => mode.value === viewMode).detail;
}

function ViewModePicker({ value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label="Layout" style={styles.modes}>
      {VIEW_MODES.map((mode) => {
        const isSelected = mode.value === value;
        return (
          <PressableArea
            key={mode.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={mode.label}
            onPress={() => onChange(mode.value)}
            style={[styles.mode, isSelected && styles.selectedMode]}
          >
            <Icon name={mode.icon} size={26} color={isSelected ? 'onAccentColor' : 'accentColor'} />
            <ThemedText
              variant="caption"
              color={isSelected ? 'onAccentColor' : 'primaryTextColor'}
              style={styles.modeLabel}
            >
              {mode.label}
            </ThemedText>
          </PressableArea>
        );
      })}
    </View>
  );
}

/** How every score is shown and turned. The choices are settings, so they apply to each song. */
export function DisplaySheet({ viewport, onClose }) {
  const { settings, updateSettings } = useSettings();
  const { viewMode, pageFit, isNightMode } = settings;
  const createSetter = (key) => (value) => updateSettings({ [key]: value });

  return (
    <BottomSheet title="Display" onClose={onClose}>
      <ViewModePicker value={viewMode} onChange={createSetter('viewMode')} />
      <ThemedText variant="detail" color="secondaryTextColor" accessibilityLiveRegion="polite">
        {describeViewMode(viewMode, viewport)}
      </ThemedText>
      <RowGroup isRaised>
        {MODES_WITH_FIT.includes(viewMode) && !requiresFitWidth(viewport) && (
          <ListRow icon="scan-outline" label="Fit">
            <SegmentedControl
              label="Fit"
              options={FIT_OPTIONS}
              value={pageFit}
              onChange={createSetter('pageFit')}
            />
          </ListRow>
        )}
        <TurnZonesRow icon="hand-left-outline" />
        <SwitchRow
          icon="moon-outline"
          label="Night mode"
          detail="White music on black"
          value={isNightMode}
          onChange={createSetter('isNightMode')}
        />
      </RowGroup>
    </BottomSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    modes: { flexDirection: 'row', gap: SPACE.sm },
    mode: {
      flex: 1,
      alignItems: 'center',
      gap: 6,
      backgroundColor: colors.raisedBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
      paddingVertical: SPACE.sm + SPACE.xs,
    },
    selectedMode: {
      backgroundColor: colors.accentBackground,
      borderColor: colors.accentBackground,
    },
    modeLabel: { textAlign: 'center' },
  });
