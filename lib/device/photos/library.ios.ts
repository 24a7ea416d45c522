import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { removeIfPresent, sweepCache } from '@/lib/device/files/scratch';
import { detailsAt, listBy, phoneAccess, whenReadable } from '@/lib/device/photos/phoneAccess';
import type { PhotoLibrary } from '@/lib/device/photos/types';

/** The picker gives bare identifiers, and both expo-media-library and expo-image want this before them. */
const PREFIX = 'ph://';

export const photoLibrary: PhotoLibrary = {
  ...phoneAccess,
  describe: (assetId) => photoLibrary.resolve(assetId).then(detailsAt),
  resolve: (assetId) =>
    whenReadable(async () => {
      const uri = PREFIX + assetId;
      // The width is metadata. getUri and getInfo would download an offloaded original.
      await new Asset(uri).getWidth();
      return uri;
    }),
  list: listBy(({ id }) => id.slice(PREFIX.length)),
  async pick(most) {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: most,
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      for (const { uri } of assets ?? []) removeIfPresent(new File(uri));
      const assetIds = (assets ?? []).flatMap(({ assetId }) => assetId ?? []);
      return { assetIds, skipped: (assets?.length ?? 0) - assetIds.length };
    } finally {
      // When one photo fails, the copies of those before it are not returned.
      sweepCache(['ImagePicker']);
    }
  },
};
