import { create } from 'zustand';

/** The latest failure of work that no screen is waiting for. The shell shows it, and clears it. */
export const useFailure = create<{ failure: { what: string; error: unknown } | null }>(() => ({ failure: null }));

/** A `catch` handler for such work. */
export function recordFailure(what: string): (error: unknown) => void {
  return (error) => useFailure.setState({ failure: { what, error } });
}
