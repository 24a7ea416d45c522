import names from '@/constants/currencies.json';

const NAMES: Record<string, string | undefined> = names;

/** Codes for the picker: the given ones first, which may include a retired code from an old trip, then all others. */
export function currencyChoices(first: (string | null)[]): { code: string; label: string }[] {
  const codes = new Set([...first.filter((code): code is string => Boolean(code)), ...Object.keys(NAMES)]);
  return [...codes].map((code) => ({ code, label: NAMES[code] ? `${code} · ${NAMES[code]}` : code }));
}
