/** Stops waiting for work that cannot be cancelled. */
export function withTimeLimit<T>(work: Promise<T>, ms: number, what: string): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`${what} did not answer in time`)), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
