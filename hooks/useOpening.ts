import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { reasonIn } from '@/lib/rules/text/reason';

/** What a form starts from. It is read once for each visit and `request`, so no change to the journal resets the form. */
export function useOpening<T>(request: unknown, open: () => Promise<T>): { opened?: T; error?: string } {
  const { data, error } = useQuery({ queryKey: ['opening', useId(), request], queryFn: open });
  return { opened: data, error: reasonIn(error) };
}
