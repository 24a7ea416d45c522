import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Check } from '@/components/icons';
import { notifyFailure } from '@/components/shell/notify';
import { Tappable } from '@/components/Tappable';
import { color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { tickLine } from '@/lib/journal/actions';
import { noteBlocks } from '@/lib/rules/notes/notes';

type CheckProps = { tripId: string; line: number; text: string; done: boolean };

const CheckLine = memo(function CheckLine({ tripId, line, text, done }: CheckProps) {
  const { accent, onAccent } = usePalette();
  return (
    <Tappable
      role="checkbox"
      aria-checked={done}
      aria-label={text || 'Empty item'}
      onPress={() => tickLine(tripId, line).catch(notifyFailure('The tick was not saved'))}
      style={styles.check}
    >
      <View style={[styles.box, done && { backgroundColor: accent, borderColor: accent }]}>
        {done && <Check size={16} strokeWidth={3} color={onAccent} />}
      </View>
      <Text selectable style={[type.reading, styles.item, done && styles.done]}>
        {text}
      </Text>
    </Tappable>
  );
});

/** Notes for reading: plain text, with headings and with checkboxes that save when ticked. */
export function NotesView({ tripId, notes }: { tripId: string; notes: string }) {
  return (
    <View testID="notes">
      {noteBlocks(notes).map((block, index) => {
        if (block.kind === 'check')
          return <CheckLine key={block.line} tripId={tripId} line={block.line} text={block.text} done={block.done} />;
        const heading = block.kind === 'heading';
        return (
          <Text
            key={block.line}
            selectable
            role={heading ? 'heading' : undefined}
            style={[heading ? type.section : type.reading, index > 0 && (heading ? styles.heading : styles.text)]}
          >
            {block.text}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.lg },
  text: { marginTop: space.xs },
  check: { minHeight: size.touch, flexDirection: 'row', gap: space.md, paddingVertical: 9 },
  box: {
    width: 24,
    height: 24,
    marginTop: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: color.muted,
  },
  item: { flex: 1 },
  done: { color: color.muted, textDecorationLine: 'line-through' },
});
