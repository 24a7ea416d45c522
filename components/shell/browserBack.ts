import { Platform } from 'react-native';

type Guard = { applies: () => boolean; onBack: () => void };

let guard: Guard | undefined;

/** Takes over the browser's Back for as long as the guard applies. Returns how to let go. */
export function guardBrowserBack(next: Guard): () => void {
  guard = next;
  return () => (guard = undefined);
}

/**
 * The router answers a browser's Back by resetting its state, which no screen can prevent. So a guarded step is taken
 * forwards again and handed to the guard. Listeners run in the order added, so this has to precede the router's.
 */
export function watchBrowserBack(): void {
  if (Platform.OS !== 'web') return;
  let returning = false;
  window.addEventListener('popstate', (event) => {
    if (!guard?.applies()) return;
    event.stopImmediatePropagation();
    returning = !returning;
    if (returning) history.forward();
    else guard.onBack();
  });
}
