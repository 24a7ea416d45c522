import { useEffect, useState } from 'react';
import { photoLibrary } from '@/lib/device/photos/library';
import { usePhotoState } from '@/lib/device/photos/state';
import { yieldToScreen } from '@/lib/device/yieldToScreen';
import { findPhotos, firstShownPhoto } from '@/lib/journal/photoLinks';

async function findCover(tripId: string, first: string, count: number, signal: AbortSignal): Promise<string | null> {
  // Asking the library for a screenful of photos would hold up the frame that shows their rows.
  await new Promise((resolve) => requestAnimationFrame(resolve)).then(yieldToScreen);
  if (signal.aborted) return null;
  const uri = await photoLibrary.resolve(first).catch(() => null);
  if (uri !== null || signal.aborted) return uri;
  findPhotos(tripId);
  return count > 1 ? firstShownPhoto(tripId, signal).catch(() => null) : null;
}

/**
 * The URI of the first of a trip's photos that resolves. Its other links are read only if the `first` does not. It is
 * an effect and not a query, since each search key gives every row another trip, and a query is dear to set up.
 */
export function useCover(tripId: string, first: string, count: number): string | undefined {
  const round = usePhotoState((state) => state.round);
  const [found, setFound] = useState<{ tripId: string; first: string; uri: string }>();
  useEffect(() => {
    const wanted = new AbortController();
    void findCover(tripId, first, count, wanted.signal).then((uri) => {
      if (!wanted.signal.aborted) setFound(uri ? { tripId, first, uri } : undefined);
    });
    return () => wanted.abort();
  }, [tripId, first, count, round]);
  // The photo stays while it is checked again, but a recycled row must not show that of the trip it held before.
  return found?.tripId === tripId && found.first === first ? found.uri : undefined;
}
