import { aPlace, aTrip } from './trips';

const town = (city, country, countryCode, lat, lon) =>
  aPlace(`${city}, ${country}`, { city, country, countryCode, lat, lon });

export const SALZBURG = town('Salzburg', 'Austria', 'AT', 47.8, 13.04);
export const HALLSTATT = town('Hallstatt', 'Austria', 'AT', 47.56, 13.65);
export const BLED = town('Bled', 'Slovenia', 'SI', 46.37, 14.11);
export const ROVINJ = town('Rovinj', 'Croatia', 'HR', 45.08, 13.64);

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
