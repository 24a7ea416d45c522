import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { FolderIcon, HistoryIcon } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { InnerPage, pageContent } from '@/components/Page';
import { FromFileRow } from '@/components/restore/FromFileRow';
import { runRestore } from '@/components/restore/runRestore';
import { Card, Section } from '@/components/Section';
import { notifyFailure } from '@/components/shell/notify';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useLoaded } from '@/hooks/useLoaded';
import { listBackups, listCopies, type RestoreSource } from '@/lib/backup/restore';
import { destination } from '@/lib/device/backupFolder/destination';
import { useClock } from '@/lib/device/clock';
import { formatInstant } from '@/lib/rules/dates/format';
import { counted } from '@/lib/rules/text/plain';

type ListProps = { title: string; sources: RestoreSource[]; testID: string };

function SourceList({ title, sources, testID }: ListProps) {
  const { locale, zone } = useClock();
  if (sources.length === 0) return null;
  return (
    <Section flush title={title}>
      {sources.map(({ name, facts, read }) => (
        <OptionRow
          key={name}
          testID={testID}
          icon={HistoryIcon}
          label={facts ? formatInstant(facts.exportedAt, locale, zone) : name}
          hint={facts ? counted(facts.trips, 'trip') : 'Not named by this app'}
          onPress={() => runRestore(read)}
        />
      ))}
    </Section>
  );
}

export function RestoreScreen() {
  const { bottom } = useSafeAreaInsets();
  const [looks, setLooks] = useState(0);
  const lookAgain = (): void => setLooks(looks + 1);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- each look lists the folder anew
  const backups = useLoaded(useMemo(() => () => listBackups(), [looks]));
  const copies = useLoaded(listCopies);
  const none = backups.error ?? (backups.value?.length === 0 && destination.words.empty);

  return (
    <InnerPage title="Restore">
      <ScrollView contentContainerStyle={[pageContent, { paddingBottom: bottom + space.xl }]}>
        {!backups.current && <Text style={[type.caption, styles.centred]}>Looking for backups…</Text>}
        {backups.current && none && (
          <Notice error={Boolean(backups.error)} message={none}>
            <Button label="Look again" onPress={lookAgain} />
          </Notice>
        )}
        <SourceList title="Backups" sources={backups.value ?? []} testID="backup-row" />
        <SourceList title="Before restore" sources={copies.value ?? []} testID="copy-row" />
        {copies.error && <Notice error message={`The "Before restore" copies could not be listed. ${copies.error}`} />}
        <Card flush>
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
