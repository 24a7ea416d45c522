import { useEffect, useRef, useState } from 'react';
import { usePhotoState } from '@/lib/device/photos/state';
import type { LibraryPhoto, ListPhotos } from '@/lib/device/photos/types';
import { reasonOf } from '@/lib/rules/text/reason';

const PAGE = 120;

type Listing = { photos?: LibraryPhoto[]; error?: string };

/** The library's photos, a page at a time. When the library changes, as many are read again, so a list keeps its place. */
export function useLibraryPhotos(list: ListPhotos, period: Parameters<ListPhotos>[2]): Listing & { more: () => void } {
  const round = usePhotoState((state) => state.round);
  const [wanted, setWanted] = useState(PAGE);
  const [listing, setListing] = useState<Listing>({});
  const known = useRef({ round, photos: [] as LibraryPhoto[] });
  useEffect(() => {
    let current = true;
    const kept = known.current.round === round ? known.current.photos : [];
    list(kept.length, wanted - kept.length, period).then(
      (page) => {
        if (!current) return;
        known.current = { round, photos: [...kept, ...page] };
        setListing(known.current);
      },
      (error) => current && setListing({ error: reasonOf(error) }),
    );
    return () => {
      current = false;
    };
  }, [list, period, round, wanted]);
  return { ...listing, more: () => listing.photos?.length === wanted && setWanted(wanted + PAGE) };
}
