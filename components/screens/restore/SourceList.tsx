import { StyleSheet, View } from 'react-native';
import { confirmDeletion } from '@/components/kit/dialogs';
import { HistoryIcon, Trash } from '@/components/kit/icons';
import { OptionRow } from '@/components/kit/OptionRow';
import { RoundButton } from '@/components/kit/RoundButton';
import { Section } from '@/components/kit/Section';
import { runRestore } from '@/components/parts/backup/runRestore';
import { notifyFailure } from '@/components/shell/notify';
import { space } from '@/constants/theme';
import type { RestoreSource } from '@/lib/backup/sources';
import type { BackupFolder } from '@/lib/device/backupFolder/types';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import { formatInstant } from '@/lib/rules/dates/format';
import { counted } from '@/lib/rules/text/plain';

type Props = {
  title: string;
  noun: 'backup' | 'copy';
  folder: BackupFolder;
  sources?: RestoreSource[];
  onDeleted: () => void;
};

function hintFor({ facts, own }: RestoreSource, newest: boolean): string {
  if (!facts) return 'Not named by this app';
  const maker = own
    ? `No. ${facts.sequence}`
    : facts.installId
      ? `No. ${facts.sequence} of another device or install`
      : 'An export';
  return [counted(facts.trips, 'trip'), newest && 'Newest', maker].filter(Boolean).join(' · ');
}

/** One folder's files, each of which can be restored or deleted. */
export function SourceList({ title, noun, folder, sources, onDeleted }: Props) {
  const { zone } = useClock();
  const { locale } = useRegion();
  if (!sources?.length) return null;
  const labelOf = ({ name, facts }: RestoreSource): string =>
    facts ? formatInstant(facts.exportedAt, locale, zone) : name;
  const remove = async (source: RestoreSource): Promise<void> => {
    if (
      !(await confirmDeletion(
        `Delete this ${noun}?`,
        `${labelOf(source)}\n${hintFor(source, source === sources[0])}\n\nThis cannot be undone.`,
      ))
    )
      return;
    await folder.prune([source.name]);
    onDeleted();
  };
  return (
    <Section flush ruled title={title}>
      {sources.map((source, index) => (
        <View key={source.name} style={styles.line}>
          <View style={styles.row}>
            <OptionRow
              testID={`${noun}-row`}
              icon={HistoryIcon}
              label={labelOf(source)}
              hint={hintFor(source, index === 0)}
              onPress={() => runRestore(() => folder.read(source.name))}
            >
              {false}
            </OptionRow>
          </View>
          <RoundButton
            bare
            label={`Delete ${noun} of ${labelOf(source)}`}
            icon={Trash}
            onPress={() => remove(source).catch(notifyFailure(`The ${noun} was not deleted`))}
          />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  row: { flex: 1, marginRight: -space.md },
});
