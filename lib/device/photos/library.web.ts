import { createStore, entries, get, set } from 'idb-keyval';
import { newId } from '@/lib/device/newId';
import type { PhotoAccess, PhotoLibrary } from '@/lib/device/photos/types';

type Handle = FileSystemFileHandle & Record<'queryPermission' | 'requestPermission', () => Promise<PermissionState>>;
type Picking = { showOpenFilePicker?: (options: object) => Promise<Handle[]> };

const IMAGES = { description: 'Photos', accept: { 'image/*': ['.jpg', '.jpeg', '.png', '.webp', '.gif', '.avif'] } };

/** Holds handles, which point at the user's files, and never their contents. */
const handles = createStore('photo-handles', 'handles');
const shown = new Map<string, { modified: number; url: string }>();
/** Files that the browser wants the user's leave to read again, as it does after a restart. */
const locked = new Map<string, Handle>();

async function access(): Promise<PhotoAccess> {
  if (!(window as Picking).showOpenFilePicker) return 'unsupported';
  return locked.size > 0 ? 'limited' : 'all';
}

async function identify(handle: Handle, known: [string, Handle][]): Promise<string> {
  let assetId: string | undefined;
  for (const [id, other] of known) if (other.name === handle.name && (await other.isSameEntry(handle))) assetId = id;
  assetId ??= newId();
  await set(assetId, handle, handles);
  return assetId;
}

export const photoLibrary: PhotoLibrary = {
  access,
  requestAccess: access,
  async shareMore() {
    for (const [assetId, handle] of locked) {
      if ((await handle.requestPermission()) !== 'granted') return;
      locked.delete(assetId);
    }
  },
  async resolve(assetId) {
    const handle = await get<Handle>(assetId, handles);
    if (!handle) return null;
    if ((await handle.queryPermission()) !== 'granted') {
      locked.set(assetId, handle);
      return null;
    }
    locked.delete(assetId);
    // A file that was moved or deleted is refused here.
    const file = await handle.getFile().catch(() => null);
    const before = shown.get(assetId);
    if (before && before.modified === file?.lastModified) return before.url;
    if (before) URL.revokeObjectURL(before.url);
    shown.delete(assetId);
    if (!file) return null;
    const url = URL.createObjectURL(file);
    shown.set(assetId, { modified: file.lastModified, url });
    return url;
  },
  watch(onChange) {
    // Files change while the user is in another window.
    window.addEventListener('focus', onChange);
    return () => window.removeEventListener('focus', onChange);
  },
  async pick() {
    const picked = await (window as Picking)
      .showOpenFilePicker?.({ multiple: true, types: [IMAGES] })
      .catch((error) => {
        if (error.name !== 'AbortError') throw error;
      });
    const known = await entries<string, Handle>(handles);
    const assetIds: string[] = [];
    for (const handle of picked ?? []) assetIds.push(await identify(handle, known));
    return { assetIds, skipped: 0 };
  },
};
