/** What was understood from typed text, or why nothing was. */
export type Reading<T> = { value: T; error?: undefined } | { value?: undefined; error: string };
