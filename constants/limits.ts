/** Text limits count code points, so an emoji is one character. */
export const LIMITS = {
  title: 80,
  description: 2000,
  notes: 10000,
  dayText: 10000,
  days: 2000,
  stops: 20,
  pastedPlan: 200_000,
  companions: 20,
  companionName: 40,
  addressPart: 300,
  query: 2000,
  photos: 200,
  assetId: 1024,
  photoName: 1024,
  stars: 5,
  budget: 999_999_999_999.99,
  placeResults: 5,
  barsPerDay: 3,
  backupBytes: 64 * 1024 * 1024,
  importBytes: 32 * 1024 * 1024,
  importTrips: 20_000,
  importColumns: 200,
  backupsKept: 5,
  /** A deleted trip waits for this many days, and until the app has been opened on so many others. */
  deletedDays: 30,
  deletedOpenings: 3,
  /** Each text keeps so many earlier versions, each for so many days. */
  versions: 20,
  versionDays: 30,
} as const;

export const TOO_MANY_PHOTOS = `A trip holds at most ${LIMITS.photos} photos`;
export const TOO_MANY_STOPS = `A day holds at most ${LIMITS.stops} stops`;
export const TOO_MANY_DAYS = 'A trip holds at most 2,000 written days';

/** Waits, in milliseconds. */
export const WAITS = {
  draft: 300,
  backup: 10_000,
  backupRetry: 30_000,
  folder: 30_000,
  addressPause: 300,
  addressTimeout: 8000,
  mapStyle: 6000,
  photo: 3000,
  photoRetry: 20_000,
  undo: 8000,
  toast: 4000,
} as const;
