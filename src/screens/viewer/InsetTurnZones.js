import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function InsetTurnZone({ testID, style, onPress }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      focusable={false}
      testID={testID}
      onPress={onPress}
      // A long press handler cancels `onPress`, so releasing a grip on the edge turns no page.
      onLongPress={() => {}}
      style={[styles.zone, style]}
    />
  );
}

/** Extends the turn zones over the left and right safe-area insets, outside the page area. */
export const InsetTurnZones = memo(function InsetTurnZones({ onTurn }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <>
      {left > 0 && (
        <InsetTurnZone
          testID="left-inset"
          style={{ left: 0, width: left }}
          onPress={() => onTurn(-1)}
        />
      )}
      {right > 0 && (
        <InsetTurnZone
          testID="right-inset"
          style={{ right: 0, width: right }}
          onPress={() => onTurn(1)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  zone: { position: 'absolute', top: 0, bottom: 0 },
});
