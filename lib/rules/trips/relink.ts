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
