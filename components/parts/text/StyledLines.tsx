import { useFonts } from 'expo-font';
import { openURL } from 'expo-linking';
import { Fragment, memo, type ReactNode } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, Text } from 'react-native';
import { notifyFailure } from '@/components/shell/notify';
import { isShielded, shieldSpot } from '@/components/shell/TapShield';
import { family, ITALIC_FILES } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { spansOfLines, type TextSpan } from '@/lib/rules/notes/spans';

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

function styled({ text, bold, italic, href }: TextSpan): ReactNode {
  const face = italic ? <Italic bold={bold}>{text}</Italic> : bold ? <Text style={styles.bold}>{text}</Text> : text;
  return href ? <Link href={href}>{face}</Link> : face;
}

/** Lines with their bold, italics and links, to put inside a Text. */
export const StyledLines = memo(function StyledLines({ text }: { text: string }) {
  const spans = spansOfLines(text);
  return spans.map((span, index) => <Fragment key={index}>{styled(span)}</Fragment>);
});

const styles = StyleSheet.create({
  bold: { fontFamily: family('JakartaExtraBold') },
  italic: { fontFamily: family('JakartaMediumItalic') },
  boldItalic: { fontFamily: family('JakartaBoldItalic') },
  link: { textDecorationLine: 'underline' },
});
