import names from '@/constants/currencies.json';
import { regionOf } from '@/lib/rules/locales';

const NAMES: Record<string, string | undefined> = names;

/** Codes for the picker: the given ones first, which may include a retired code from an old trip, then all others. */
export function currencyChoices(first: (string | null)[]): { code: string; label: string }[] {
  const codes = new Set([...first.filter((code): code is string => Boolean(code)), ...Object.keys(NAMES)]);
  return [...codes].map((code) => ({ code, label: NAMES[code] ? `${code} · ${NAMES[code]}` : code }));
}

const EURO_AREA = 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA'.split(' ');

/** For browsers, which report no currency. Outside the euro, a national currency's code begins with its country's. */
export function regionCurrency(locale: string): string | null {
  const region = regionOf(locale);
  if (!region) return null;
  return EURO_AREA.includes(region) ? 'EUR' : (Object.keys(NAMES).find((code) => code.startsWith(region)) ?? null);
}
