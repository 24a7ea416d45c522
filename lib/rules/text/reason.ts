/** What SQLite, the two systems and browsers say, and what that means for the user. */
const KNOWN: [sign: RegExp, advice: string][] = [
  [
    /disk is full|ENOSPC|enough space|out of space|exceed.* quota/i,
    'This device is out of storage space. Free some, then try again',
  ],
  [/disk image is malformed|not a database|malformed database/i, "The journal's file is damaged"],
  [
    /disk I\/O error|unable to open database|database is locked/i,
    'The storage did not answer. Restart the app, then try again',
  ],
  [
    /SecurityException|permission deni|missing .*permission|t have permission|EACCES|read.?only/i,
    'The system refused access. Check what the app is allowed in system settings',
  ],
  [/offline|network (error|connection)|load representation/i, 'That needs a connection. Try again when you are online'],
];

const CAUSE = '→ Caused by: ';
/** Expo wraps a native error in the names of its call and its classes, and on iOS adds its place in the source. */
const WRAPPING = /^(?:[\w.$]*(?:Error|Exception|Unavailable): |Error code \S*: )+| \(at \S+:\d+\)/g;

/** Everything that an error says, for telling errors apart. */
export const fullReasonOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** What went wrong, in words for the user. The app's own messages pass as they are. */
export function reasonOf(error: unknown): string {
  const full = fullReasonOf(error);
  const root = full.split(CAUSE).pop()?.replace(WRAPPING, '') ?? full;
  // A message that quotes the user's text is the app's own, whatever that text says.
  if (root === full && full.includes('"')) return full;
  const advice = KNOWN.find(([sign]) => sign.test(full))?.[1];
  const isDebugText = root !== full && /:\/\/|\w\.\w+\.\w|[a-z][A-Z]\w+[A-Z]|\bn(ull|il)\b/.test(root);
  return advice ?? (isDebugText ? 'The phone could not do that. Try again, and restart the app if it goes on' : root);
}

/** The same for a query's `error`, which is null while there is none. */
export const reasonIn = (error: Error | null): string | undefined => (error ? reasonOf(error) : undefined);
