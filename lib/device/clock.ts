import { getCalendars } from 'expo-localization';
import isEqual from 'fast-deep-equal';
import { create } from 'zustand';
import { readRegion, useRegion } from '@/lib/device/region';
import type { Day } from '@/lib/rules/dates/day';
import { timeInZone } from '@/lib/rules/dates/format';

/** In the `smallHours` the evening that someone writes about is yesterday's. */
type Clock = { today: Day; smallHours: boolean; zone: string | undefined };

const NIGHT_ENDS_AT = 4;
const MINUTE = 60_000;

const [EARLIEST, LATEST] = [Date.UTC(1000, 1, 1), Date.UTC(9999, 10, 1)];

/** The device's clock, held within the years that a day and a backup file can be written in. */
function readInstant(): Date {
  return new Date(Math.min(Math.max(Date.now(), EARLIEST), LATEST));
}

export const timestamp = (): string => readInstant().toISOString();

function clockIn(zone: string | undefined): Clock {
  const { day, hour } = timeInZone(readInstant(), zone);
  return { zone, today: day, smallHours: hour < NIGHT_ENDS_AT };
}

/** Hermes keeps the zone that it started in, so the zone is asked of the system each time. */
function readClock(): Clock {
  try {
    return clockIn(getCalendars()[0].timeZone ?? undefined);
  } catch {
    // Intl refuses a few names that systems report, such as Android's "GMT+05:30".
    return clockIn(undefined);
  }
}

/** Today on this device. Everything that shows a status reads it from here. */
export const useClock = create<Clock>(readClock);

export function refreshClock(): void {
  const [clock, region] = [readClock(), readRegion()];
  if (!isEqual(clock, useClock.getState())) useClock.setState(clock);
  if (!isEqual(region, useRegion.getState())) useRegion.setState(region);
}

/** Refreshes on each whole minute, which meets midnight in every zone and notices a new zone or a reset clock. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    refreshClock();
  };
  tick();
  return () => clearTimeout(timer);
}
