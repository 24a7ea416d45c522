import { useEffect } from 'react';
import { recordFailure } from '@/lib/device/failures';
import { readPhotoAccess, usePhotoState } from '@/lib/device/photos/state';
import type { PhotoAccess } from '@/lib/device/photos/types';

/** The present access to the photo library. Reading it never prompts. */
export function usePhotoAccess(): PhotoAccess | null {
  const { access, round } = usePhotoState();
  useEffect(() => {
    readPhotoAccess().catch(recordFailure('Photo access could not be read'));
  }, [round]);
  return access;
}
