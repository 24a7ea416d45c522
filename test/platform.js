// What a test sets up in one way on an iPhone and in another on Android.
import { Platform } from 'react-native';
import { Directory } from './fakes/fileSystem';
import { phone } from './phone';

export const onIPhone = Platform.OS === 'ios';

/** Declare a test on one phone only. */
export const iPhoneTest = (...declaration) => onIPhone && test(...declaration);
export const androidTest = (...declaration) => onIPhone || test(...declaration);

/** The backup folder's files, oldest first. */
export function backupFiles() {
  if (onIPhone) return [...phone.iCloud.files].map(([name, { text }]) => ({ name, text }));
  return [...phone.files].filter(([uri]) => uri.startsWith('content://')).map(([, file]) => file);
}

export function putBackup(name, text, state = {}) {
  if (onIPhone) phone.iCloud.files.set(name, { text, uploaded: true, downloaded: true, ...state });
  else new Directory(phone.pickedFolder).createFile(name).write(text);
}

export function emptyBackupFolder() {
  phone.iCloud.files.clear();
  for (const file of new Directory(phone.pickedFolder).list()) file.delete();
}

const keyOf = (name) => (onIPhone ? name : `content://media/external/images/media/${name}`);

/** Puts a photo in the library, and returns the identifier that a link to it holds. */
export function takePhoto(name, fields = {}) {
  const photo = { createdAt: 1e12 - phone.photos.size * 60_000, name, ...fields };
  phone.photos.set(keyOf(name), photo);
  return onIPhone ? name : `${keyOf(name)}#${photo.createdAt ?? name}`;
}

/** Returns how to bring it back. */
export function removePhoto(name) {
  const photo = phone.photos.get(keyOf(name));
  phone.photos.delete(keyOf(name));
  return () => phone.photos.set(keyOf(name), photo);
}

export const uriOf = (name) => (onIPhone ? `ph://${name}` : keyOf(name));
