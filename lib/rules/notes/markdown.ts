import createMarkdown from 'markdown-it';

const OPENED_SCHEMES = /^(https?:\/\/|mailto:|tel:)/i;
/** After the plus: 8 to 15 digits, with the spaces, dashes and brackets that people put between them. */
const PHONE = /^[1-9](?:[ .\u00a0-]?\(?\d\)?){6,13}[ .\u00a0-]?\d(?![\d:])/;
/** A letter or digit of a script that puts spaces between its words. */
const IN_WORD = /(?![\u0e00-\u0eff\u3040-\u9fff])[\p{L}\p{N}]/u;

/** Only the forms that the app shows are on, so that every other mark stays as it was typed. */
export const markdown = createMarkdown('zero', { linkify: true }).enable([
  'heading',
  'list',
  'blockquote',
  'table',
  'emphasis',
  'link',
  'image',
  'autolink',
  'linkify',
]);

/** An address as it was typed, without the escapes that make it safe to open. */
export const readableAddress = markdown.normalizeLinkText.bind(markdown);

markdown.validateLink = (url) => OPENED_SCHEMES.test(url);
markdown.normalizeLinkText = (text) => text;

markdown.linkify.set({ fuzzyLink: true }).add('+', {
  validate: (text, at) => PHONE.exec(text.slice(at, at + 60))?.[0].length ?? 0,
  normalize: (match) => {
    match.url = `tel:+${match.raw.replace(/\(0\)|\D/g, '')}`;
  },
});

// CommonMark lets a star open emphasis inside a word, which would turn 2*3*4 into 234.
markdown.inline.State = class extends markdown.inline.State {
  scanDelims(start: number, canSplitWord: boolean) {
    const run = super.scanDelims(start, canSplitWord);
    return IN_WORD.test(this.src[start - 1] ?? '') ? { ...run, can_open: false } : run;
  }
};
