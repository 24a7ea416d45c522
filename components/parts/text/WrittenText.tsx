import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BoxLine } from '@/components/parts/text/BoxLine';
import { StyledLines } from '@/components/parts/text/StyledLines';
import { TextTable } from '@/components/parts/text/TextTable';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import type { TextTarget } from '@/lib/rules/days/days';
import { textBlocks, type WrittenBlock } from '@/lib/rules/notes/blocks';

const INDENT = 20;
/** Deeper lists would leave a phone no room for their words. */
const DEEPEST = 4;

function Content({ block, target }: { block: WrittenBlock; target: TextTarget }) {
  if (block.kind === 'table') return <TextTable rows={block.rows} />;
  if (block.kind === 'box') {
    return <BoxLine {...target} line={block.line} text={`${block.marker} ${block.text}`.trim()} done={block.done} />;
  }
  const heading = block.kind === 'heading' && (block.level <= 2 ? type.section : type.button);
  const words = (
    <Text selectable role={heading ? 'heading' : undefined} style={[heading || type.reading, styles.words]}>
      <StyledLines text={block.text} />
    </Text>
  );
  if (block.kind !== 'item') return words;
  return (
    <View style={styles.item}>
      <Text style={[type.reading, styles.marker]}>{block.marker}</Text>
      {words}
    </View>
  );
}

/** Notes, a plan or a diary, for reading. Its checkboxes save when they are ticked. */
export const WrittenText = memo(function WrittenText({ text, ...target }: TextTarget & { text: string }) {
  return (
    <View testID={target.kind === 'note' ? 'notes' : target.kind}>
      {textBlocks(text).map((block, index) => (
        <View
          key={`${target.date} ${block.line}`}
          style={[
            { marginLeft: Math.min(block.indent, DEEPEST) * INDENT },
            index > 0 && block.kind !== 'box' && (block.kind === 'heading' ? styles.apart : styles.close),
            block.quoted && styles.quoted,
          ]}
        >
          <Content block={block} target={target} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  apart: { paddingTop: space.lg },
  close: { paddingTop: space.xs },
  quoted: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: color.outline },
  item: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: 14, maxWidth: '50%', flexShrink: 0, color: color.secondary },
  words: { flexShrink: 1, minWidth: 0 },
});
