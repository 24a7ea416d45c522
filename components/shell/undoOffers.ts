import { create } from 'zustand';
import { notifyFailure } from '@/components/shell/notify';
import { WAITS } from '@/constants/limits';
import { announce } from '@/lib/device/announce';

type Offer = { id: number; what: string; subject: string; take: () => void };

/** Each offer stands for its full time, whatever is shown after it. */
export const useUndoOffers = create<{ offers: Offer[] }>(() => ({ offers: [] }));

let made = 0;

/** Says what was done and to what, as in "Trip deleted" and "Rome", with a button that takes it back. */
export function offerUndo(what: string, subject: string, undo: () => Promise<unknown>): void {
  const id = made++;
  const withdraw = (): void =>
    useUndoOffers.setState(({ offers }) => ({ offers: offers.filter((offer) => offer.id !== id) }));
  const take = (): void => {
    withdraw();
    undo().catch(notifyFailure('That could not be undone'));
  };
  useUndoOffers.setState(({ offers }) => ({ offers: [{ id, what, subject, take }, ...offers] }));
  setTimeout(withdraw, WAITS.undo);
  announce(`${what}: ${subject}`);
}

export function withdrawUndoOffers(): void {
  useUndoOffers.setState({ offers: [] });
}
