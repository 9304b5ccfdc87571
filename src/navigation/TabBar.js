import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../components/controls/PressableArea';
import { Icon } from '../components/theme/Icon';
import { ThemedText } from '../components/theme/ThemedText';
import { ROUTES } from '../constants/routes';
import { SIZE, SPACE } from '../constants/theme';
import { useStyles } from '../contexts/ThemeContext';
import { useIsShortLayout } from '../hooks/useIsShortLayout';
import { useIsWideLayout } from '../hooks/useIsWideLayout';

const TAB_ICONS = {
  [ROUTES.library]: { active: 'library', inactive: 'library-outline' },
  [ROUTES.setlists]: { active: 'list', inactive: 'list-outline' },
  [ROUTES.tools]: { active: 'metronome', inactive: 'metronome' },
};

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const isShort = useIsShortLayout();
  const isWide = useIsWideLayout() || isShort;

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const isActive = routeIndex === state.index;
        const color = isActive ? 'accentColor' : 'tertiaryTextColor';
        return (
          <PressableArea
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isActive}
            onPress={() => openTab(route)}
            style={[
              styles.tab,
              isWide ? styles.wideTab : styles.narrowTab,
              isShort && styles.shortTab,
            ]}
          >
            <Icon
              name={TAB_ICONS[route.name][isActive ? 'active' : 'inactive']}
              size={24}
              color={color}
            />
            <ThemedText
              variant={isWide ? 'label' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {route.name}
            </ThemedText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      backgroundColor: colors.raisedBackground,
      borderTopColor: colors.dividerColor,
      borderTopWidth: SIZE.hairline,
    },
    tab: { height: SIZE.tabBarHeight, alignItems: 'center', justifyContent: 'center' },
    shortTab: { height: SIZE.touchTarget },
    narrowTab: { flex: 1, gap: 2 },
    wideTab: { width: 176, flexDirection: 'row', gap: SPACE.sm },
  });
