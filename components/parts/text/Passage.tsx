import { type ReactNode, useRef } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle, View } from 'react-native';
import type { Seek } from '@/components/parts/text/seeking';
import { StyledLines } from '@/components/parts/text/StyledLines';

type Props = {
  text: string;
  style: StyleProp<TextStyle>;
  asTyped?: boolean;
  role?: 'heading';
  /** Its share of a row's width. */
  flex?: number;
  /** What stands before the text, on its first line. */
  lead?: ReactNode;
  seek?: Seek;
};

/**
 * Selectable words. Phones cannot measure a word inside a Text, so to find one, an unseen copy that ends at the word
 * is laid over the passage as a ruler.
 */
export function Passage({ text, style, asTyped, role, flex, lead, seek }: Props) {
  const ruler = useRef<View>(null);
  const place = flex ? { flex } : styles.shrinks;
  const words = (
    <Text selectable role={role} style={[style, !seek && place]}>
      {lead}
      <StyledLines text={text} asTyped={asTyped} />
    </Text>
  );
  if (!seek) return words;
  return (
    <View style={place}>
      {words}
      <View
        ref={ruler}
        aria-hidden
        testID="ruler"
        style={styles.ruler}
        onLayout={() => ruler.current && seek.onFound(ruler.current)}
      >
        <Text style={style}>
          {lead}
          <StyledLines text={text} asTyped={asTyped} upTo={seek.word} />
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1, minWidth: 0 },
  ruler: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
