import { Asset, type AssetMetadata } from 'expo-media-library';
import { detailsAt, listBy, phoneAccess, whenReadable } from '@/lib/device/photos/phoneAccess';
import type { PhotoLibrary } from '@/lib/device/photos/types';

/**
 * A MediaStore URI is a row number, which on another phone is another photo. So the identifier also holds the creation
 * time, or the file name of a picture that has none.
 */
function identify({ id, creationTime, filename }: Pick<AssetMetadata, 'id' | 'creationTime' | 'filename'>): string {
  return `${id}#${creationTime ?? encodeURIComponent(filename ?? '')}`;
}

export const photoLibrary: PhotoLibrary = {
  ...phoneAccess,
  describe: (assetId) => photoLibrary.resolve(assetId).then(detailsAt),
  resolve: (assetId) =>
    whenReadable(async () => {
      const [id] = assetId.split('#');
      if (!id.startsWith('content://media/')) return null;
      const asset = new Asset(id);
      const creationTime = await asset.getCreationTime();
      const filename = creationTime === null ? await asset.getFilename() : null;
      return identify({ id, creationTime, filename }) === assetId ? id : null;
    }),
  // Android's own picker gives no identifier, so there is only the list.
  list: listBy(identify),
};
