/** Letters that Unicode does not split into a base and an accent, and punctuation that keyboards vary. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ı: 'i',
  ə: 'e',
  ǝ: 'e',
  ς: 'σ',
  ...Object.fromEntries([..."'‘’ʻʼʾʿ`"].map((mark) => [mark, ''])),
  ...Object.fromEntries([...'“”„'].map((mark) => [mark, '"'])),
  ...Object.fromEntries([...'‐‒–—−'].map((mark) => [mark, '-'])),
};

/** Accents, Hebrew and Arabic vowel points, and invisible marks. Kana and Indic marks change the word, so they stay. */
const OPTIONAL_MARKS =
  '\\u0300-\\u036f\\u0591-\\u05bd\\u05c1\\u05c2\\u0640\\u064b-\\u065f\\u0670\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\ufe0e\\ufe0f';
const FOLDED = new RegExp(`[${OPTIONAL_MARKS}${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const NEEDS_FOLDING = /[^\t-&(-_a-~]/;

/** Text as search compares it. The database caches folded text, so a change here needs a new CACHE_VERSION. */
export function fold(text: string): string {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED, (letter) => PLAIN_FORMS[letter] ?? '')
    .normalize('NFC');
}

const AROUND_WORD = /^["«»(¿¡]*([^"«»().:;!?].*?)["«»).:;!?]*$/;

/** The words of a query. Commas only separate them, as in "Porto, Portugal", and quotes and stops around one are no part of it. */
export function queryWords(query: string): string[] {
  return [
    ...new Set(
      fold(query)
        .split(/[\s,\0]+/)
        .map((word) => word.replace(AROUND_WORD, '$1')),
    ),
  ].filter(Boolean);
}

/** Whether folded text holds every word, in any order. */
export function hasAllWords(folded: string, words: string[]): boolean {
  for (const word of words) if (!folded.includes(word)) return false;
  return true;
}
