let granted: Promise<boolean> | undefined;

/** Asks the browser not to clear the journal when space runs low. It may ask the user, so nothing waits for it. */
export async function prepareStorage(): Promise<void> {
  granted = navigator.storage?.persist().catch(() => false);
}

export const isStorageLasting = async (): Promise<boolean> => (await granted) ?? false;
