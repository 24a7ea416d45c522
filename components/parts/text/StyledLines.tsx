import { useFonts } from 'expo-font';
import { openURL } from 'expo-linking';
import { Fragment, memo, type ReactNode, use } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, Text } from 'react-native';
import { MarkedWords } from '@/components/parts/text/seeking';
import { notifyFailure } from '@/components/shell/notify';
import { isShielded, shieldSpot } from '@/components/shell/TapShield';
import { family, ITALIC_FILES } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { spansOfLines, type TextSpan } from '@/lib/rules/notes/spans';
import { type MarkedSpan, markSpans, spansUpTo } from '@/lib/rules/search/marks';

function Italic({ bold, children }: { bold?: boolean; children: ReactNode }) {
  const [loaded] = useFonts(ITALIC_FILES);
  return <Text style={loaded && (bold ? styles.boldItalic : styles.italic)}>{children}</Text>;
}

function Link({ href, children }: { href: string; children: ReactNode }) {
  const { strong } = usePalette();
  const open = (event: GestureResponderEvent): void => {
    if (isShielded(event)) return;
    shieldSpot(event);
    if (Platform.OS !== 'web') openURL(href).catch(notifyFailure('No app could open this link'));
  };
  // In a browser it is a real anchor, which opens beside the app and tells the other site nothing.
  const anchor = Platform.OS === 'web' && { href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } };
  return (
    <Text role="link" {...anchor} onPress={open} style={[styles.link, { color: strong }]}>
      {children}
    </Text>
  );
}

function Mark({ children }: { children: string }) {
  const { accent, onAccent } = usePalette();
  return (
    <Text testID="marked" style={{ color: onAccent, backgroundColor: accent }}>
      {children}
    </Text>
  );
}

function styled({ text, bold, italic, href, parts }: TextSpan & Partial<MarkedSpan>): ReactNode {
  const words = parts?.map((part, index) => (part.marked ? <Mark key={index}>{part.text}</Mark> : part.text)) ?? text;
  const face = italic ? <Italic bold={bold}>{words}</Italic> : bold ? <Text style={styles.bold}>{words}</Text> : words;
  return href ? <Link href={href}>{face}</Link> : face;
}

type Props = {
  text: string;
  /** The text is no Markdown, and shows as it was typed. */
  asTyped?: boolean;
  /** Ends the lines at this folded word. */
  upTo?: string;
};

/** Lines with their bold, italics, links and marked words, to put inside a Text. */
export const StyledLines = memo(function StyledLines({ text, asTyped, upTo }: Props) {
  const marked = use(MarkedWords);
  const spans = asTyped ? [{ text }] : spansOfLines(text);
  const shown = upTo ? spansUpTo(spans, upTo) : marked.length > 0 ? markSpans(spans, marked) : spans;
  return shown.map((span, index) => <Fragment key={index}>{styled(span)}</Fragment>);
});

const styles = StyleSheet.create({
  bold: { fontFamily: family('JakartaExtraBold') },
  italic: { fontFamily: family('JakartaMediumItalic') },
  boldItalic: { fontFamily: family('JakartaBoldItalic') },
  link: { textDecorationLine: 'underline' },
});
