import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the style that extends a bar's background under the side insets of its `ScreenLayout`.
 * The bar's content stays inside the safe area.
 */
export function useEdgeToEdgeStyle() {
  const { left, right } = useSafeAreaInsets();
  return { marginLeft: -left, marginRight: -right, paddingLeft: left, paddingRight: right };
}
