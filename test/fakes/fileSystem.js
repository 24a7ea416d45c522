// The part of expo-file-system that the app uses. As on Android, the URIs in a cloud provider's folder say nothing of
// file names, and File.create refuses them.
import { readFileSync } from 'node:fs';
import { phone } from '../phone';
import { BUNDLE } from './assets';
import { nativeError } from './nativeError';

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
const isOnPhone = (uri) => uri.startsWith('content://com.android.externalstorage');
const isPicked = (uri) => uri.startsWith('content://');
const inside = (folder) => [...phone.files.keys()].filter((uri) => uri.startsWith(`${folder}/`));
let documents = 0;

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    const file = phone.files.get(this.uri);
    return file.size ?? Buffer.byteLength(file.text);
  }
  create() {
    if (isPicked(this.uri) || this.exists) throw new Error('The file cannot be created');
    phone.files.set(this.uri, { text: '' });
  }
  write(text, { append } = {}) {
    const file = phone.files.get(this.uri);
    file.text = (append ? file.text : '') + text;
  }
  async text() {
    if (!this.uri.startsWith(BUNDLE)) return phone.files.get(this.uri).text;
    return readFileSync(this.uri.slice(BUNDLE.length), 'utf8');
  }
  async arrayBuffer() {
    return Uint8Array.from(Buffer.from(phone.files.get(this.uri).text)).buffer;
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw nativeError(`uri '${this.uri}' does not exist`);
  }
  async move(target) {
    phone.files.set(target.uri, phone.files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
  async copy(folder) {
    const { text } = phone.files.get(this.uri);
    await phone.beforeWrite?.();
    folder.createFile(this.name).write(phone.tearCopy ? text.slice(0, 40) : text);
    if (phone.tearCopy) throw new Error('The copy was cut off');
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  static async pickDirectoryAsync() {
    if (!phone.pickedFolder) throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    phone.directories.add(phone.pickedFolder);
    return new Directory(phone.pickedFolder);
  }
  get exists() {
    if (isPicked(this.uri) && phone.failingQueries-- > 0) return false;
    return phone.directories.has(this.uri) || (!isPicked(this.uri) && inside(this.uri).length > 0);
  }
  create() {
    phone.directories.add(this.uri);
  }
  createFile(name) {
    if (phone.writeError) throw nativeError(phone.writeError);
    const file = new File(
      this,
      isOnPhone(this.uri) ? encodeURIComponent(`primary:Trips/${name}`) : `document-${documents++}`,
    );
    phone.files.set(file.uri, { text: '', name });
    return file;
  }
  list() {
    return inside(this.uri).map((uri) => new File(uri));
  }
  info() {
    phone.folderWalks++;
    return { files: inside(this.uri).map((uri) => phone.files.get(uri).name) };
  }
  delete() {
    for (const uri of inside(this.uri)) phone.files.delete(uri);
    phone.directories.delete(this.uri);
  }
}

export const legacy = {
  getInfoAsync: async () => ({}),
  StorageAccessFramework: {
    async readDirectoryAsync(uri) {
      if (!isOnPhone(uri)) throw nativeError(`The URI '${uri}' is not a Storage Access Framework URI.`);
      return inside(uri);
    },
  },
};

export const Paths = {
  document: new Directory('file:///app/Documents'),
  cache: new Directory('file:///app/Caches'),
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};
