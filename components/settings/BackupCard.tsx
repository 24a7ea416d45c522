import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalendarDays, CloudUpload, HistoryIcon, ShieldCheck } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { ask } from '@/components/shell/dialogs';
import { notify } from '@/components/shell/notify';
import { space } from '@/constants/theme';
import { backUpNow, refreshUpload, turnBackupOff, turnBackupOn, useBackupStatus } from '@/lib/backup/service';
import { destination } from '@/lib/device/backupFolder/destination';
import { useClock } from '@/lib/device/clock';
import { usePreferences } from '@/lib/device/preferences';
import { formatInstant } from '@/lib/rules/dates/format';
import { counted } from '@/lib/rules/text/plain';

const UPLOAD_CHECK_MS = 5000;

const openRestore = (): void => router.navigate('/restore');

async function turnOn(): Promise<void> {
  if (!(await turnBackupOn()).othersFound) return;
  const answer = await ask({
    icon: HistoryIcon,
    title: 'There are backups here already',
    message: 'You can bring one back before you go on. New backups never remove them.',
    choices: [{ label: 'Restore first', kind: 'primary' }, { label: 'Not now' }],
  });
  if (answer === 'Restore first') openRestore();
}

async function backUpByHand(): Promise<void> {
  const outcome = await backUpNow();
  if (outcome === 'blank') notify('Nothing to back up yet');
  else if (outcome !== undefined) notify(`Backed up ${counted(outcome, 'trip')}`);
}

export function BackupCard() {
  const on = usePreferences((preferences) => preferences.backupEnabled);
  const lastAt = usePreferences((preferences) => preferences.lastBackupAt);
  const { locale, zone } = useClock();
  const { progress, upload, problem } = useBackupStatus();
  const uploading = upload === 'waiting' || upload === 'full';

  useFocusEffect(
    useCallback(() => {
      if (!on) return;
      void refreshUpload();
      const timer = uploading ? setInterval(refreshUpload, UPLOAD_CHECK_MS) : undefined;
      return () => clearInterval(timer);
    }, [on, uploading]),
  );

  const where = upload && ` · ${uploading ? 'Saved, waiting to upload' : destination.words.saved}`;
  const last = lastAt ? `${formatInstant(lastAt, locale, zone)}${where ?? ''}` : 'None yet';
  const trouble =
    problem ?? (upload === 'full' && 'iCloud is full. The newest backup stays on this phone until there is room.');
  return (
    <Section flush title="Your copies">
      <SwitchRow
        icon={ShieldCheck}
        label="Backup"
        hint={destination.words.about}
        on={on}
        onChange={(wanted) => (wanted ? turnOn() : turnBackupOff())}
      />
      {(trouble || !on) && (
        <View style={styles.notices}>
          {trouble && <Notice error message={trouble} />}
          {!on && (
            <Notice message="Backup is off, so this device holds the only copy of your journal. The system's own backups leave it out." />
          )}
        </View>
      )}
      <OptionRow icon={CalendarDays} label="Last backup" hint={last} />
      <OptionRow
        byLabel
        icon={CloudUpload}
        label="Back up now"
        hint={progress === null ? undefined : `Backing up… ${Math.round(progress * 100)}%`}
        disabled={!on}
        onPress={backUpByHand}
      />
      <OptionRow
        byLabel
        icon={HistoryIcon}
        label="Restore"
        hint="Bring back an earlier journal"
        onPress={openRestore}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
