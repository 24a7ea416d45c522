import { Platform } from 'react-native';

type Guard = { applies: () => boolean; onBack: () => void; overlay?: boolean };

/** The topmost overlay's first, and a screen's last. */
let guards: Guard[] = [];

/** Takes over the browser's Back for as long as the guard applies. Returns how to let go. */
export function guardBrowserBack(guard: Guard): () => void {
  guards = guard.overlay ? [guard, ...guards] : [...guards, guard];
  return () => {
    guards = guards.filter((other) => other !== guard);
  };
}

/**
 * The router answers a browser's Back by resetting its state, which no screen can prevent. So a guarded step is taken
 * forwards again and handed to the guard. Listeners run in the order added, so this has to precede the router's.
 */
export function watchBrowserBack(): void {
  if (Platform.OS !== 'web') return;
  let returningTo: Guard | undefined;
  window.addEventListener('popstate', (event) => {
    const guard = returningTo ?? guards.find(({ applies }) => applies());
    if (!guard) return;
    event.stopImmediatePropagation();
    returningTo = returningTo ? undefined : guard;
    if (returningTo) history.forward();
    else guard.onBack();
  });
}
