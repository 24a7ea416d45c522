import { useEffect } from 'react';
import { usePhotoState } from '@/lib/device/photos/state';
import { findPhotos } from '@/lib/journal/photoLinks';

/** Looks for a trip's photos whenever its `links` or the library change. With no `links` it does nothing. */
export function useFindPhotos(tripId: string, links: string): void {
  const round = usePhotoState((state) => state.round);
  useEffect(() => {
    if (links) findPhotos(tripId);
  }, [tripId, links, round]);
}
