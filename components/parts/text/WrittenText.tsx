import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BoxLine } from '@/components/parts/text/BoxLine';
import { Passage } from '@/components/parts/text/Passage';
import type { Seek } from '@/components/parts/text/seeking';
import { StyledLines } from '@/components/parts/text/StyledLines';
import { TextTable } from '@/components/parts/text/TextTable';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import type { TextTarget } from '@/lib/rules/days/days';
import { textBlocks, type WrittenBlock } from '@/lib/rules/notes/blocks';
import { blockWords } from '@/lib/rules/notes/plainWords';
import { holdsWord } from '@/lib/rules/search/marks';

const INDENT = 20;
/** Deeper lists would leave a phone no room for their words. */
const DEEPEST = 4;

function Content({ block, target, seek }: { block: WrittenBlock; target: TextTarget; seek?: Seek }) {
  if (block.kind === 'table') return <TextTable rows={block.rows} seek={seek} />;
  if (block.kind === 'box') {
    return (
      <BoxLine
        {...target}
        line={block.line}
        text={`${block.marker} ${block.text}`.trim()}
        done={block.done}
        seek={seek}
      />
    );
  }
  const heading = block.kind === 'heading' && (block.level <= 2 ? type.section : type.button);
  const words = (
    <Passage text={block.text} role={heading ? 'heading' : undefined} seek={seek} style={heading || type.reading} />
  );
  if (block.kind !== 'item') return words;
  return (
    <View style={styles.item}>
      <Text style={[type.reading, styles.marker]}>
        <StyledLines asTyped text={block.marker} />
      </Text>
      {words}
    </View>
  );
}

type Props = TextTarget & { text: string; seek?: Seek };

/** Notes, a plan or a diary, for reading. Its checkboxes save when they are ticked. */
export const WrittenText = memo(function WrittenText({ text, seek, ...target }: Props) {
  const blocks = textBlocks(text);
  const sought = seek && blocks.find((block) => holdsWord(blockWords(block), seek.word));
  return (
    <View testID={target.kind === 'note' ? 'notes' : target.kind}>
      {blocks.map((block, index) => (
        <View
          key={`${target.date} ${block.line}`}
          style={[
            { marginLeft: Math.min(block.indent, DEEPEST) * INDENT },
            index > 0 && block.kind !== 'box' && (block.kind === 'heading' ? styles.apart : styles.close),
            block.quoted && styles.quoted,
          ]}
        >
          <Content block={block} target={target} seek={block === sought ? seek : undefined} />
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
});
