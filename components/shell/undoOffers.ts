import { create } from 'zustand';
import { notify, notifyFailure } from '@/components/shell/notify';
import { WAITS } from '@/constants/limits';
import { announce } from '@/lib/device/announce';
import type { Undo } from '@/lib/journal/commit';
import { someOf } from '@/lib/rules/text/plain';

type Offer = { id: number; what: string; subject: string; passing: boolean; take: () => void };

export const useUndoOffers = create<{ offers: Offer[] }>(() => ({ offers: [] }));

let made = 0;

function withdraw(picks: (offer: Offer) => boolean): void {
  useUndoOffers.setState(({ offers }) => ({ offers: offers.filter((offer) => !picks(offer)) }));
}

export const withdrawUndoOffers = (): void => withdraw(() => true);

function reportUndone(leftAlone: string[]): void {
  if (leftAlone.length > 0) notify('Undo left alone what was edited since', someOf(leftAlone));
  else announce('Undone');
}

function offer(what: string, subject: string, undo: Undo, passing: boolean): void {
  const id = made++;
  const end = (): void => withdraw((other) => other.id === id);
  const take = (): void => {
    end();
    undo().then(reportUndone, notifyFailure('That could not be undone'));
  };
  withdraw((other) => other.passing);
  useUndoOffers.setState(({ offers }) => ({ offers: [{ id, what, subject, passing, take }, ...offers] }));
  setTimeout(end, WAITS.undo);
  announce(`${what}: ${subject}`);
}

/** Says what was done and to what, as in "Trip deleted" and "Rome", with Undo. It stands for its full time. */
export const offerUndo = (what: string, subject: string, undo: Undo): void => offer(what, subject, undo, false);

/** The same for an everyday change such as a save. It gives way to the next offer, and hides while a form is open. */
export const offerPassingUndo = (what: string, subject: string, undo: Undo): void => offer(what, subject, undo, true);
