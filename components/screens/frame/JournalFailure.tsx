import { Platform } from 'react-native';
import { ErrorScreen } from '@/components/kit/ErrorScreen';
import { DamageScreen } from '@/components/parts/recovery/DamageNotice';
import { openJournal } from '@/lib/journal/openJournal';
import type { OpenFailure } from '@/lib/journal/store';

/** A browser's database worker stays broken after a failed start, so there the whole page starts again. */
function retry(): void {
  if (Platform.OS === 'web') location.reload();
  else void openJournal();
}

export function JournalFailure({ kind, reason }: OpenFailure) {
  if (kind === 'damaged') return <DamageScreen />;
  const [title, hint] = {
    newer: ['Update the app to open this journal', 'A newer version of the app wrote it. Nothing has been changed.'],
    otherTab: ['The journal is open in another tab', 'Use that tab, or close it and try again here.'],
    unreadable: ['The journal could not be opened', `Nothing has been changed or removed. ${reason}`],
  }[kind];
  return <ErrorScreen title={title} hint={hint} action="Try again" onAction={retry} />;
}
