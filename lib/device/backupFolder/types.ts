/** "done" also stands for folders that upload nothing. */
export type UploadState = 'done' | 'waiting' | 'full';

export type FolderEntry = { name: string; upload: UploadState };

/** A folder of files. It holds no policy: which files to write and prune is decided above it. */
export type BackupFolder = {
  /** Names only, so files that are not downloaded are listed too. Without `all`, others' files may be left out. */
  list(all?: boolean): Promise<FolderEntry[]>;
  /** Writes the parts as one file, which is listed whole or not at all. */
  write(name: string, parts: string[]): Promise<void>;
  read(name: string): Promise<string>;
  prune(names: string[]): Promise<void>;
};

/** Where this platform keeps backups, and how the screens speak of it. */
export type BackupDestination = BackupFolder & {
  words: {
    about: string;
    saved: string;
    privacy: string;
    empty: string;
    /** The button that turns backup on, where that takes a copy off the device. */
    turnOn?: string;
  };
  /** Lets the user pick the folder, where that is theirs to do. False if they cancel. */
  choose?(): Promise<boolean>;
  /** Asks the system for time to finish after the app leaves the foreground. */
  inBackground?<T>(work: () => Promise<T>): Promise<T>;
};

/** The folder cannot be used until the user acts. The message says how. */
export class FolderUnavailable extends Error {}
