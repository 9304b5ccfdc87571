import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { PrivacyNote } from '../../components/feedback/PrivacyNote';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SettingsButton } from '../../components/settings/SettingsButton';
import { ThemedText } from '../../components/theme/ThemedText';
import { ROUTES } from '../../constants/routes';
import { SPACE } from '../../constants/theme';

export function EmptyLibrary() {
  const navigation = useNavigation();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScreenHeader title="Library">
        <SettingsButton />
      </ScreenHeader>
      <EmptyListMessage
        icon="musical-notes-outline"
        title="Your library is empty"
        message="Type a chart, write some notation or bring in the music you already have."
      >
        <ActionButton
          variant="primary"
          isLarge
          icon="chart"
          label="New chord chart"
          onPress={() => navigation.navigate(ROUTES.chartEditor)}
        />
        <ActionButton
          isLarge
          icon="musical-notes-outline"
          label="New manuscript"
          onPress={() => navigation.navigate(ROUTES.manuscriptEditor)}
        />
        <ActionButton
          isLarge
          icon="download-outline"
          label="Import"
          onPress={() => navigation.navigate(ROUTES.import)}
        />
        <ThemedText variant="detail" color="tertiaryTextColor" style={styles.formats}>
          PDF, photos, MusicXML, MIDI, iReal Pro and text
        </ThemedText>
      </EmptyListMessage>
      <PrivacyNote text="Everything stays on this device" />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  formats: { width: '100%', marginTop: SPACE.sm, textAlign: 'center' },
});
