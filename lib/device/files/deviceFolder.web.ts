import type { BackupFolder } from '@/lib/device/backupFolder/types';
import { readText } from '@/lib/device/files/scratch.web';

type Folder = FileSystemDirectoryHandle & { values(): AsyncIterable<FileSystemFileHandle> };

/** A folder in the origin's private file system. */
export function deviceFolder(folder: string): BackupFolder {
  const open = async (): Promise<Folder> =>
    (await (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true })) as Folder;
  return {
    async list() {
      const names: string[] = [];
      // The browser puts a file's contents in place all at once on closing it, so an unfinished file is empty.
      for await (const entry of (await open()).values()) {
        if (entry.name.endsWith('.json') && (await entry.getFile()).size > 0) names.push(entry.name);
      }
      return names.map((name) => ({ name, upload: 'done' }));
    },
    async write(name, parts) {
      const stream = await (await (await open()).getFileHandle(name, { create: true })).createWritable();
      for (const part of parts) await stream.write(part);
      await stream.close();
    },
    read: async (name) => readText(await (await (await open()).getFileHandle(name)).getFile()),
    async prune(names) {
      const directory = await open();
      for await (const { name } of directory.values()) if (names.includes(name)) await directory.removeEntry(name);
    },
  };
}
