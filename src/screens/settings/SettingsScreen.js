import { PrivacyNote } from '../../components/feedback/PrivacyNote';
import { FormScroll } from '../../components/layout/FormScroll';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { PaperSizeRow } from '../../components/settings/PaperSizeRow';
import { AboutGroup } from './AboutGroup';
import { AppearanceGroup } from './AppearanceGroup';
import { BackupGroup } from './BackupGroup';
import { MusicGroup } from './MusicGroup';
import { PerformanceGroup } from './PerformanceGroup';
import { StorageGroup } from './StorageGroup';

export function SettingsScreen({ navigation }) {
  return (
    <ScreenLayout edges={['top']}>
      <ScreenHeader title="Settings" isCentered onBack={navigation.goBack} />
      <FormScroll>
        <AppearanceGroup />
        <MusicGroup />
        <PerformanceGroup />
        <RowGroup title="PDF and print">
          <PaperSizeRow />
        </RowGroup>
        <StorageGroup />
        <BackupGroup />
        <AboutGroup />
        <PrivacyNote text="No account, no ads, no tracking" />
      </FormScroll>
    </ScreenLayout>
  );
}
