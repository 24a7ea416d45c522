import { markdown, readableAddress } from '@/lib/rules/notes/markdown';

/** A run of text in one style. The last run of a link with a label has the `address` that the label hides. */
export type TextSpan = { text: string; bold?: boolean; italic?: boolean; href?: string; address?: string };

const MAY_BE_MARKED = /[*_[<@+]|\S\.\S|:\/\//;

/** One line's styles and links. */
export function spansOf(line: string): TextSpan[] {
  if (!MAY_BE_MARKED.test(line)) return [{ text: line }];
  const spans: TextSpan[] = [];
  const open = { strong: 0, em: 0 };
  const add = (text: string, href?: string): void => {
    if (text) spans.push({ text, bold: open.strong > 0, italic: open.em > 0, href });
  };
  let link: { href: string; title: unknown; from: number; bare: boolean } | undefined;
  const endLink = ({ href, title, from, bare }: NonNullable<typeof link>): void => {
    if (spans.length === from) add(href, href);
    else if (!bare) spans[spans.length - 1].address = readableAddress(href);
    if (title) add(` "${title}"`);
  };

  for (const token of markdown.parseInline(line, {})[0].children ?? []) {
    const target = (name: string) => ({
      href: String(token.attrGet(name)),
      title: token.attrGet('title'),
      from: spans.length,
      bare: token.info === 'auto',
    });
    if (token.tag === 'strong' || token.tag === 'em') open[token.tag] += token.nesting;
    else if (token.type === 'link_open') link = target('href');
    else if (token.type === 'link_close' && link) link = void endLink(link);
    else if (token.type === 'image') {
      const image = target('src');
      add(token.content, image.href);
      endLink(image);
    } else add(token.content, link?.href);
  }
  return spans;
}

/** The spans of several lines. No style or link runs over a line break. */
export function spansOfLines(text: string): TextSpan[] {
  return MAY_BE_MARKED.test(text) ? text.split(/(\n)/).flatMap(spansOf) : [{ text }];
}
