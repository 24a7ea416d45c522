import { create } from 'zustand';
import { recordFailure } from '@/lib/device/failures';
import { photoLibrary } from '@/lib/device/photos/library';
import { canReadPhotos, type PhotoAccess } from '@/lib/device/photos/types';

/** `round` rises whenever photos may have come or gone. Each photo on screen then checks itself again. */
export const usePhotoState = create<{ access: PhotoAccess | null; round: number }>(() => ({ access: null, round: 0 }));

let stopWatching: (() => void) | undefined;

export function recheckPhotos(): void {
  usePhotoState.setState(({ round }) => ({ round: round + 1 }));
}

/** Reads the access again, or asks for it. The library is watched only once there is some, since watching can prompt. */
export async function readPhotoAccess(ask = false): Promise<PhotoAccess> {
  const access = await (ask ? photoLibrary.requestAccess() : photoLibrary.access());
  usePhotoState.setState({ access });
  if (canReadPhotos(access)) stopWatching ??= photoLibrary.watch(recheckPhotos);
  if (ask) recheckPhotos();
  return access;
}

export function widenPhotoAccess(): void {
  const asking = usePhotoState.getState().access === 'limited' ? photoLibrary.shareMore() : readPhotoAccess(true);
  asking.then(recheckPhotos, recordFailure('Photo access could not be changed'));
}
