import { Asset, AssetField, MediaType, Query } from 'expo-media-library';
import { phoneAccess, whenReadable } from '@/lib/device/photos/phoneAccess';
import type { PhotoLibrary } from '@/lib/device/photos/types';

/**
 * A MediaStore URI is a row number, which on another phone is another photo. So the identifier also holds the creation
 * time, or the file name of a picture that has none.
 */
async function identify(uri: string): Promise<string> {
  const asset = new Asset(uri);
  return `${uri}#${(await asset.getCreationTime()) ?? encodeURIComponent(await asset.getFilename())}`;
}

export const photoLibrary: PhotoLibrary = {
  ...phoneAccess,
  resolve: (assetId) =>
    whenReadable(async () => {
      const [uri] = assetId.split('#');
      return uri.startsWith('content://media/') && (await identify(uri)) === assetId ? uri : null;
    }),
  // Android's own picker gives no identifier.
  chooser: {
    kind: 'grid',
    identify,
    async page(offset, size) {
      const assets = await new Query()
        .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
        .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
        .limit(size)
        .offset(offset)
        .exe();
      return assets.map((asset) => asset.id);
    },
  },
};
