/** The state of the imaginary phone behind the fakes in test/fakes. Tests set it up and look into it. */
export const phone = {};

/** What goes with the app when it is removed. */
export function uninstall() {
  Object.assign(phone, {
    /** The database that was opened last, and the others by name. */
    database: null,
    databases: new Map(),
    preferences: new Map(),
    // A folder that the user picked is not the app's.
    files: new Map([...phone.files].filter(([uri]) => uri.startsWith('content://'))),
    directories: new Set(),
    excluded: new Set(),
  });
}

export function resetPhone() {
  phone.files = new Map();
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
      backgroundTasks: 0,
    },
    /** Photo id to `{ shared, createdAt, name }`. */
    photos: new Map(),
    photoAccess: 'undetermined',
    photoAnswer: 'all',
    photoLookUps: [],
    photoPicks: [],
    pickerDelay: 0,
    geocoder: { hits: [], address: null, error: null, reverseError: null, sent: [], permitted: true },
    writeError: null,
    /** Awaited before each change to the backup folder. */
    beforeWrite: null,
    pickedFolder: 'content://com.android.externalstorage.documents/tree/primary%3ATrips',
    folderWalks: 0,
    failingQueries: 0,
    tearCopy: false,
    /** Android's open date dialog. */
    dateDialog: null,
    haptics: [],
    pickedDocument: null,
    shared: [],
    mapbox: [],
  });
}

resetPhone();
