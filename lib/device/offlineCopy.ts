import { recordFailure } from '@/lib/device/failures';

/** Has the browser keep the app's files. Once it does, it looks for a new build by itself at each load. */
export function keepForOfflineUse(): void {
  if (__DEV__ || navigator.serviceWorker?.controller) return;
  navigator.serviceWorker?.register('/sw.js').catch(recordFailure('This browser will not open the app offline'));
}
