// Stands in for the Swift module. It shows that the app handles these answers, not that iOS gives them.
import { phone } from '../phone';
import { nativeError } from './nativeError';

export const ICloudFolder = {
  isSignedIn: () => phone.iCloud.signedIn,
  async list() {
    return [...phone.iCloud.files].map(([name, { uploaded }]) => ({
      name,
      uploaded,
      overQuota: !uploaded && phone.iCloud.full,
    }));
  },
  async write(name, fromUri) {
    await phone.beforeWrite?.();
    const { uploads, full, files } = phone.iCloud;
    if (phone.writeError) throw nativeError(phone.writeError);
    files.set(name, { text: phone.files.get(fromUri).text, uploaded: uploads && !full, downloaded: true });
    phone.files.delete(fromUri);
  },
  async read(name, toUri) {
    const file = phone.iCloud.files.get(name);
    if (!file.downloaded) {
      if (!phone.online) return false;
      phone.iCloud.downloads.push(name);
    }
    phone.files.set(toUri, { text: file.text });
    return true;
  },
  async prune(names) {
    for (const name of names) {
      await phone.beforeWrite?.();
      phone.iCloud.files.delete(name);
    }
  },
  async excludeFromBackup(uri) {
    phone.excluded.add(uri);
  },
  beginBackgroundTime: async () => ++phone.iCloud.backgroundTasks,
  endBackgroundTime: async () => void phone.iCloud.backgroundTasks--,
};
