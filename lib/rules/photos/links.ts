import { z } from 'zod/v3';
import { LIMITS, TOO_MANY_PHOTOS } from '@/constants/limits';
import { type Day, isDay } from '@/lib/rules/dates/day';
import { overLimit, storableText } from '@/lib/rules/text/plain';

export type PhotoLink = {
  assetId: string;
  sortIndex: number;
  /** In milliseconds since 1970. With the size in pixels, it lets another phone find the photo again. */
  takenAt?: number;
  width?: number;
  height?: number;
  /** The day on which it was taken, where it was taken, or the day that the user gave it. */
  date?: Day;
  /** The name of its file. */
  name?: string;
};

const NUMBERS = ['sortIndex', 'takenAt', 'width', 'height'] as const;

/** Links in order, each photo once. They outnumber all else in a journal, and a schema for each is slow. */
export const photoLinkRules = z.unknown().transform((given, context): PhotoLink[] => {
  const refuse = (message: string, ...path: (string | number)[]): never => {
    context.addIssue({ code: 'custom', message, path });
    return z.NEVER;
  };
  if (!Array.isArray(given)) return refuse('Expected array');
  if (given.length > LIMITS.photos) return refuse(TOO_MANY_PHOTOS);

  const links: PhotoLink[] = [];
  for (const raw of given) {
    const at = links.length;
    const assetId = typeof raw?.assetId === 'string' ? storableText(raw.assetId).trim() : '';
    const fault = assetId ? overLimit(assetId, LIMITS.assetId) : "Give the photo's identifier";
    if (fault) return refuse(fault, at, 'assetId');
    const link: PhotoLink = { assetId, sortIndex: at };
    for (const key of NUMBERS) {
      if (raw[key] === undefined) continue;
      if (!Number.isSafeInteger(raw[key])) return refuse('Use a whole number', at, key);
      link[key] = raw[key];
    }
    const { date = null, name = null } = raw;
    if (date !== null) {
      if (typeof date !== 'string' || !isDay(date)) return refuse('Use a real YYYY-MM-DD date', at, 'date');
      link.date = date;
    }
    if (name !== null) {
      const nameFault = typeof name === 'string' ? overLimit(name, LIMITS.photoName) : "Give the file's name as text";
      if (nameFault) return refuse(nameFault, at, 'name');
      if (storableText(name)) link.name = storableText(name);
    }
    links.push(link);
  }
  const seen = new Set<string>();
  return links
    .sort((a, b) => a.sortIndex - b.sortIndex || (a.assetId < b.assetId ? -1 : 1))
    .filter(({ assetId }) => !seen.has(assetId) && seen.add(assetId));
});
