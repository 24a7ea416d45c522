import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { space } from '@/constants/theme';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { useJournal } from '@/lib/journal/store';

const FROM_TRIP = 3;

const dismiss = (): void => setPreference('backupReminderSeen', true);

function setUp(): void {
  dismiss();
  router.navigate('/settings');
}

/** The system's own backups leave the journal out, so once there is something to lose the user is told, once. */
export function BackupReminder() {
  const due = usePreferences(({ backupEnabled, backupReminderSeen }) => !backupEnabled && !backupReminderSeen);
  const enough = useJournal(({ trips }) => trips.length >= FROM_TRIP);
  if (!due || !enough) return null;
  return (
    <View style={styles.spaced}>
      <Notice message="This device holds the only copy of your trips.">
        <ChipRow>
          <Chip filled label="Keep a copy" onPress={setUp} />
          <Chip label="Dismiss" onPress={dismiss} />
        </ChipRow>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: space.sm } });
