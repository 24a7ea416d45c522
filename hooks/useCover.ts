import { useQuery } from '@tanstack/react-query';
import { useFindPhotos } from '@/hooks/useFindPhotos';
import { usePhoto } from '@/hooks/usePhoto';
import { usePhotoState } from '@/lib/device/photos/state';
import { firstShownPhoto } from '@/lib/journal/photoLinks';

/** The URI of the first of a trip's photos that resolves. Its other links are read only if the `first` does not. */
export function useCover(tripId: string, first: string, count: number): string | null | undefined {
  const uri = usePhoto(first);
  const round = usePhotoState((state) => state.round);
  const lacking = uri === null ? `${tripId} ${first} ${count}` : '';
  useFindPhotos(tripId, lacking);
  const { data } = useQuery({
    queryKey: ['cover', lacking, round],
    queryFn: ({ signal }) => firstShownPhoto(tripId, signal),
    enabled: lacking !== '' && count > 1,
    placeholderData: (last: string | null | undefined, query) => (query?.queryKey[1] === lacking ? last : undefined),
  });
  return data ?? uri;
}
