import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useReducer } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/kit/Button';
import { FolderIcon } from '@/components/kit/icons';
import { Notice } from '@/components/kit/Notice';
import { OptionRow } from '@/components/kit/OptionRow';
import { InnerPage, pageContent } from '@/components/kit/Page';
import { Card } from '@/components/kit/Section';
import { FromFileRow } from '@/components/parts/backup/FromFileRow';
import { DamageNotice, RecoveredNotice } from '@/components/parts/recovery/DamageNotice';
import { SourceList } from '@/components/screens/restore/SourceList';
import { notifyFailure } from '@/components/shell/notify';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { type Loaded, useLoaded } from '@/hooks/useLoaded';
import * as folders from '@/lib/backup/folders';
import { listSources, type RestoreSource } from '@/lib/backup/sources';
import { destination } from '@/lib/device/backupFolder/destination';
import type { BackupFolder } from '@/lib/device/backupFolder/types';

const LOOK_AGAIN_MS = 3000;

function useSources(folder: BackupFolder, looks: number): Loaded<RestoreSource[]> {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- each look lists the folder anew
  return useLoaded(useMemo(() => () => listSources(folder), [folder, looks]));
}

export function RestoreScreen() {
  const { bottom } = useSafeAreaInsets();
  const [looks, lookAgain] = useReducer((count: number) => count + 1, 0);
  const [backups, copies] = [useSources(folders.backups, looks), useSources(folders.copies, looks)];
  const none = backups.error ?? (backups.value?.length === 0 && destination.words.empty);
  const resting = useIsFocused() && backups.current;
  useEffect(() => {
    const timer = resting ? setTimeout(lookAgain, LOOK_AGAIN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [resting, looks]);

  return (
    <InnerPage title="Restore">
      <ScrollView contentContainerStyle={[pageContent, { paddingBottom: bottom + space.xl }]}>
        <DamageNotice />
        <RecoveredNotice />
        {!backups.value && !backups.error && <Text style={[type.caption, styles.centred]}>Looking for backups…</Text>}
        {none && (
          <Notice error={Boolean(backups.error)} message={none}>
            <Button label="Look again" onPress={lookAgain} />
          </Notice>
        )}
        <SourceList
          title="Backups"
          noun="backup"
          folder={folders.backups}
          sources={backups.value}
          onDeleted={lookAgain}
        />
        <SourceList
          title="Before restore"
          noun="copy"
          folder={folders.copies}
          sources={copies.value}
          onDeleted={lookAgain}
        />
        {copies.error && <Notice error message={`The "Before restore" copies could not be listed. ${copies.error}`} />}
        <Card flush ruled>
          {destination.choose && (
            <OptionRow
              icon={FolderIcon}
              label="Choose folder"
              hint="While backup is on, new backups go there too"
              onPress={() => destination.choose?.().then(lookAgain, notifyFailure('The folder could not be chosen'))}
            />
          )}
          <FromFileRow />
        </Card>
      </ScrollView>
    </InnerPage>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
