import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Button, type ButtonKind } from '@/components/kit/Button';
import { IconDisc } from '@/components/kit/IconDisc';
import type { LucideIcon } from '@/components/kit/icons';
import { Overlay } from '@/components/kit/Overlay';
import { Card } from '@/components/kit/Section';
import { color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';

export type DialogContent<Label extends string = string> = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The last one is the safe way out, which the system's back action also takes. */
  choices: readonly { label: Label; kind?: ButtonKind }[];
  children?: ReactNode;
};

type Props<Label extends string> = DialogContent<Label> & { onChoose?: (label: Label) => void };

export function DialogCard<Label extends string>({ icon, title, message, choices, children, onChoose }: Props<Label>) {
  const { strong, tint } = usePalette();
  const grave = choices[0]?.kind === 'danger';
  const wayOut = choices.at(-1);
  return (
    <Overlay label={title} onClose={() => wayOut && onChoose?.(wayOut.label)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.card}>
          <IconDisc
            icon={icon}
            square
            side={48}
            ink={grave ? color.danger : strong}
            ground={grave ? color.dangerTint : tint}
          />
          <Text role="heading" maxFontSizeMultiplier={1.5} style={[type.section, styles.words]}>
            {title}
          </Text>
          {message && (
            <Text role="alert" style={[type.caption, styles.words]}>
              {message}
            </Text>
          )}
          {children}
          <View style={styles.choices}>
            {choices.map(({ label, kind }) => (
              <Button key={label} label={label} kind={kind} onPress={() => onChoose?.(label)} />
            ))}
          </View>
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: color.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: {
    width: '100%',
    maxWidth: 340,
    alignItems: 'center',
    padding: space.xl,
    borderRadius: corner.dialog,
  },
  words: { textAlign: 'center', alignSelf: 'stretch' },
  choices: { alignSelf: 'stretch', gap: space.sm, marginTop: space.xs },
});
