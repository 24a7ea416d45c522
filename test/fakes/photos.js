// expo-media-library and expo-image-picker, with the habits that their sources show.
import { phone } from '../phone';

export const AssetField = { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' };
export const MediaType = { IMAGE: 'image' };
export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

const readable = (photo) => photo && (phone.photoAccess === 'all' || (phone.photoAccess === 'limited' && photo.shared));

/** It has no getUri or getInfo, which would download an offloaded original: calling one fails the look-up. */
export class Asset {
  constructor(id) {
    this.id = id;
    // iOS drops the first five characters unchecked, so a bare identifier never resolves.
    this.key = id.startsWith('content://') ? id : id.slice(5);
  }
  async photo() {
    phone.photoLookUps.push(this.id);
    const photo = phone.photos.get(this.key);
    if (!readable(photo)) throw new Error('Asset not found');
    return photo;
  }
  static delete = (assets) => Promise.all(assets.map((asset) => asset.delete()));
  delete = async () => void phone.photos.delete(this.key);
  getWidth = async () => (await this.photo()) && 4032;
  getShape = async () => this.photo().then(({ width = 4032, height = 3024 }) => ({ width, height }));
  getCreationTime = async () => (await this.photo()).createdAt ?? null;
  getFilename = async () => (await this.photo()).name;
}

/** A photo with no creation time fails every comparison, as a NULL does. */
export class Query {
  tests = [];
  eq = () => this;
  gte = (_, time) => this.tests.push((photo) => photo.createdAt >= time) && this;
  lte = (_, time) => this.tests.push((photo) => photo.createdAt <= time) && this;
  orderBy = ({ ascending }) => Object.assign(this, { direction: ascending ? 1 : -1 });
  limit = (size) => Object.assign(this, { size });
  offset = (start) => Object.assign(this, { start });
  async exeForMetadata() {
    phone.photoLookUps.push('query');
    return [...phone.photos]
      .filter(([, photo]) => readable(photo) && this.tests.every((passes) => passes(photo)))
      .sort(([, a], [, b]) => this.direction * ((a.createdAt ?? 0) - (b.createdAt ?? 0)))
      .slice(this.start, this.start + this.size)
      .map(([key, { createdAt = null, name = null, width = 4032, height = 3024 }]) => ({
        id: key.startsWith('content://') ? key : `ph://${key}`,
        creationTime: createdAt,
        filename: name,
        width,
        height,
      }));
  }
}

export async function getPermissionsAsync() {
  const granted = phone.photoAccess === 'all' || phone.photoAccess === 'limited';
  return {
    granted,
    status: granted ? 'granted' : phone.photoAccess,
    accessPrivileges: granted ? phone.photoAccess : 'none',
  };
}

export function requestPermissionsAsync() {
  if (phone.photoAccess === 'undetermined') phone.photoAccess = phone.photoAnswer;
  return getPermissionsAsync();
}

const listeners = new Set();

export const libraryChanged = () => listeners.forEach((listener) => listener());

export function addListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Resolves at once, as on iOS. The user shares every photo a second later. */
export async function presentPermissionsPicker() {
  setTimeout(() => {
    for (const photo of phone.photos.values()) photo.shared = true;
    libraryChanged();
  }, 1000);
}

/** Copies each pick into the cache, and gives bare identifiers, or null. An Error among the picks fails them all. */
export async function launchImageLibraryAsync({ selectionLimit }) {
  if (phone.pickerDelay) await new Promise((resolve) => setTimeout(resolve, phone.pickerDelay));
  const assets = phone.photoPicks.slice(0, selectionLimit || undefined).map((assetId, index) => {
    if (assetId instanceof Error) throw assetId;
    const uri = `file:///app/Caches/ImagePicker/${index}.jpg`;
    phone.files.set(uri, { text: 'pixels' });
    return { uri, assetId };
  });
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
}
