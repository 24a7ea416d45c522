import { Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { Button, type ButtonKind } from '@/components/Button';
import type { LucideIcon } from '@/components/icons';
import { IconWell } from '@/components/IconWell';
import { cardSurface, color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';

export type DialogContent<Label extends string = string> = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The last one is the safe way out, which the system's back action also takes. */
  choices: readonly { label: Label; kind?: ButtonKind }[];
  /** From 0 to 1, for work that the user has to wait for. */
  progress?: number;
};

type Props = DialogContent & { onChoose: (label: string) => void };

export function DialogCard({ icon, title, message, choices, progress, onChoose }: Props) {
  const { strong, tint } = usePalette();
  const percent = Math.round((progress ?? 0) * 100);
  const wayOut = choices.at(-1);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => wayOut && onChoose(wayOut.label)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.card}>
          <IconWell icon={icon} side={48} ink={strong} ground={tint} />
          <Text role="heading" style={[type.button, styles.words]}>
            {title}
          </Text>
          {message && (
            <Text role="alert" style={[type.caption, styles.words]}>
              {message}
            </Text>
          )}
          {progress !== undefined && (
            <View
              accessible
              role="progressbar"
              aria-label={title}
              aria-valuenow={percent}
              aria-valuemin={0}
              aria-valuemax={100}
              style={styles.track}
            >
              <View style={[styles.bar, { width: `${Math.max(4, percent)}%`, backgroundColor: strong }]} />
            </View>
          )}
          <View style={styles.choices}>
            {choices.map(({ label, kind }) => (
              <Button key={label} label={label} kind={kind} onPress={() => onChoose(label)} />
            ))}
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: color.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: {
    ...cardSurface,
    width: '100%',
    maxWidth: 340,
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    borderRadius: corner.dialog,
  },
  words: { textAlign: 'center', alignSelf: 'stretch' },
  choices: { alignSelf: 'stretch', gap: space.sm },
  track: { alignSelf: 'stretch', height: 8, borderRadius: corner.pill, backgroundColor: color.well },
  bar: { height: 8, borderRadius: corner.pill },
});
