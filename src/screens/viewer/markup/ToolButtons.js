import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { PressableArea } from '../../../components/controls/PressableArea';
import { PAGE_COLORS } from '../../../constants/pageColors';
import { RADIUS, SIZE } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { useStyles } from '../../../contexts/ThemeContext';

const TOOLS = [
  { tool: 'pen', icon: 'pencil', label: 'Pen' },
  { tool: 'highlighter', icon: 'highlighter', label: 'Highlighter' },
  { tool: 'cue', icon: 'flag-outline', label: 'Cue' },
  { tool: 'eraser', icon: 'eraser', label: 'Eraser' },
];
const WIDTHS = [
  { label: 'Thin', thickness: 2 },
  { label: 'Medium', thickness: 4 },
  { label: 'Thick', thickness: 7 },
];
const COLOR_LABELS = {
  black: 'Black',
  highlight: 'Yellow',
  blue: 'Blue',
  red: 'Red',
  green: 'Green',
  orange: 'Orange',
  purple: 'Purple',
};

/** An icon button of the toolbar. It takes no focus, which would stop a pedal on Android. */
export function ToolbarButton(props) {
  return <IconButton focusable={false} color="secondaryTextColor" iconSize={22} {...props} />;
}

export function ToolButtons({ markup }) {
  return TOOLS.map(({ tool, icon, label }) => {
    const isSelected = tool === markup.tool;
    return (
      <ToolbarButton
        key={tool}
        role="radio"
        aria-checked={isSelected}
        icon={icon}
        label={label}
        variant={isSelected ? 'primary' : 'plain'}
        color={isSelected ? 'onAccentColor' : 'secondaryTextColor'}
        onPress={() => markup.selectTool(tool)}
      />
    );
  });
}

function WidthButton({ thickness, isSelected, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return (
    <PressableArea
      focusable={false}
      style={[styles.option, isSelected && styles.selectedWidth]}
      {...pressableProps}
    >
      <View style={[styles.widthSample, { height: thickness }]} />
    </PressableArea>
  );
}

export function WidthButtons({ markup }) {
  return WIDTHS.map(({ label, thickness }, widthIndex) => (
    <WidthButton
      key={label}
      role="radio"
      aria-label={label}
      aria-checked={widthIndex === markup.toolStyle.widthIndex}
      isSelected={widthIndex === markup.toolStyle.widthIndex}
      thickness={thickness}
      onPress={() => markup.updateToolStyle({ widthIndex })}
    />
  ));
}

/** Shows the current width and steps to the next, where three buttons do not fit. */
export function NextWidthButton({ markup }) {
  const { widthIndex } = markup.toolStyle;
  return (
    <WidthButton
      aria-label={`Width: ${WIDTHS[widthIndex].label}`}
      isSelected
      thickness={WIDTHS[widthIndex].thickness}
      onPress={() => markup.updateToolStyle({ widthIndex: (widthIndex + 1) % WIDTHS.length })}
    />
  );
}

export function ColorButtons({ markup }) {
  const styles = useStyles(createStyles);
  const pageColors = PAGE_COLORS[useSettings().settings.isNightMode ? 'night' : 'day'];

  return markup.toolStyle.colors.map((color) => {
    const isSelected = color === markup.toolStyle.color;
    return (
      <PressableArea
        key={color}
        role="radio"
        aria-label={COLOR_LABELS[color]}
        aria-checked={isSelected}
        focusable={false}
        style={styles.option}
        onPress={() => markup.updateToolStyle({ color })}
      >
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <View
            style={[
              styles.swatch,
              color === 'black' && styles.outlinedSwatch,
              { backgroundColor: pageColors[color] },
            ]}
          />
        </View>
      </PressableArea>
    );
  });
}

const createStyles = (colors) =>
  StyleSheet.create({
    option: {
      alignItems: 'center',
      justifyContent: 'center',
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      borderRadius: RADIUS.control,
    },
    selectedWidth: { backgroundColor: colors.trackColor },
    widthSample: {
      width: 22,
      backgroundColor: colors.primaryTextColor,
      borderRadius: RADIUS.round,
      transform: [{ rotate: '-35deg' }],
    },
    ring: { borderColor: 'transparent', borderRadius: RADIUS.round, borderWidth: 2, padding: 2 },
    selectedRing: { borderColor: colors.primaryTextColor },
    swatch: { width: 26, height: 26, borderRadius: RADIUS.round },
    outlinedSwatch: { borderColor: colors.tertiaryTextColor, borderWidth: SIZE.hairline },
  });
