import { useCallback } from 'react';
import { useFindPhotos } from '@/hooks/useFindPhotos';
import { useLoaded } from '@/hooks/useLoaded';
import { usePhoto } from '@/hooks/usePhoto';
import { usePhotoState } from '@/lib/device/photos/state';
import { firstShownPhoto } from '@/lib/journal/photoLinks';

/** The URI of the first of a trip's photos that resolves. Its other links are read only if the `first` does not. */
export function useCover(tripId: string, first: string, count: number): string | null | undefined {
  const uri = usePhoto(first);
  const round = usePhotoState((state) => state.round);
  const lacking = uri === null ? `${tripId} ${first} ${count}` : '';
  useFindPhotos(tripId, lacking);
  const { value } = useLoaded(
    useCallback(
      async (wanted) =>
        lacking && count > 1 ? { lacking, round, uri: await firstShownPhoto(tripId, wanted) } : undefined,
      [tripId, lacking, count, round],
    ),
  );
  return value?.lacking === lacking ? value.uri : uri;
}
