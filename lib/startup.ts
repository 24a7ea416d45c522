import { AppState } from 'react-native';
import { backUpIfDue, backUpSoon, stopBackups } from '@/lib/backup/service';
import { refreshClock, runClock } from '@/lib/device/clock';
import { recordFailure } from '@/lib/device/failures';
import { sweepCache } from '@/lib/device/files/scratch';
import { recheckPhotos } from '@/lib/device/photos/state';
import { loadPreferences } from '@/lib/device/preferences';
import { flushDrafts } from '@/lib/journal/drafts';
import { openJournal } from '@/lib/journal/openJournal';
import { eraseExpired } from '@/lib/journal/recentlyDeleted';
import { afterChange } from '@/lib/journal/store';

/** Opens the journal, and ties the clock, drafts, photos and backup to the app's life. Returns how to stop. */
export function startApp(): () => void {
  // The first use of Intl is slow, and in a browser would hold up the start of SQLite's worker, so the clock follows.
  const opened = Promise.all([openJournal(), loadPreferences()]);
  const clock = opened.then(() => runClock());
  opened.then(sweepThenBackUp).catch(recordFailure('Temporary files could not be cleared'));

  const stopFollowing = afterChange((kind) => {
    if (kind === 'restore') recheckPhotos();
    backUpSoon();
  });

  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      refreshClock();
      recheckPhotos();
      eraseExpired();
    } else flushDrafts();
    void backUpIfDue();
  });

  return () => {
    void clock.then((stopClock) => stopClock());
    stopFollowing();
    stopBackups();
    foreground.remove();
  };
}

/** The sweep comes first because a backup is staged in the folder that it clears. */
function sweepThenBackUp(): void {
  try {
    sweepCache();
  } finally {
    eraseExpired();
    void backUpIfDue();
  }
}
