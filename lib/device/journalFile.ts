import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser cannot rename a database, so a damaged file stays where it is and the journal moves on to the next number.
const KEY = 'journalNumber';

export const journalFileName = (number: number): string => (number === 1 ? 'journal.db' : `journal-${number}.db`);

/** Unlike a preference, this has no default to fall back on if it cannot be read: that would open another journal. */
export async function readJournalNumber(): Promise<number> {
  return Number((await AsyncStorage.getItem(KEY)) ?? 1);
}

export function storeJournalNumber(number: number): Promise<void> {
  return AsyncStorage.setItem(KEY, String(number));
}
