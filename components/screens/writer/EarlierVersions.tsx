import { useQuery } from '@tanstack/react-query';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chip';
import { confirmDeletion } from '@/components/kit/dialogs';
import { HistoryIcon } from '@/components/kit/icons';
import { ruleAbove } from '@/components/kit/RuledRows';
import { Sheet, SheetFooter } from '@/components/kit/Sheet';
import { Tappable } from '@/components/kit/Tappable';
import { notifyFailure } from '@/components/shell/notify';
import { showOverlay } from '@/components/shell/overlays';
import { LIMITS } from '@/constants/limits';
import { size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import type { TextVersion } from '@/lib/db/versionRows';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import { discardDraft } from '@/lib/journal/draftChanges';
import { versionsQuery } from '@/lib/journal/queries';
import { eraseVersions } from '@/lib/journal/versions';
import { formatInstant } from '@/lib/rules/dates/format';
import type { TextTarget } from '@/lib/rules/days/days';
import { whereItDiffers } from '@/lib/rules/text/differences';

type Props = {
  target: TextTarget;
  saved: string;
  /** What the field holds. */
  typed: string;
  onChoose: (text: string) => void;
};

const ABOUT = `Tap one to put it in the field, then save. They are kept for ${LIMITS.versionDays} days, on this device only.`;

function VersionsSheet({
  target,
  saved,
  typed,
  versions,
  onChoose,
  onClose,
}: Props & { versions: TextVersion[]; onClose: () => void }) {
  const { zone } = useClock();
  const { locale } = useRegion();
  const choose = async (text: string): Promise<void> => {
    // Unsaved typing that gives way becomes a version too.
    if (versions.every((version) => version.text !== typed)) await discardDraft(target);
    onChoose(text);
    onClose();
  };
  const erase = async (): Promise<void> => {
    if (
      !(await confirmDeletion('Erase the earlier versions?', 'The saved text stays. This cannot be undone.', 'Erase'))
    )
      return;
    await eraseVersions(target);
    onClose();
  };
  return (
    <Sheet title="Earlier versions" onClose={onClose}>
      <ScrollView>
        <Text style={[type.caption, styles.about]}>{ABOUT}</Text>
        {versions.map(({ id, keptAt, text }) => (
          <Tappable
            key={id}
            testID="version-row"
            onPress={() => choose(text).catch(notifyFailure('That version could not be brought back'))}
            style={styles.row}
          >
            <Text style={type.label}>{formatInstant(keptAt, locale, zone)}</Text>
            <Text numberOfLines={4} style={type.body}>
              {whereItDiffers(text, saved)}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
      <SheetFooter>
        <Button kind="danger" label="Erase them" onPress={() => erase().catch(notifyFailure('Nothing was erased'))} />
      </SheetFooter>
    </Sheet>
  );
}

/** The way to a text's earlier versions, which is there only while it has some. */
export function EarlierVersions(props: Props) {
  const versions = useQuery(versionsQuery(props.target)).data?.filter(({ text }) => text !== props.saved) ?? [];
  if (versions.length === 0) return null;
  const open = (): unknown => showOverlay((close) => <VersionsSheet {...props} versions={versions} onClose={close} />);
  return <Chip icon={HistoryIcon} label="Earlier versions" onPress={open} />;
}

const styles = StyleSheet.create({
  about: { paddingHorizontal: space.lg, paddingBottom: space.md },
  row: { ...ruleAbove, minHeight: size.row, gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
});
