import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { openSystemSettings } from '@/components/shell/navigate';
import { widenPhotoAccess } from '@/lib/device/photos/state';
import type { PhotoAccess } from '@/lib/device/photos/types';

type Words = { state: string; explanation?: string; remedy?: { label: string; run: () => void } };

export const ACCESS_WORDS: Record<PhotoAccess, Words> = {
  all: { state: 'Allowed' },
  unasked: {
    state: 'Not asked yet',
    explanation: 'Linked photos show once the app may read your library.',
    remedy: { label: 'Allow access', run: widenPhotoAccess },
  },
  limited: {
    state: 'Limited',
    explanation: 'Only the photos that you have shared with the app can be shown.',
    remedy: { label: 'Share more photos', run: widenPhotoAccess },
  },
  denied: {
    state: 'Denied',
    explanation:
      'Photo access is off. Trips link to your library and never copy it, so they need access to show a photo.',
    remedy: { label: 'Open system settings', run: openSystemSettings },
  },
  unsupported: {
    state: 'Not in this browser',
    explanation:
      'This browser cannot link to a file without copying it. Use Chrome or Edge on a computer, or the phone app.',
  },
};

/** Says what stands between the app and the photos, and offers the way past it. */
export function AccessOffer({ access }: { access: PhotoAccess | null }) {
  const { explanation, remedy } = ACCESS_WORDS[access ?? 'all'];
  if (!explanation) return null;
  return <Notice message={explanation}>{remedy && <Button label={remedy.label} onPress={remedy.run} />}</Notice>;
}
