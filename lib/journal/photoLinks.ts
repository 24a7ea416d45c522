// What is learned of photos by looking. It is no change of the user's, so it has no Undo and starts no backup.
import { markLink, markSeen, readSeen, updateLink } from '@/lib/db/photoRows';
import { readTrip, writeTrip } from '@/lib/db/tripRows';
import { recordFailure } from '@/lib/device/failures';
import { photoLibrary } from '@/lib/device/photos/library';
import { canReadPhotos } from '@/lib/device/photos/types';
import { commit } from '@/lib/journal/commit';
import { journalDatabase } from '@/lib/journal/store';
import { type DescribedPhoto, onlyFit, secondOf } from '@/lib/rules/trips/relink';

/** A scanner can give hundreds of pictures one time. Past this many, no fit is sure. */
const MOST_IN_A_SECOND = 1000;

const underWay = new Set<string>();

export async function recordPhotoCheck(tripId: string, assetId: string, missing: boolean): Promise<void> {
  await commit(({ sql }) => markLink(sql, tripId, assetId, missing));
}

/** In a list that is being scrolled or searched, a row is gone again sooner than this, in milliseconds. */
const PASSING = 150;

/** The URI of the first of a trip's photos that resolves, unless the `signal` says that it is no longer wanted. */
export async function firstShownPhoto(tripId: string, signal: AbortSignal): Promise<string | null> {
  await new Promise((resolve) => setTimeout(resolve, PASSING));
  const trip = signal.aborted ? null : await journalDatabase().read((sql) => readTrip(sql, tripId));
  for (const { assetId } of trip?.photos ?? []) {
    const uri = !signal.aborted && (await photoLibrary.resolve(assetId));
    if (uri) return uri;
  }
  return null;
}

async function settleLinks(tripId: string): Promise<void> {
  const { describe, list } = photoLibrary;
  const access = await photoLibrary.access();
  if (!describe || !list || !canReadPhotos(access)) return;
  const [trip, seen] = await journalDatabase().read((sql) =>
    Promise.all([readTrip(sql, tripId), readSeen(sql, tripId)]),
  );
  const links = trip?.photos ?? [];

  // Under limited access a photo's twin may be out of sight.
  const findAgain = async (link: DescribedPhoto): Promise<DescribedPhoto | undefined> => {
    if (access !== 'all' || link.takenAt === undefined) return undefined;
    const from = secondOf(link.takenAt);
    const near = await list(0, MOST_IN_A_SECOND, { from: from - 1, to: from + 1000 });
    return near.length < MOST_IN_A_SECOND ? onlyFit(link, links, near) : undefined;
  };

  const found = new Map<string, DescribedPhoto>();
  for (const link of links) {
    const isSeen = seen.includes(link.assetId);
    if (isSeen && link.width !== undefined) continue;
    const details = await describe(link.assetId);
    const photo = details ? { assetId: link.assetId, ...details } : !isSeen && (await findAgain(link));
    if (photo) found.set(link.assetId, photo);
  }
  if (found.size === 0) return;
  await commit(async ({ sql, rows }) => {
    for (const [was, photo] of found) await updateLink(sql, tripId, was, photo);
    await markSeen(
      sql,
      [...found.values()].map((photo) => photo.assetId),
    );
    const settled = await readTrip(sql, tripId);
    if (settled) rows.set(tripId, await writeTrip(sql, settled));
  });
}

/**
 * Gives each of a trip's links that resolves its photo's time and size. One that has never resolved on this install is
 * looked for by those. It asks for no access and reads no photo.
 */
export function findPhotos(tripId: string): void {
  if (underWay.has(tripId)) return;
  underWay.add(tripId);
  settleLinks(tripId)
    .catch(recordFailure('Photos could not be looked for'))
    .finally(() => underWay.delete(tripId));
}
