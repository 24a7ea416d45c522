// Invented road trips and their towns, as a backup file holds them.
import { aPlace, aTrip } from './trips';

export const aTown = (city, country, lat, lon) => aPlace(`${city}, ${country}`, { city, country, lat, lon });

export const SALZBURG = aTown('Salzburg', 'Austria', 47.8, 13.04);
export const HALLSTATT = aTown('Hallstatt', 'Austria', 47.56, 13.65);
export const BLED = aTown('Bled', 'Slovenia', 46.37, 14.11);
export const TRIESTE = aTown('Trieste', 'Italy', 45.65, 13.78);
export const ROVINJ = aTown('Rovinj', 'Croatia', 45.08, 13.64);

/** A day for each place, from 2 July 2026 on. */
export const daysAt = (places) =>
  places.map((place, index) => ({ date: `2026-07-0${index + 2}`, stops: [{ place, overnight: false }] }));

/** A memory that comes back to one town, and has no beds. */
export const ROAD_TRIP = {
  title: 'To the sea',
  startDate: '2026-07-01',
  endDate: '2026-07-12',
  place: SALZBURG,
  days: daysAt([BLED, BLED, TRIESTE, ROVINJ, BLED]),
};

/** Twelve days through three countries. Today in the screens' tests, 6 January, is the fifth. */
export const aRoadTrip = (fields) =>
  aTrip({
    title: 'Alps to the sea',
    startDate: '2027-01-02',
    endDate: '2027-01-13',
    place: SALZBURG,
    days: [
      { date: '2027-01-03', stops: [{ place: HALLSTATT, overnight: false }] },
      { date: '2027-01-04', plan: 'Days 3-5: Around the lake', stops: [{ place: BLED, overnight: true }] },
      { date: '2027-01-09', stops: [{ place: ROVINJ, overnight: true }] },
    ],
    ...fields,
  });
