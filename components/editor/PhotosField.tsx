import { useState } from 'react';
import { Button } from '@/components/Button';
import { PhotoStrip } from '@/components/editor/PhotoStrip';
import { useField } from '@/components/editor/useField';
import { Field } from '@/components/Field';
import { Images } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { AccessOffer } from '@/components/photos/AccessOffer';
import { LibrarySheet } from '@/components/photos/LibrarySheet';
import { showOverlay } from '@/components/shell/overlays';
import { LIMITS, TOO_MANY_PHOTOS } from '@/constants/limits';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { usePhotoAccess } from '@/hooks/usePhotoAccess';
import { photoLibrary } from '@/lib/device/photos/library';
import { readPhotoAccess, recheckPhotos } from '@/lib/device/photos/state';
import { canReadPhotos, type LibraryGrid } from '@/lib/device/photos/types';
import { counted, reasonOf } from '@/lib/rules/text/plain';
import { linkPhotos } from '@/lib/rules/trips/photos';

export function PhotosField() {
  const { value: photos, onChange, error, anchor } = useField('photos');
  const access = usePhotoAccess();
  const once = useOneAtATime();
  const [tried, setTried] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { chooser } = photoLibrary;
  const room = LIMITS.photos - photos.length;

  const link = (assetIds: string[], skipped = 0): void => {
    const linked = linkPhotos(photos, assetIds);
    onChange(linked.photos);
    // Picking a file again can bring back a link that was missing.
    recheckPhotos();
    if (linked.leftOut > 0) setProblem(`${TOO_MANY_PHOTOS}. Left out: ${linked.leftOut}`);
    else if (skipped > 0)
      setProblem(`${counted(skipped, 'photo')} could not be linked: only photos in your library can`);
  };
  const attempt = (work: () => Promise<void>): void => {
    setProblem(undefined);
    once(work).catch((failure) => setProblem(`No photos were added. ${reasonOf(failure)}`));
  };
  const browse = (library: LibraryGrid): void => {
    const onPick = (uris: string[]): void => {
      close();
      attempt(async () => link(await Promise.all(uris.map(library.identify))));
    };
    const close = showOverlay((onClose) => (
      <LibrarySheet library={library} most={room} onPick={onPick} onClose={onClose} />
    ));
  };
  const add = async (): Promise<void> => {
    // The system picker takes a limit of 0 to mean no limit.
    if (room <= 0) return setProblem(TOO_MANY_PHOTOS);
    const granted = await readPhotoAccess(access !== 'limited');
    setTried(true);
    if (!canReadPhotos(granted)) return;
    if (chooser.kind === 'grid') return browse(chooser);
    const { assetIds, skipped } = await chooser.pick(room);
    link(assetIds, skipped);
  };

  return (
    <Field
      ref={anchor}
      label="Photos"
      aside={photos.length > 0 ? `${photos.length} of ${LIMITS.photos}` : 'Linked, never copied'}
      error={error}
    >
      {photos.length > 0 && <PhotoStrip photos={photos} onChange={onChange} />}
      <Button icon={Images} label="Add photos" onPress={() => attempt(add)} />
      {problem && <Notice error message={problem} />}
      {tried && <AccessOffer access={access} />}
    </Field>
  );
}
