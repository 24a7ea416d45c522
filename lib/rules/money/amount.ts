import { regionalLocale } from '@/lib/rules/locales';
import { remembered } from '@/lib/rules/remembered';
import { plainDigits } from '@/lib/rules/text/digits';
import type { Reading } from '@/types/reading';

const LONGEST = 40;
const PLAIN = /^(\d*)(?:[.,٫](\d{0,2}))?$/;
/** Groups of three, or the Indian twos and a three, with one separator throughout. */
const GROUPED = /^([1-9]\d{0,2}([.,' ٬])(?:\d{3}\2)*\d{3}|[1-9]\d?(,)(?:\d\d,)+\d{3})(?:([.,٫])(\d{0,2}))?$/;

export const TOO_MANY_DECIMALS = 'Use at most 2 decimal places';
export const NEGATIVE_BUDGET = 'A budget cannot be negative';
export const BUDGET_TOO_LARGE = 'That amount is too large';

/** Reads a typed amount; empty is null. The region only decides what "1,234" and "1.234" mean. */
export function parseAmount(typed: string, locale: string): Reading<number | null> {
  const text = plainDigits(typed).replace(/[’ʼ]/g, "'").replace(/．/g, '.').replace(/，/g, ',');
  if (text === '') return { value: null };
  if (/^[-−–]/.test(text)) return { error: NEGATIVE_BUDGET };
  if (/[^\d.,' ٫٬]/.test(text) || !/\d/.test(text)) return { error: 'Use only digits, like 1200 or 19.99' };
  if (text.length > LONGEST) return { error: BUDGET_TOO_LARGE };

  const plain = PLAIN.exec(text);
  if (plain) return { value: Number(`0${plain[1]}.${plain[2] ?? ''}0`) };

  const grouped = GROUPED.exec(text);
  const separator = grouped?.[2] ?? grouped?.[3];
  if (!grouped || separator === grouped[4]) {
    return { error: /^\d*[.,٫]\d{3,}$/.test(text) ? TOO_MANY_DECIMALS : 'Check the separators in this amount' };
  }
  const whole = grouped[1].replace(/\D/g, '');
  if (/^\d+[.,]\d{3}$/.test(text) && !formatAmount(1_000_000, locale).includes(separator ?? '')) {
    return { error: `${text} could be thousands or decimals. Type ${whole}, or use at most 2 decimal places` };
  }
  return { value: Number(`${whole}.${grouped[5] ?? ''}0`) };
}

const numberFormat = remembered((key) => new Intl.NumberFormat(...JSON.parse(key)));

/** An amount in the region's form, with cents only when it has some. For typing it has plain digits and no groups. */
export function formatAmount(amount: number, locale: string, forTyping = false): string {
  const regional = regionalLocale(locale);
  const digits = Number.isInteger(amount) ? 0 : 2;
  const tag = forTyping || regional !== locale ? `${regional}-u-nu-latn` : locale;
  const options = { minimumFractionDigits: digits, maximumFractionDigits: digits, useGrouping: !forTyping };
  return numberFormat(JSON.stringify([tag, options])).format(amount);
}
