import { useCallback } from 'react';
import { TripNotHere } from '@/components/parts/trip/TripNotHere';
import { Writer } from '@/components/screens/writer/Writer';
import { useLoaded } from '@/hooks/useLoaded';
import { openWriting } from '@/lib/journal/writing';
import { isDay } from '@/lib/rules/dates/day';
import type { TextTarget } from '@/lib/rules/days/days';

export type WriterRequest = { id: string; kind?: string; date?: string };

export function WriterScreen({ id: tripId, kind, date = '' }: WriterRequest) {
  const { value, error } = useLoaded(
    useCallback(async () => {
      const target: TextTarget =
        (kind === 'plan' || kind === 'diary') && isDay(date) ? { tripId, kind, date } : { tripId, kind: 'note' };
      return { target, session: await openWriting(target) };
    }, [tripId, kind, date]),
  );
  if (error) return <TripNotHere reason={error} />;
  return value && <Writer key={JSON.stringify(value.target)} {...value} />;
}
