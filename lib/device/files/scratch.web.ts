/** A browser's pickers and downloads leave no copies with the app. */
export function sweepCache(): void {}
