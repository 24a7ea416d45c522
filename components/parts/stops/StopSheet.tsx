import { useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { Button } from '@/components/kit/Button';
import { explainFailure } from '@/components/kit/dialogs';
import { ArrowDown, ArrowUp, CalendarDays, NavigationIcon, Pencil } from '@/components/kit/icons';
import { OptionRow } from '@/components/kit/OptionRow';
import { RuledRows } from '@/components/kit/RuledRows';
import { Sheet, SheetFooter } from '@/components/kit/Sheet';
import { AddressSheet } from '@/components/parts/address/AddressSheet';
import { DayChooser } from '@/components/parts/day/DayChooser';
import { openInMaps } from '@/components/parts/stops/openInMaps';
import { SleepingSwitch } from '@/components/parts/stops/SleepingSwitch';
import { showOverlay } from '@/components/shell/overlays';
import { offerPassingUndo } from '@/components/shell/undoOffers';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useTrip } from '@/hooks/useTrip';
import { useRegion } from '@/lib/device/region';
import type { Undo } from '@/lib/journal/commit';
import { changeStop, removeStop, reorderStop, sendStop, type ShownStop } from '@/lib/journal/stops';
import type { Day } from '@/lib/rules/dates/day';
import { dayTitle } from '@/lib/rules/days/days';
import { firstLine } from '@/lib/rules/notes/plainWords';
import { fullAddress } from '@/lib/rules/places/address';
import { beginAddress, toManualEntry } from '@/lib/rules/places/addressWork';
import { nameOfPlace } from '@/lib/rules/stops/route';
import type { Place, TripDay } from '@/lib/rules/trips/schema';

type Props = { opened: ShownStop; count: number; onClose: () => void };

const describeDay = ({ stops, plan }: TripDay): string =>
  stops.map(({ place }) => nameOfPlace(place)).join(', ') || firstLine(plan);

/** All that can be done with one stop. Each change is saved at once. */
export function StopSheet({ opened, count, onClose }: Props) {
  const [shown, setShown] = useState(opened);
  const { date, index, stop } = shown;
  const { trip } = useTrip(shown.tripId);
  const locale = useRegion((region) => region.locale);
  const once = useOneAtATime();
  if (!trip) return null;

  const save = (what: string, change: () => Promise<Undo>, then: () => void, place = stop.place): void => {
    once(async () => {
      offerPassingUndo(what, place.label, await change());
      then();
    }).catch(explainFailure('Nothing was changed'));
  };
  const sleep = (overnight: boolean): void =>
    save(
      'Bed changed',
      () => changeStop(shown, { overnight }),
      () => setShown({ ...shown, stop: { ...stop, overnight } }),
    );
  const reorder = (to: number): void =>
    save(
      'Stop moved',
      () => reorderStop(shown, to),
      () => setShown({ ...shown, index: to }),
    );
  const send = (to: Day): void => {
    if (to !== date) save(`Moved to ${dayTitle(trip, to, locale)}`, () => sendStop(shown, to), onClose);
  };
  const reword = (): void => {
    const closeBoth = (): void => [close, onClose].forEach((end) => end());
    const finish = (place?: Place): void =>
      place ? save('Stop changed', () => changeStop(shown, { place }), closeBoth, place) : close();
    const close = showOverlay(() => <AddressSheet first={toManualEntry(beginAddress(stop.place))} onFinish={finish} />);
  };
  const chooseDay = (): void => {
    const outcome = "The stop goes after that day's others. If that day has a bed, it stays.";
    showOverlay((close) => (
      <DayChooser trip={trip} outcome={outcome} describe={describeDay} chosen={date} onChoose={send} onClose={close} />
    ));
  };

  return (
    <Sheet title={count > 1 ? `Stop ${index + 1} of ${count}` : 'Stop'} onClose={onClose}>
      <ScrollView>
        <Text selectable style={[type.strong, styles.words]}>
          {fullAddress(stop.place)}
        </Text>
        <Text style={[type.caption, styles.words, styles.day]}>
          {dayTitle(trip, date, locale) + (stop.place.lat === null ? ' · Not on the map' : '')}
        </Text>
        <RuledRows>
          <SleepingSwitch on={stop.overnight} onChange={sleep} />
          <OptionRow icon={NavigationIcon} label="Open in Maps" onPress={() => openInMaps(stop.place)} />
          <OptionRow icon={Pencil} label="Edit address" onPress={reword} />
          {count > 1 && (
            <OptionRow icon={ArrowUp} label="Move up" disabled={index === 0} onPress={() => reorder(index - 1)} />
          )}
          {count > 1 && (
            <OptionRow
              icon={ArrowDown}
              label="Move down"
              disabled={index === count - 1}
              onPress={() => reorder(index + 1)}
            />
          )}
          {(trip.startDate !== date || trip.endDate !== date) && (
            <OptionRow icon={CalendarDays} label="Move to another day" onPress={chooseDay} />
          )}
        </RuledRows>
      </ScrollView>
      <SheetFooter>
        <Button
          kind="danger"
          label="Remove stop"
          onPress={() => save('Stop removed', () => removeStop(shown), onClose)}
        />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.lg },
  day: { paddingTop: 2, paddingBottom: space.sm },
});
