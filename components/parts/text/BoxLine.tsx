import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '@/components/kit/CheckRow';
import { Passage } from '@/components/parts/text/Passage';
import type { Seek } from '@/components/parts/text/seeking';
import { notifyFailure } from '@/components/shell/notify';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { tickLine } from '@/lib/journal/writing';
import type { TextTarget } from '@/lib/rules/days/days';
import { spansOf } from '@/lib/rules/notes/spans';

type Props = TextTarget & { line: number; text: string; done: boolean; seek?: Seek };

/** A checkbox in a text. A tick shows at once, and goes again if it cannot be saved. */
export const BoxLine = memo(function BoxLine({ line, text, done, seek, ...target }: Props) {
  const [unsaved, setUnsaved] = useState<{ done: boolean }>();
  const checked = unsaved?.done ?? done;
  const toggle = (): void => {
    const tick = { done: !checked };
    setUnsaved(tick);
    tickLine(target, line)
      .catch(notifyFailure('The tick was not saved'))
      .finally(() => setUnsaved((latest) => (latest === tick ? undefined : latest)));
  };
  const spans = spansOf(text);
  const box = { label: spans.map((span) => span.text).join('') || 'Empty item', checked, onToggle: toggle };
  const words = <Passage text={text} seek={seek} style={[type.reading, checked && styles.done]} />;
  if (!spans.some((span) => span.href)) return <CheckRow {...box}>{words}</CheckRow>;
  // A link inside the checkbox would be out of a screen reader's reach.
  return (
    <View style={styles.row}>
      <CheckRow {...box} />
      <View style={styles.beside}>{words}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  beside: { flex: 1, marginLeft: -space.sm, paddingVertical: 9 },
  done: { color: color.muted, textDecorationLine: 'line-through' },
});
