import { useContext, useEffect, useState } from 'react';
import { Button } from '@/components/kit/Button';
import { Field } from '@/components/kit/Field';
import { Images } from '@/components/kit/icons';
import { Notice } from '@/components/kit/Notice';
import { AccessOffer } from '@/components/parts/photos/AccessOffer';
import { LibrarySheet } from '@/components/parts/photos/LibrarySheet';
import { Thumbnails } from '@/components/screens/editor/Thumbnails';
import { Editor, useField } from '@/components/screens/editor/useField';
import { showOverlay } from '@/components/shell/overlays';
import { LIMITS, TOO_MANY_PHOTOS } from '@/constants/limits';
import { usePhotoAccess } from '@/hooks/usePhotoAccess';
import { useClock } from '@/lib/device/clock';
import { photoLibrary } from '@/lib/device/photos/library';
import { readPhotoAccess, recheckPhotos } from '@/lib/device/photos/state';
import { canReadPhotos, type ListPhotos } from '@/lib/device/photos/types';
import { useRegion } from '@/lib/device/region';
import { counted } from '@/lib/rules/text/plain';
import { reasonOf } from '@/lib/rules/text/reason';
import { understand } from '@/lib/rules/trips/form';
import { linkPhotos, periodOf } from '@/lib/rules/trips/photos';

export function PhotosField() {
  const { value: photos, onChange, error, anchor } = useField('photos');
  const access = usePhotoAccess();
  const editor = useContext(Editor);
  const [choosing, setChoosing] = useState(false);
  const [tried, setTried] = useState(false);
  const [problem, setProblem] = useState<string>();
  const room = LIMITS.photos - photos.length;
  useEffect(() => {
    if (problem) editor.scrollTo('photos');
  }, [problem, editor]);

  const link = (assetIds: string[], skipped = 0): void => {
    const linked = linkPhotos(editor.values().photos, assetIds);
    onChange(linked.photos);
    // Picking a file again can bring back a link that was missing.
    recheckPhotos();
    if (linked.leftOut > 0) setProblem(`${TOO_MANY_PHOTOS}. Left out: ${linked.leftOut}`);
    else if (skipped > 0)
      setProblem(`${counted(skipped, 'photo')} could not be linked: only photos in your library can`);
  };
  const browse = async (list: ListPhotos): Promise<void> => {
    const { today } = useClock.getState();
    const { locale } = useRegion.getState();
    const { startDate, endDate } = understand(editor.values(), locale, today);
    const dates = startDate && endDate ? periodOf({ startDate, endDate }) : undefined;
    const period = dates && (await list(0, 1, dates)).length > 0 ? dates : undefined;
    showOverlay((close) => <LibrarySheet list={list} period={period} most={room} onPick={link} onClose={close} />);
  };
  const choose = async (): Promise<void> => {
    // The system picker takes a limit of 0 to mean no limit.
    if (room <= 0) return setProblem(TOO_MANY_PHOTOS);
    const granted = await readPhotoAccess(access !== 'limited');
    setTried(true);
    if (!canReadPhotos(granted)) return;
    const { pick, list } = photoLibrary;
    // Under limited access the system's picker also offers photos that the app may not read.
    if (list && (!pick || granted === 'limited')) return browse(list);
    const picked = await pick?.(room);
    if (picked) link(picked.assetIds, picked.skipped);
  };
  const add = (): void => {
    setProblem(undefined);
    setChoosing(true);
    // An iPhone's picker closes at once and can answer much later.
    const choice = choose();
    editor.saveAfter(choice);
    choice
      .catch((failure) => setProblem(`No photos were added. ${reasonOf(failure)}`))
      .finally(() => setChoosing(false));
  };

  return (
    <Field
      ref={anchor}
      label="Photos"
      aside={photos.length > 0 ? `${photos.length} of ${LIMITS.photos}` : 'Linked, never copied'}
      error={error}
    >
      {problem && <Notice error message={problem} />}
      {photos.length > 0 && (
        <Thumbnails
          photos={photos}
          onChange={(changed) => {
            setProblem(undefined);
            onChange(changed);
          }}
        />
      )}
      <Button icon={Images} label={choosing ? 'Adding photos…' : 'Add photos'} disabled={choosing} onPress={add} />
      {tried && <AccessOffer access={access} />}
    </Field>
  );
}
