import { useState } from 'react';
import { explainFailure } from '@/components/kit/dialogs';
import { Card } from '@/components/kit/Section';
import { AddressSheet } from '@/components/parts/address/AddressSheet';
import { SleepingSwitch } from '@/components/parts/stops/SleepingSwitch';
import { offerPassingUndo } from '@/components/shell/undoOffers';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { addStop } from '@/lib/journal/stops';
import type { Day } from '@/lib/rules/dates/day';
import { beginAddress } from '@/lib/rules/places/addressWork';
import type { Place } from '@/lib/rules/trips/schema';

type Props = {
  tripId: string;
  date: Day;
  /** Opens with "Sleeping here" on, however it was last left. */
  asBed?: boolean;
  onClose: () => void;
};

/** The switch is remembered for this many trips. */
const REMEMBERED = 50;

function rememberSwitch(tripId: string, on: boolean): void {
  const others = usePreferences.getState().addingBeds.filter((id) => id !== tripId);
  setPreference('addingBeds', on ? [tripId, ...others].slice(0, REMEMBERED) : others);
}

/** Address Search for a day. What is picked is added at once. If that fails the sheet stays, with what was typed. */
export function AddStopSheet({ tripId, date, asBed, onClose }: Props) {
  const [overnight, setOvernight] = useState(() => asBed || usePreferences.getState().addingBeds.includes(tripId));
  const once = useOneAtATime();
  const add = async (place: Place): Promise<void> => {
    const undo = await addStop(tripId, date, { place, overnight });
    onClose();
    offerPassingUndo(overnight ? 'Bed added' : 'Stop added', place.label, undo);
  };
  const turn = (on: boolean): void => {
    setOvernight(on);
    rememberSwitch(tripId, on);
  };
  return (
    <AddressSheet
      first={beginAddress(null)}
      stopOf={tripId}
      onFinish={(place) => (place ? once(() => add(place)).catch(explainFailure('The stop was not added')) : onClose())}
    >
      <Card flush>
        <SleepingSwitch on={overnight} onChange={turn} />
      </Card>
    </AddressSheet>
  );
}
