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
  /** Calls back when photos or access to them change. Returns how to stop. */
  watch(onChange: () => void): () => void;
  chooser: SystemPicker | LibraryGrid;
};

/** `skipped` counts picks that came without an identifier, and so cannot be linked. */
export type SystemPicker = { kind: 'system'; pick(most: number): Promise<{ assetIds: string[]; skipped: number }> };

export type LibraryGrid = {
  kind: 'grid';
  /** URIs of the library's photos, newest first. */
  page(offset: number, size: number): Promise<string[]>;
  identify(uri: string): Promise<string>;
};
