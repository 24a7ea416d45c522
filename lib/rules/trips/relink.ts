import type { PhotoLink } from '@/lib/rules/photos/links';

export type DescribedPhoto = Omit<PhotoLink, 'sortIndex'>;

export const secondOf = (takenAt: number): number => Math.floor(takenAt / 1000) * 1000;

/** A transfer can drop the milliseconds, so a whole second fits any time within it. */
function fits(link: DescribedPhoto, photo: DescribedPhoto): boolean {
  const [a, b] = [link.takenAt, photo.takenAt];
  if (a === undefined || b === undefined || !link.width || !link.height) return false;
  return (
    link.width === photo.width && link.height === photo.height && (a === b || a === secondOf(b) || b === secondOf(a))
  );
}

/** The one photo that fits a link, unless it also fits another of the trip's links, as in a burst. */
export function onlyFit(
  link: DescribedPhoto,
  links: DescribedPhoto[],
  library: DescribedPhoto[],
): DescribedPhoto | undefined {
  const [photo, second] = library.filter((candidate) => fits(link, candidate));
  const contested =
    photo && links.some((other) => other !== link && (other.assetId === photo.assetId || fits(other, photo)));
  return second || contested ? undefined : photo;
}

/** The identifier that a link has been given between two readings of its trip, if it was found again meanwhile. */
export function successorOf(assetId: string, before: PhotoLink[], after: PhotoLink[]): string | undefined {
  const has = (links: PhotoLink[], id: string): boolean => links.some((link) => link.assetId === id);
  const old = before.find((link) => link.assetId === assetId);
  if (!old || has(after, assetId)) return undefined;
  return after.find((link) => fits(old, link) && !has(before, link.assetId))?.assetId;
}
