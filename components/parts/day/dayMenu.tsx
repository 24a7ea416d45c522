import { Bed, CalendarMinus, CalendarPlus, MapPin } from '@/components/kit/icons';
import { type MenuAction, MoreMenu } from '@/components/kit/MoreMenu';
import { AddStopSheet } from '@/components/parts/stops/AddStopSheet';
import { notifyFailure } from '@/components/shell/notify';
import { showOverlay } from '@/components/shell/overlays';
import { offerPassingUndo } from '@/components/shell/undoOffers';
import { loadDayChoices, resizeTrip } from '@/lib/journal/resizeTrip';
import type { Day } from '@/lib/rules/dates/day';

/** `title` is the day's, as its card shows it. */
export async function openDayMenu(tripId: string, date: Day, title: string): Promise<void> {
  const choices = await loadDayChoices(tripId, date);
  const addStop = (asBed: boolean) => () =>
    showOverlay((close) => <AddStopSheet tripId={tripId} date={date} asBed={asBed} onClose={close} />);
  const resize = (how: 'insert' | 'remove', what: string, subject: string) => () =>
    resizeTrip(tripId, date, how).then(
      (undo) => offerPassingUndo(what, subject, undo),
      notifyFailure('Nothing was changed'),
    );

  const outcome = choices.lostBed
    ? `${choices.lostBed.label} is no longer a bed, since the day that it joined has one`
    : 'Any plan and stops joined the day beside it';

  const actions: MenuAction[] = [
    { label: 'Add stop', icon: MapPin, run: addStop(false) },
    { label: 'Add a bed', icon: Bed, run: addStop(true) },
  ];
  if (choices.insert)
    actions.push({
      label: 'Insert a day',
      icon: CalendarPlus,
      run: resize('insert', 'Day inserted', `After ${title}`),
    });
  if (choices.remove)
    actions.push({
      label: 'Remove this day',
      icon: CalendarMinus,
      danger: true,
      run: resize('remove', 'Day removed', outcome),
    });
  showOverlay((close) => <MoreMenu about={title} actions={actions} onClose={close} />);
}
