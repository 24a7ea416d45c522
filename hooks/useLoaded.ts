import { useEffect, useState } from 'react';
import { reasonOf } from '@/lib/rules/text/reason';

export type Loaded<T> = { value?: T; error?: string; current: boolean };

/**
 * Runs a memoised loader whenever it changes. The last answer stays until the next arrives, marked as not `current`,
 * and an answer that was overtaken is dropped.
 */
export function useLoaded<T>(load: (wanted: () => boolean) => Promise<T>): Loaded<T> {
  const [answer, setAnswer] = useState<{ value?: T; error?: string; from?: unknown }>({});
  useEffect(() => {
    let wanted = true;
    load(() => wanted).then(
      (value) => wanted && setAnswer({ value, from: load }),
      (error) => wanted && setAnswer({ error: reasonOf(error), from: load }),
    );
    return () => {
      wanted = false;
    };
  }, [load]);
  return { value: answer.value, error: answer.error, current: answer.from === load };
}
