import currencies from '@/constants/currencies.json';
import { plainDigits } from '@/lib/rules/text/digits';

/** A spreadsheet runs a cell that begins like this. An apostrophe before it keeps it text. */
const FORMULA = /^['\s]*[-=+@＝＋－＠]/;

export const asText = (cell: string): string => (FORMULA.test(cell) ? `'${cell}` : cell);
export const asTyped = (cell: string): string => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);

/** What people and programs put in a cell that has no date or number. */
export const orBlank = (cell: string): string => (/^(?:[-–—?]+|#?n\/?a|null|none|nan|tbd)$/i.test(cell) ? '' : cell);

/** A date without the time of day that a spreadsheet adds. */
export function withoutTime(cell: string): string {
  return orBlank(cell.slice(0, 100))
    .replace(/^'/, '')
    .replace(/(?:T|,? )\d\d?:\d\d[\d:.]* ?(?:[AP]M)? ?(?:Z|UTC|[-+][\d:]+)?$/i, '');
}

const SIGNS = new Map(
  Object.entries({
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₩': 'KRW',
    '₺': 'TRY',
    '₪': 'ILS',
    '฿': 'THB',
    '₫': 'VND',
    '₴': 'UAH',
    '₽': 'RUB',
    '₱': 'PHP',
    ZŁ: 'PLN',
    KČ: 'CZK',
    US$: 'USD',
    A$: 'AUD',
    AU$: 'AUD',
    CA$: 'CAD',
    NZ$: 'NZD',
    HK$: 'HKD',
    R$: 'BRL',
    円: 'JPY',
  }),
);

/** The currency that a sign or a code surely stands for. "$", "¥" and "kr" stand for several. */
export function currencyOf(sign: string): string | undefined {
  const upper = sign.toUpperCase();
  return Object.hasOwn(currencies, upper) ? upper : SIGNS.get(upper);
}

export const isUnsureSign = (sign: string): boolean => /^(?:C?\$|[¥￥]|kr\.?|Rs\.?|Fr\.?)$/i.test(sign);

/** An amount's digits, and the signs or codes on either side of them. */
export function splitAmount(cell: string): { digits: string; signs: string[] } {
  const text = plainDigits(orBlank(cell.slice(0, 100))).replace(/^'/, '');
  const [, before, digits, after] = /^([^\d-]*?) ?([-\d](?:.*\d)?|[.,]\d+) ?(\D*)$/.exec(text) ?? [];
  const signs = `${before ?? ''} ${after ?? ''}`.split(' ').filter(Boolean);
  return digits && signs.every((sign) => currencyOf(sign) || isUnsureSign(sign))
    ? { digits, signs }
    : { digits: text, signs: [] };
}

/** Reads "4", "4.0", "4/5", "4 stars" and "★★★★". Anything else is NaN. */
export function ratingIn(cell: string): number {
  const text = plainDigits(orBlank(cell));
  if (/^[★⭐*☆\ufe0f]*$/.test(text)) return text.match(/[★⭐*]/g)?.length ?? 0;
  return Number(/^(\d)(?:[.,]0+)?(?: ?(?:\/ ?5|of 5|stars?|[★⭐]))?$/i.exec(text)?.[1]);
}
