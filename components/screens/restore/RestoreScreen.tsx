import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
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
import * as folders from '@/lib/backup/folders';
import { listSources, type RestoreSource } from '@/lib/backup/sources';
import { destination } from '@/lib/device/backupFolder/destination';
import { reasonOf } from '@/lib/rules/text/reason';

const LOOK_AGAIN_MS = 3000;

type Listing = { sources: RestoreSource[]; failure?: string };

/** Files arrive from other devices at any time, so a folder is listed again and again while the screen is in front. */
function useListing(name: 'backups' | 'copies'): UseQueryResult<Listing> {
  return useQuery({
    queryKey: ['folder', name],
    // A failure is an answer too, so that it stays on screen during the next look.
    queryFn: () =>
      listSources(folders[name]).then(
        (sources): Listing => ({ sources }),
        (error): Listing => ({ sources: [], failure: reasonOf(error) }),
      ),
    refetchInterval: useIsFocused() && LOOK_AGAIN_MS,
  });
}

export function RestoreScreen() {
  const { bottom } = useSafeAreaInsets();
  const listings = [useListing('backups'), useListing('copies')];
  const [backups, copies] = listings.map((listing) => listing.data);
  const lookAgain = (): void => listings.forEach((listing) => void listing.refetch());
  const none = backups?.failure ?? (backups?.sources.length === 0 && destination.words.empty);

  return (
    <InnerPage title="Restore">
      <ScrollView contentContainerStyle={[pageContent, { paddingBottom: bottom + space.xl }]}>
        <DamageNotice />
        <RecoveredNotice />
        {!backups && <Text style={[type.caption, styles.centred]}>Looking for backups…</Text>}
        {none && (
          <Notice error={Boolean(backups?.failure)} message={none}>
            <Button label="Look again" onPress={lookAgain} />
          </Notice>
        )}
        <SourceList
          title="Backups"
          noun="backup"
          folder={folders.backups}
          sources={backups?.sources}
          onDeleted={lookAgain}
        />
        <SourceList
          title="Before restore"
          noun="copy"
          folder={folders.copies}
          sources={copies?.sources}
          onDeleted={lookAgain}
        />
        {copies?.failure && (
          <Notice error message={`The "Before restore" copies could not be listed. ${copies.failure}`} />
        )}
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
