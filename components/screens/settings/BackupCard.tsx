import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirmDeletion } from '@/components/kit/dialogs';
import {
  CalendarDays,
  CircleAlert,
  CloudUpload,
  FileDown,
  FileText,
  HistoryIcon,
  ShareIcon,
  ShieldCheck,
  Trash,
} from '@/components/kit/icons';
import { Notice } from '@/components/kit/Notice';
import { OptionRow } from '@/components/kit/OptionRow';
import { Section } from '@/components/kit/Section';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { backUpByHand, runExport, switchBackupOn } from '@/components/parts/backup/backupActions';
import { FromFileRow } from '@/components/parts/backup/FromFileRow';
import { offerExport } from '@/components/parts/transfer/ExportSheet';
import { runImport } from '@/components/parts/transfer/ImportSheet';
import { openRestore } from '@/components/shell/navigate';
import { notifyFailure } from '@/components/shell/notify';
import { space } from '@/constants/theme';
import { deleteDamagedFiles } from '@/lib/backup/recover';
import { refreshUpload, turnBackupOff } from '@/lib/backup/service';
import { useBackupStatus } from '@/lib/backup/status';
import { destination } from '@/lib/device/backupFolder/destination';
import { useClock } from '@/lib/device/clock';
import { isStorageLasting } from '@/lib/device/lastingStorage';
import { usePreferences } from '@/lib/device/preferences';
import { useRegion } from '@/lib/device/region';
import { formatInstant } from '@/lib/rules/dates/format';
import { exportJournal } from '@/lib/transfer/exportJournal';

const UPLOAD_CHECK_MS = 5000;

async function confirmDamagedFiles(): Promise<void> {
  const message = 'It may hold writing that could not be recovered. This cannot be undone.';
  if (await confirmDeletion('Delete the damaged file?', message))
    await deleteDamagedFiles().catch(notifyFailure('The file was not deleted'));
}

export function BackupCard() {
  const on = usePreferences((preferences) => preferences.backupEnabled);
  const lastAt = usePreferences((preferences) => preferences.lastBackupAt);
  const { zone } = useClock();
  const { locale } = useRegion();
  const { progress, upload, problem } = useBackupStatus();
  const setAside = usePreferences((preferences) => preferences.damagedFiles.length > 0);
  const fleeting = useQuery({ queryKey: ['lasting storage'], queryFn: isStorageLasting }).data === false;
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
  const risk = [
    !on && "Backup is off, so this device holds the only copy of your journal. The system's own backups leave it out.",
    fleeting && 'This browser has refused lasting storage, and may clear the journal when space runs low.',
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Section flush ruled title="Backup and files">
      <>
        <SwitchRow
          icon={ShieldCheck}
          label="Backup"
          hint={destination.words.about}
          on={on}
          onChange={(wanted) => (wanted ? switchBackupOn() : turnBackupOff())}
        />
        {(trouble || risk !== '') && (
          <View style={styles.notices}>
            {trouble && <Notice error message={trouble} />}
            {risk !== '' && <Notice message={risk} />}
          </View>
        )}
      </>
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
      <OptionRow
        byLabel
        icon={ShareIcon}
        label="Export journal"
        hint="One file with every trip, yours to keep"
        onPress={() => runExport(exportJournal)}
      />
      <FromFileRow />
      <OptionRow
        byLabel
        icon={FileDown}
        label="Import trips"
        hint="From a spreadsheet or a calendar"
        onPress={runImport}
      />
      <OptionRow
        byLabel
        icon={FileText}
        label="Export as"
        hint="A readable page, a spreadsheet or a calendar"
        onPress={() => offerExport()}
      />
      <OptionRow icon={Trash} label="Recently deleted" onPress={() => router.navigate('/deleted')} />
      {setAside && (
        <OptionRow
          byLabel
          icon={CircleAlert}
          label="Delete damaged file"
          hint="Set aside when the journal was recovered"
          onPress={confirmDamagedFiles}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
