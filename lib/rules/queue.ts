export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in the order given. A failed job does not stop the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => (last = last.then(job, job));
}

/** Told how far long work has come, from 0 to 1. */
export type Progress = (fraction: number) => void;

export function* inBatches<T>(items: T[], size: number): Generator<[batch: T[], start: number]> {
  for (let start = 0; start < items.length; start += size) yield [items.slice(start, start + size), start];
}

/** Long work that stops often to say how far it has come, from 0 to 1, so that it can be done a slice at a time. */
export type Steps<T> = Generator<number, T>;
