import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { notifyFailure } from '@/components/shell/notify';
import type { TextDraft } from '@/lib/formats/draft';
import type { EditorRequest } from '@/lib/journal/editorSession';
import type { Day } from '@/lib/rules/dates/day';

// `navigate` and not `push`, so that a double tap opens one screen.
export function openEditor(request: EditorRequest = {}): void {
  router.navigate({ pathname: '/edit', params: request });
}

/** Search words to mark, with spaces between. The page scrolls to the first of them in the text that has this label. */
export type FindRequest = { find: string; label: string };

export function tripHref(id: string, day?: Day, found?: FindRequest) {
  return { pathname: '/trip/[id]', params: { id, ...(day && { day }), ...found } } as const;
}

/** Opens a trip's Overview, or its Days at a day. */
export function openTrip(id: string, day?: Day, found?: FindRequest): void {
  router.navigate(tripHref(id, day, found));
}

export function openWriter({ tripId, kind, date }: Pick<TextDraft, 'tripId' | 'kind' | 'date'>): void {
  router.navigate({ pathname: '/write', params: { id: tripId, kind, ...(date && { date }) } });
}

export function openPaste(id: string, from?: 'notes'): void {
  router.navigate({ pathname: '/paste', params: { id, ...(from && { from }) } });
}

export const openRestore = (): void => router.navigate('/restore');

export function showTrips(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** A screen opened from a link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openSystemSettings(): void {
  openSettings().catch(notifyFailure('System settings could not be opened'));
}
