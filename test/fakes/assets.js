// The part of expo-asset that the app uses. Under Jest an asset's handle is its path in the project.
export const BUNDLE = 'file:///app/bundle/';

export const Asset = {
  /** As on a phone, an asset has no local file until it has been asked for. */
  fromModule: (path) => ({
    uri: path,
    localUri: null,
    async downloadAsync() {
      return Object.assign(this, { localUri: BUNDLE + path });
    },
  }),
};
