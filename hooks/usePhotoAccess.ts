import { useEffect } from 'react';
import { readPhotoAccess, usePhotoState } from '@/lib/device/photos/state';
import type { PhotoAccess } from '@/lib/device/photos/types';
import { notifyFailure } from '@/lib/notify';

/** The present access to the photo library. Reading it never prompts. */
export function usePhotoAccess(): PhotoAccess | null {
  const { access, round } = usePhotoState();
  useEffect(() => {
    readPhotoAccess().catch(notifyFailure('Photo access could not be read'));
  }, [round]);
  return access;
}
