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
import { notifyFailure } from '@/components/shell/notify';
import { type Dialogs, useDialog } from '@/components/shell/useDialog';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { prepareExport } from '@/lib/backup/restore';

function exportJournal(dialogs: Dialogs): void {
  prepareExport(dialogs.wait(ShareIcon, 'Preparing your export'))
    .finally(dialogs.close)
    .then((share) => share())
    .catch(notifyFailure('The journal was not exported'));
}

export function SettingsScreen() {
  const [dialog, dialogs] = useDialog();
  const { overBar } = useTabBarSpace();
  return (
    <TabPage title="Settings" dialog={dialog}>
      <ScrollView contentContainerStyle={[pageContent, { paddingBottom: overBar }]}>
        <PalettePicker />
        <BackupCard dialogs={dialogs} />
        <Section flush title="Files">
          <OptionRow
            byLabel
            icon={ShareIcon}
            label="Export journal"
            hint="One file with every trip, yours to keep"
            onPress={() => exportJournal(dialogs)}
          />
          <FromFileRow dialogs={dialogs} />
        </Section>
        <PermissionsCard />
        <PrivacyCard />
        <Text style={[type.meta, styles.version]}>{`Version ${Constants.expoConfig?.version}`}</Text>
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
