import { useQuery } from '@tanstack/react-query';
import { photoLibrary } from '@/lib/device/photos/library';
import { usePhotoState } from '@/lib/device/photos/state';

/** A linked photo's URI: undefined while it is first looked up, and null when it is missing. */
export function usePhoto(assetId: string): string | null | undefined {
  const round = usePhotoState((state) => state.round);
  const { data, error } = useQuery({
    queryKey: ['photo', assetId, round],
    queryFn: () => photoLibrary.resolve(assetId),
    // The library does not always say when a photo has gone.
    refetchOnMount: 'always',
    // The photo stays while it is checked again, but a recycled row must not show that of the trip it held before.
    placeholderData: (last: string | null | undefined, query) => (query?.queryKey[1] === assetId ? last : undefined),
  });
  return error ? null : data;
}
