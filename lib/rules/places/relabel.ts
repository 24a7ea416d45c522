import type { AddressWords } from '@/lib/rules/places/address';
import { codeOfCountry } from '@/lib/rules/places/countryCodes';
import { spelling } from '@/lib/rules/places/spelling';

type Area = Pick<AddressWords, 'city' | 'region' | 'country'>;

/** "Hotel Bleu Paris" without "Paris". Null if the text does not end in that name. */
function before(text: string, name: string): string | null {
  const words = text.split(/\s+/);
  const start = words.findLastIndex((_, index) => spelling(words.slice(index).join(' ')) === spelling(name));
  return start < 0 ? null : words.slice(0, start).join(' ');
}

/** A label that names the new city, region and country where it named the old ones. Its street stays as it is. */
export function relabel(label: string, street: string | null, was: Area, now: Area): string {
  const oldCode = codeOfCountry(was.country ?? '');
  const parts = label.split(',').map((part) => part.trim());
  // From the end, and each name once, since a city and its region can be called the same.
  let last = parts.length - 1;
  for (const name of ['country', 'region', 'city'] as const) {
    const old = was[name];
    if (!old) continue;
    const headOf = (part: string): string | null =>
      part === street
        ? null
        : name === 'country' && oldCode && codeOfCountry(part) === oldCode
          ? ''
          : before(part, old);
    const at = parts.findLastIndex((part, index) => index <= last && headOf(part) !== null);
    if (at < 0) continue;
    const head = headOf(parts[at]) as string;
    const isOnlyMention = name !== 'city' && old === was.city && !parts.some((part, i) => i < at && part === old);
    if (isOnlyMention) continue;
    const text = spelling(old) === spelling(now[name] ?? '') ? parts[at].slice(head.length).trim() : (now[name] ?? '');
    parts.splice(at, 1, head, text);
    last = at;
  }
  return parts.filter(Boolean).join(', ');
}
