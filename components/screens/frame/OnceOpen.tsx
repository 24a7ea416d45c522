import type { ReactNode } from 'react';
import { useJournal } from '@/lib/journal/store';

/** Holds back a screen that needs the drafts, since a link can arrive before they have been read. */
export function OnceOpen({ children }: { children: ReactNode }) {
  return useJournal((journal) => journal.loaded !== 'none') && children;
}
