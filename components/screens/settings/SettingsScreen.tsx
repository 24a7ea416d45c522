import Constants from 'expo-constants';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { pageContent, TabPage } from '@/components/kit/Page';
import { DamageNotice } from '@/components/parts/recovery/DamageNotice';
import { BackupCard } from '@/components/screens/settings/BackupCard';
import { PalettePicker } from '@/components/screens/settings/PalettePicker';
import { PermissionsCard } from '@/components/screens/settings/PermissionsCard';
import { PrivacyCard } from '@/components/screens/settings/PrivacyCard';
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
