import { useMemo, useState } from 'react';
import { confirmDeletion } from '@/components/kit/dialogs';
import { CopyPlus, Ellipsis, Pencil, ShareIcon, Trash } from '@/components/kit/icons';
import { MoreMenu, type MenuAction } from '@/components/kit/MoreMenu';
import { InnerPage } from '@/components/kit/Page';
import { RoundButton } from '@/components/kit/RoundButton';
import { ViewSwitch } from '@/components/kit/ViewSwitch';
import { MarkedWords } from '@/components/parts/text/seeking';
import { offerExport } from '@/components/parts/transfer/ExportSheet';
import { TripNotHere } from '@/components/parts/trip/TripNotHere';
import { DaysView } from '@/components/screens/detail/DaysView';
import { Overview } from '@/components/screens/detail/Overview';
import { type FindRequest, goBack, openEditor } from '@/components/shell/navigate';
import { notifyFailure } from '@/components/shell/notify';
import { showOverlay } from '@/components/shell/overlays';
import { offerUndo } from '@/components/shell/undoOffers';
import { LIMITS } from '@/constants/limits';
import { useTrip } from '@/hooks/useTrip';
import { useClock } from '@/lib/device/clock';
import { deleteTrip } from '@/lib/journal/recentlyDeleted';
import { type Day, isDay } from '@/lib/rules/dates/day';
import type { ShownTrip } from '@/lib/rules/stops/route';
import { queryWords } from '@/lib/rules/text/fold';
import type { Trip } from '@/lib/rules/trips/schema';
import { covers } from '@/lib/rules/trips/status';

const VIEWS = ['Overview', 'Days'] as const;

async function confirmDelete({ id, title }: Trip): Promise<void> {
  const message = `"${title}" waits in Recently deleted, in Settings, for ${LIMITS.deletedDays} days. Its photos stay in your library.`;
  if (!(await confirmDeletion('Delete this trip?', message))) return;
  goBack();
  offerUndo('Trip deleted', title, await deleteTrip(id));
}

function TripPage({ trip, day, find = '', label = '' }: { trip: ShownTrip; day?: Day } & Partial<FindRequest>) {
  const marked = useMemo(() => queryWords(String(find)), [find]);
  // The page goes to the word once, and is then the reader's to scroll.
  const [arrived, setArrived] = useState(false);
  const goal =
    arrived || marked.length === 0 ? undefined : { word: marked[0], label, onReached: () => setArrived(true) };
  const [view, setView] = useState(VIEWS[day ? 1 : 0]);
  const [scrolled, setScrolled] = useState(false);
  const ongoing = useClock(({ today }) => covers(trip, today));
  const actions: MenuAction[] = [
    { label: 'Plan again', icon: CopyPlus, run: () => openEditor({ again: trip.id }) },
    { label: 'Export trip', icon: ShareIcon, run: () => offerExport(trip.id) },
    {
      label: 'Delete',
      icon: Trash,
      danger: true,
      run: () => confirmDelete(trip).catch(notifyFailure('The trip was not deleted')),
    },
  ];
  return (
    <InnerPage
      title={ongoing || scrolled || view === 'Days' ? trip.title : 'Trip'}
      echo={view === 'Overview'}
      actions={
        <>
          <RoundButton label="Edit" icon={Pencil} onPress={() => openEditor({ id: trip.id })} />
          <RoundButton
            label="More actions"
            icon={Ellipsis}
            onPress={() => showOverlay((close) => <MoreMenu actions={actions} onClose={close} />)}
          />
        </>
      }
    >
      <ViewSwitch
        views={VIEWS}
        shown={view}
        onShow={(next) => {
          setView(next);
          setScrolled(false);
          setArrived(true);
        }}
      />
      <MarkedWords value={marked}>
        {view === 'Days' ? (
          <DaysView key={trip.startDate} trip={trip} day={day} goal={goal} />
        ) : (
          <Overview trip={trip} goal={goal} onScrolled={setScrolled} />
        )}
      </MarkedWords>
    </InnerPage>
  );
}

export type DetailRequest = { id: string; day?: string } & Partial<FindRequest>;

export function DetailScreen({ id, day = '', find, label }: DetailRequest) {
  const { trip, error } = useTrip(id);
  if (trip) return <TripPage key={id} trip={trip} day={isDay(day) ? day : undefined} find={find} label={label} />;
  return trip === null || error ? <TripNotHere reason={error} /> : null;
}
