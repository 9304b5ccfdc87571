import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes';
import { IconButton } from '../controls/IconButton';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      color="secondaryTextColor"
      onPress={() => navigation.navigate(ROUTES.settings)}
    />
  );
}
