import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { notifyFailure } from '@/components/shell/notify';
import type { EditorRequest } from '@/lib/journal/editorSession';

// `navigate` and not `push`, so that a double tap opens one screen.
export function openEditor(request: EditorRequest = {}): void {
  router.navigate({ pathname: '/edit', params: request });
}

export function tripHref(id: string) {
  return { pathname: '/trip/[id]', params: { id } } as const;
}

export function openTrip(id: string): void {
  router.navigate(tripHref(id));
}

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
