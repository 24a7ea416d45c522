import { z } from 'zod/v3';
import { LIMITS, TOO_MANY_PHOTOS } from '@/constants/limits';
import { overLimit, storableText } from '@/lib/rules/text/plain';

/** `takenAt`, in milliseconds since 1970, and the size in pixels let another phone find the photo again. */
export type PhotoLink = { assetId: string; sortIndex: number; takenAt?: number; width?: number; height?: number };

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
    for (const name of NUMBERS) {
      if (raw[name] === undefined) continue;
      if (!Number.isSafeInteger(raw[name])) return refuse('Use a whole number', at, name);
      link[name] = raw[name];
    }
    links.push(link);
  }
  const seen = new Set<string>();
  return links
    .sort((a, b) => a.sortIndex - b.sortIndex || (a.assetId < b.assetId ? -1 : 1))
    .filter(({ assetId }) => !seen.has(assetId) && seen.add(assetId));
});
