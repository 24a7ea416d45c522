import {
  addListener,
  Asset,
  AssetField,
  type AssetMetadata,
  getPermissionsAsync,
  MediaType,
  type PermissionResponse,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import {
  canReadPhotos,
  type ListPhotos,
  type PhotoAccess,
  type PhotoDetails,
  type PhotoLibrary,
} from '@/lib/device/photos/types';

function accessOf({ granted, accessPrivileges, status }: PermissionResponse): PhotoAccess {
  if (accessPrivileges === 'limited') return 'limited';
  if (granted) return 'all';
  return status === 'undetermined' ? 'unasked' : 'denied';
}

/** The half of the photo library that iOS and Android share. Only reading photos is asked for. */
export const phoneAccess: Omit<PhotoLibrary, 'resolve'> = {
  access: async () => accessOf(await getPermissionsAsync(false, ['photo'])),
  requestAccess: async () => accessOf(await requestPermissionsAsync(false, ['photo'])),
  shareMore: () => presentPermissionsPicker(['photo']),
  watch(onChange) {
    const subscription = addListener(onChange);
    return () => subscription.remove();
  },
};

/** Looking a photo up without access could raise the system's prompt, so access is checked first. */
export async function whenReadable(lookUp: () => Promise<string | null>): Promise<string | null> {
  const access = await phoneAccess.access();
  // The library throws alike for a deleted photo and for one that is not shared.
  return canReadPhotos(access) ? lookUp().catch(() => null) : null;
}

/** Lists photos from their metadata, which reads no file. */
export function listBy(identify: (photo: AssetMetadata) => string): ListPhotos {
  return async (offset, size, period) => {
    const images = new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);
    const taken = period
      ? images.gte(AssetField.CREATION_TIME, period.from).lte(AssetField.CREATION_TIME, period.to)
      : images;
    const photos = await taken
      .orderBy({ key: AssetField.CREATION_TIME, ascending: Boolean(period) })
      .limit(size)
      .offset(offset)
      .exeForMetadata();
    return photos.map((photo) => ({
      assetId: identify(photo),
      uri: photo.id,
      takenAt: photo.creationTime ?? undefined,
      width: photo.width || undefined,
      height: photo.height || undefined,
    }));
  };
}

export async function detailsAt(uri: string | null): Promise<PhotoDetails | null> {
  if (!uri) return null;
  const asset = new Asset(uri);
  const [takenAt, shape] = await Promise.all([asset.getCreationTime(), asset.getShape()]);
  return { takenAt: takenAt ?? undefined, width: shape?.width, height: shape?.height };
}
