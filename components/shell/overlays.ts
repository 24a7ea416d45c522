import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

type Options = {
  /** Outlives its screen, as work in progress does. */
  lasting?: boolean;
  /** Called if the overlay goes because its screen has. */
  onLeft?: () => void;
};

type Shown = Options & { id: number; screen: string | undefined; element: ReactElement };

/** Dialogs, menus and sheets, lowest first. They share the screens' view tree, so one can follow another at once. */
export const useOverlays = create<{ shown: Shown[] }>(() => ({ shown: [] }));

let made = 0;
let screenInFront = (): string | undefined => undefined;

const remove = (id: number): void =>
  useOverlays.setState(({ shown }) => ({ shown: shown.filter((one) => one.id !== id) }));

/** Shows an element over the present screen. It is made once, so it holds its own state. Returns how to close it. */
export function showOverlay(make: (close: () => void) => ReactElement, options?: Options): () => void {
  const id = made++;
  const close = (): void => remove(id);
  const overlay = { ...options, id, screen: screenInFront(), element: make(close) };
  Keyboard.dismiss();
  useOverlays.setState(({ shown }) => ({ shown: [...shown, overlay] }));
  return close;
}

/** Ties each overlay to the screen that opened it. Returns what to call when the screen may have changed. */
export function followScreen(readScreen: typeof screenInFront): () => void {
  screenInFront = readScreen;
  return () => {
    for (const { id, screen, lasting, onLeft } of useOverlays.getState().shown) {
      if (lasting || screen === readScreen()) continue;
      remove(id);
      onLeft?.();
    }
  };
}
