import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Icon } from '../../components/theme/Icon';
import { ACCENTS, APPEARANCES, createColors, RADIUS, SIZE } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';

function capitalizeName(name) {
  return name[0].toUpperCase() + name.slice(1);
}

const APPEARANCE_OPTIONS = Object.keys(APPEARANCES).map((value) => ({
  value,
  label: capitalizeName(value),
}));

export function AppearanceGroup() {
  const { settings, updateSettings } = useSettings();

  function renderSwatch(accent) {
    const { accentColor } = createColors(settings.appearance, accent);
    const isSelected = accent === settings.accent;
    return (
      <PressableArea
        key={accent}
        role="radio"
        aria-checked={isSelected}
        aria-label={capitalizeName(accent)}
        onPress={() => updateSettings({ accent })}
        style={styles.swatchButton}
      >
        <View style={[styles.ring, isSelected && { borderColor: accentColor }]}>
          <View style={[styles.swatch, { backgroundColor: accentColor }]}>
            {isSelected && <Icon name="checkmark" size={16} color="cardBackground" />}
          </View>
        </View>
      </PressableArea>
    );
  }

  return (
    <RowGroup title="Appearance">
      <ListRow label="Theme">
        <SegmentedControl
          label="Theme"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </ListRow>
      <ListRow label="Accent">
        <View role="radiogroup" aria-label="Accent" style={styles.swatches}>
          {Object.keys(ACCENTS).map(renderSwatch)}
        </View>
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row' },
  swatchButton: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderColor: 'transparent', borderRadius: RADIUS.round, borderWidth: 2, padding: 2 },
  swatch: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
