import { router } from 'expo-router';
import { StyleSheet, Text, View } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { X } from '@/components/kit/icons';
import { Notice } from '@/components/kit/Notice';
import { RoundButton } from '@/components/kit/RoundButton';
import { runExport, switchBackupOn } from '@/components/parts/backup/backupActions';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useBackupStatus } from '@/lib/backup/status';
import { destination } from '@/lib/device/backupFolder/destination';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { useJournal } from '@/lib/journal/store';
import { exportJournal } from '@/lib/transfer/exportJournal';

/** In characters: a few weeks of diary. */
const MUCH_WRITING = 20_000;

function dismiss(): void {
  setPreference('backupReminderSeen', true);
  setPreference('backupReminderSeenAt', useJournal.getState().charactersWritten);
  useBackupStatus.setState({ offered: false });
}

/** Says when backup has stopped working, or, since the system's own backups leave the journal out, that there is none. */
export function BackupReminder() {
  const { backupEnabled, backupTrouble, backupReminderSeen, backupReminderSeenAt } = usePreferences();
  const { offered, problem } = useBackupStatus();
  const due = useJournal(
    ({ trips, charactersWritten }) =>
      trips.length > 0 && (offered || !backupReminderSeen || charactersWritten - backupReminderSeenAt >= MUCH_WRITING),
  );
  if (backupTrouble && !backupTrouble.dismissed) {
    return (
      <Notice
        error
        message={`${backupEnabled ? 'Backup keeps failing' : 'Backup has turned itself off'}. ${backupTrouble.reason}`}
      >
        <ChipRow>
          <Chip label="Open Settings" onPress={() => router.navigate('/settings')} />
          <Chip label="Dismiss" onPress={() => setPreference('backupTrouble', { ...backupTrouble, dismissed: true })} />
        </ChipRow>
      </Notice>
    );
  }
  if (backupEnabled || !due) return null;
  const turnOn = destination.words.turnOn ?? (offered && 'Turn on backup');
  return (
    <View style={styles.line}>
      <View style={styles.offer}>
        <Text style={[type.meta, styles.words]}>{problem ?? 'This device holds the only copy of your trips.'}</Text>
        <ChipRow>
          {turnOn && <Chip label={turnOn} onPress={switchBackupOn} />}
          {!destination.words.turnOn && (
            <Chip label="Export journal" onPress={async () => (await runExport(exportJournal)) && dismiss()} />
          )}
        </ChipRow>
      </View>
      <RoundButton bare label="Dismiss" icon={X} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  offer: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 116 },
});
