/** The state of the imaginary iPhone behind the fakes in test/fakes. Tests set it up and look into it. */
export const phone = {};

/** What goes with the app when it is removed. */
export function uninstall() {
  Object.assign(phone, {
    database: null,
    preferences: new Map(),
    files: new Map(),
    directories: new Set(),
    excluded: new Set(),
  });
}

export function resetPhone() {
  uninstall();
  Object.assign(phone, {
    locale: 'en-US',
    currency: 'USD',
    zone: 'America/Los_Angeles',
    firstWeekday: 1,
    online: true,
    freeBytes: 1e10,
    /** Called before each SQL statement, to watch it or to throw. */
    onSql: null,
    iCloud: {
      signedIn: true,
      full: false,
      uploads: true,
      files: new Map(),
      downloads: [],
      writeError: null,
      backgroundTasks: 0,
    },
    /** Photo id to `{ shared, createdAt, name }`. */
    photos: new Map(),
    photoAccess: 'undetermined',
    photoAnswer: 'all',
    photoLookUps: [],
    photoPicks: [],
    geocoder: { hits: [], address: null, error: null, reverseError: null, sent: [], permitted: false },
    pickedFolder: null,
    pickedDocument: null,
    shared: [],
    mapbox: [],
  });
}

resetPhone();
