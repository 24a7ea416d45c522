import { color } from '@/constants/theme';
import { factsOf } from '@/lib/formats/readable/facts';
import { stopInWords } from '@/lib/formats/readable/route';
import { formatSpan } from '@/lib/rules/dates/format';
import { dayTitle } from '@/lib/rules/days/days';
import { textBlocks, type WrittenBlock } from '@/lib/rules/notes/blocks';
import { markdown } from '@/lib/rules/notes/markdown';
import { spansOfLines, type TextSpan } from '@/lib/rules/notes/spans';
import type { Steps } from '@/lib/rules/queue';
import type { Stop, WholeTrip } from '@/lib/rules/trips/schema';

const { escapeHtml } = markdown.utils;

const STYLE = `
  body { max-width: 42em; margin: 2em auto; padding: 0 1em; font: 12pt/1.5 system-ui, sans-serif; color: ${color.text}; overflow-wrap: anywhere }
  h1, h2, h3, h4, h5 { margin: 1.2em 0 .3em; line-height: 1.25; break-after: avoid }
  h4, dt { font-size: .8em; font-weight: 600; letter-spacing: .05em; text-transform: uppercase; color: ${color.secondary} }
  h5 { font-size: 1em }
  dl { display: grid; grid-template-columns: max-content 1fr; gap: .2em 1em; align-items: baseline }
  dd { margin: 0 }
  article ol { margin: .3em 0 }
  p { margin: .3em 0; white-space: pre-wrap }
  a { color: inherit }
  blockquote { margin: 0; padding-left: .8em; border-left: 3px solid ${color.outline} }
  table { border-collapse: collapse; margin: .5em 0; overflow-wrap: break-word }
  td, th { padding: .2em .8em .2em 0; border-bottom: 1px solid ${color.outline}; text-align: left; vertical-align: top }
  tr { break-inside: avoid }
  nav ~ article { margin-top: 2em; border-top: 1px solid ${color.outline} }
  @media print { body { margin: 0; max-width: none } nav { break-after: page } }`;

const tag = (name: string, inner: string): string => `<${name}>${inner}</${name.split(' ')[0]}>`;

function spanHtml({ text, bold, italic, href }: TextSpan): string {
  const tags = [bold && 'b', italic && 'i', href && `a rel="noreferrer" href="${escapeHtml(href)}"`];
  return tags.reduce<string>((inner, name) => (name ? tag(name, inner) : inner), escapeHtml(text));
}

const linesHtml = (text: string): string => spansOfLines(text).map(spanHtml).join('');

function blockHtml(block: WrittenBlock): string {
  if (block.kind === 'heading') return tag('h5', linesHtml(block.text));
  if (block.kind === 'table') {
    return tag(
      'table',
      block.rows
        .map((row, index) => tag('tr', row.map((cell) => tag(index ? 'td' : 'th', linesHtml(cell))).join('')))
        .join(''),
    );
  }
  const lead = [block.kind !== 'text' && block.marker, block.kind === 'box' && (block.done ? '☑' : '☐')].filter(
    Boolean,
  );
  return tag(
    block.indent ? `p style="margin-left: ${block.indent * 1.5}em"` : 'p',
    [...lead, linesHtml(block.text)].join(' '),
  );
}

function textHtml(heading: string, text: string): string {
  const blocks = textBlocks(text).map((block) =>
    block.quoted ? tag('blockquote', blockHtml(block)) : blockHtml(block),
  );
  return text && tag('h4', heading) + blocks.join('\n');
}

function stopsHtml(stops: Stop[]): string {
  const items = stops.map((stop) => tag('li', escapeHtml(stopInWords(stop))));
  return stops.length > 0 ? tag('h4', 'Stops') + tag('ol', items.join('')) : '';
}

function tripHtml(trip: WholeTrip, locale: string, heading: string): string {
  const facts = factsOf(trip, locale).map(([name, value]) => tag('dt', name) + tag('dd', escapeHtml(value)));
  const days = trip.days.map(
    ({ date, plan, diary, stops }) =>
      tag('h3', dayTitle(trip, date, locale)) + stopsHtml(stops) + textHtml('Plan', plan) + textHtml('Diary', diary),
  );
  const parts = [
    tag(heading, escapeHtml(trip.title)),
    tag('dl', facts.join('')),
    tag('p', escapeHtml(trip.description)),
    textHtml('Notes', trip.notes),
    ...days,
  ];
  return tag(`article id="trip-${trip.id}"`, parts.join('\n'));
}

/** One HTML file to read or print. Its own policy forbids every script and request. */
export function* writePage(trips: WholeTrip[], locale: string): Steps<string[]> {
  const alone = trips.length === 1;
  const title = alone ? escapeHtml(trips[0].title) : 'Trip journal';
  const [contents, articles]: string[][] = [[], []];
  for (const [index, trip] of trips.entries()) {
    yield index / trips.length;
    contents.push(
      tag(
        'li',
        `${tag(`a href="#trip-${trip.id}"`, escapeHtml(trip.title))} · ${formatSpan(trip.startDate, trip.endDate, locale)}`,
      ),
    );
    articles.push(tripHtml(trip, locale, alone ? 'h1' : 'h2'));
  }
  const head = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta http-equiv="x-dns-prefetch-control" content="off">
${tag('title', title)}
${tag('style', STYLE)}
`;
  return [
    head,
    alone ? '' : tag('h1', title) + tag('nav aria-label="Contents"', tag('ol', contents.join('\n'))),
    ...articles,
    '\n</html>\n',
  ];
}
