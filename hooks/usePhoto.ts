import { useCallback } from 'react';
import { useLoaded } from '@/hooks/useLoaded';
import { photoLibrary } from '@/lib/device/photos/library';
import { usePhotoState } from '@/lib/device/photos/state';

/** A linked photo's URI: undefined while it is looked up, and null when it is missing. */
export function usePhoto(assetId: string): string | null | undefined {
  const round = usePhotoState((state) => state.round);
  const { value, error } = useLoaded(
    useCallback(async () => ({ assetId, round, uri: await photoLibrary.resolve(assetId) }), [assetId, round]),
  );
  if (error) return null;
  // A recycled row must not show the photo of the trip that it held before.
  return value?.assetId === assetId ? value.uri : undefined;
}
