import type { PhotoLink } from '@/lib/rules/photos/links';

export type PhotoAccess = 'unasked' | 'all' | 'limited' | 'denied' | 'unsupported';

export function canReadPhotos(access: PhotoAccess): boolean {
  return access === 'all' || access === 'limited';
}

/** The device's photos, reached by identifier. Nothing behind this interface keeps a copy of one. */
export type PhotoLibrary = {
  access(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Lets the user widen limited access. */
  shareMore(): Promise<void>;
  /** A URI to show, or null when the photo is gone or not shared. It downloads nothing and prompts for nothing. */
  resolve(assetId: string): Promise<string | null>;
  /** A photo's time and size, where the library can be searched by them. Null when `resolve` gives null. */
  describe?(assetId: string): Promise<PhotoDetails | null>;
  /** Calls back when photos or access to them change. Returns how to stop. */
  watch(onChange: () => void): () => void;
  /** The system's picker, where it gives identifiers. `skipped` counts picks that came without one. */
  pick?(most: number): Promise<{ assetIds: string[]; skipped: number }>;
  /** The readable photos, where they can be listed: all from the newest, or those of a period from the oldest. */
  list?: ListPhotos;
};

/** Times are in milliseconds since 1970. Android can leave out any of the three. */
export type PhotoDetails = Pick<PhotoLink, 'takenAt' | 'width' | 'height'>;

export type LibraryPhoto = PhotoDetails & { assetId: string; uri: string };

export type ListPhotos = (
  offset: number,
  size: number,
  period?: { from: number; to: number },
) => Promise<LibraryPhoto[]>;
