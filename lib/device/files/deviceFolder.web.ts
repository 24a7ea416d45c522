import type { BackupFolder } from '@/lib/device/backupFolder/types';
import { readText } from '@/lib/device/files/readText';
import { inBatches } from '@/lib/rules/queue';

type Folder = FileSystemDirectoryHandle & { values(): AsyncIterable<FileSystemFileHandle> };

/** The browser puts a file's contents in place all at once on closing it, so an unfinished file is empty. */
async function isFinished(entry: FileSystemFileHandle): Promise<boolean> {
  const file = await entry.getFile().catch((error) => (error.name === 'NotFoundError' ? null : Promise.reject(error)));
  return Boolean(file?.size);
}

/** Encoding a whole journal at once would hold up the screen. */
function inPieces(parts: string[]): ReadableStream<Blob> {
  const pieces = inBatches(parts, 4);
  return new ReadableStream({
    pull(stream) {
      const { done, value } = pieces.next();
      if (done) stream.close();
      else stream.enqueue(new Blob(value[0]));
    },
  });
}

/** A folder in the origin's private file system. */
export function deviceFolder(folder: string): BackupFolder {
  const open = async (): Promise<Folder> =>
    (await (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true })) as Folder;
  return {
    async list() {
      const names: string[] = [];
      for await (const entry of (await open()).values()) {
        if (/\.json$/i.test(entry.name) && (await isFinished(entry))) names.push(entry.name);
      }
      return names.map((name) => ({ name, upload: 'done' }));
    },
    async write(name, parts) {
      const directory = await open();
      const file = await directory.getFileHandle(name, { create: true });
      try {
        await inPieces(parts).pipeTo(await file.createWritable());
      } finally {
        for await (const entry of directory.values()) {
          // A write that hangs holds its file, which the next write then clears.
          if (entry.name.endsWith('.json') && !(await isFinished(entry)))
            await directory.removeEntry(entry.name).catch(() => undefined);
        }
      }
    },
    read: async (name) => readText(await (await (await open()).getFileHandle(name)).getFile()),
    async prune(names) {
      const directory = await open();
      for await (const { name } of directory.values()) if (names.includes(name)) await directory.removeEntry(name);
    },
  };
}
