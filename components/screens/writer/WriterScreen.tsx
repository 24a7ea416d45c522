import { TripNotHere } from '@/components/parts/trip/TripNotHere';
import { Writer } from '@/components/screens/writer/Writer';
import { useOpening } from '@/hooks/useOpening';
import { openWriting } from '@/lib/journal/writing';
import { isDay } from '@/lib/rules/dates/day';
import type { TextTarget } from '@/lib/rules/days/days';

export type WriterRequest = { id: string; kind?: string; date?: string };

export function WriterScreen({ id: tripId, kind, date = '' }: WriterRequest) {
  const target: TextTarget =
    (kind === 'plan' || kind === 'diary') && isDay(date) ? { tripId, kind, date } : { tripId, kind: 'note' };
  const { opened, error } = useOpening(target, () => openWriting(target));
  if (error) return <TripNotHere reason={error} />;
  return opened && <Writer key={JSON.stringify(target)} target={target} session={opened} />;
}
