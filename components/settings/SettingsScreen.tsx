import Constants from 'expo-constants';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { ShareIcon } from '@/components/icons';
import { OptionRow } from '@/components/OptionRow';
import { pageContent, TabPage } from '@/components/Page';
import { FromFileRow } from '@/components/restore/FromFileRow';
import { Section } from '@/components/Section';
import { BackupCard } from '@/components/settings/BackupCard';
import { PalettePicker } from '@/components/settings/PalettePicker';
import { PermissionsCard } from '@/components/settings/PermissionsCard';
import { PrivacyCard } from '@/components/settings/PrivacyCard';
import { withProgress } from '@/components/shell/dialogs';
import { notifyFailure } from '@/components/shell/notify';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { exportJournal } from '@/lib/backup/restore';

function runExport(): void {
  withProgress(ShareIcon, 'Preparing your export', exportJournal).catch(notifyFailure('The journal was not exported'));
}

export function SettingsScreen() {
  const { overBar } = useTabBarSpace();
  return (
    <TabPage title="Settings">
      <ScrollView contentContainerStyle={[pageContent, { paddingBottom: overBar }]}>
        <PalettePicker />
        <BackupCard />
        <Section flush title="Files">
          <OptionRow
            byLabel
            icon={ShareIcon}
            label="Export journal"
            hint="One file with every trip, yours to keep"
            onPress={runExport}
          />
          <FromFileRow />
        </Section>
        <PermissionsCard />
        <PrivacyCard />
        <Text style={[type.meta, styles.version]}>{`Version ${Constants.expoConfig?.version}`}</Text>
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
