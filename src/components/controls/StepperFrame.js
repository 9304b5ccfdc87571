import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { IconButton } from './IconButton';

/** `children` between a minus and a plus button, which take `IconButton` props. */
export function StepperFrame({ minusProps, plusProps, style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, style]}>
      <IconButton icon="remove" iconSize={20} {...minusProps} />
      {children}
      <IconButton icon="add" iconSize={20} {...plusProps} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.screenBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
    },
  });
