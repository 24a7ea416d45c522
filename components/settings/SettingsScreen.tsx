import Constants from 'expo-constants';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { pageContent, TabPage } from '@/components/Page';
import { DamageNotice } from '@/components/recovery/DamageNotice';
import { BackupCard } from '@/components/settings/BackupCard';
import { PalettePicker } from '@/components/settings/PalettePicker';
import { PermissionsCard } from '@/components/settings/PermissionsCard';
import { PrivacyCard } from '@/components/settings/PrivacyCard';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';

export function SettingsScreen() {
  const { overBar } = useTabBarSpace();
  return (
    <TabPage title="Settings">
      <ScrollView contentContainerStyle={[pageContent, { paddingBottom: overBar }]}>
        <DamageNotice />
        <BackupCard />
        <PalettePicker />
        <PermissionsCard />
        <PrivacyCard />
        <Text style={[type.meta, styles.version]}>{`Version ${Constants.expoConfig?.version}`}</Text>
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
