import { useCallback } from 'react';
import { Text } from 'react-native';
import { TripRow } from '@/components/parts/trip/TripRow';
import { type } from '@/constants/typeScale';
import { useLoaded } from '@/hooks/useLoaded';
import { usePalette } from '@/hooks/usePalette';
import { useRegion } from '@/lib/device/region';
import { loadMentions } from '@/lib/journal/mentions';
import { useJournal } from '@/lib/journal/store';
import { formatDay } from '@/lib/rules/dates/format';
import type { TripSummary } from '@/lib/rules/trips/summary';

/** A trip that only mentions the search words, with the words around them. Only rows on screen read their trip's text. */
export function MentionRow({ trip, words }: { trip: TripSummary; words: string[] }) {
  const { id } = trip;
  const { strong, tint } = usePalette();
  const locale = useRegion((region) => region.locale);
  const changes = useJournal((journal) => journal.changes);
  const { value, error } = useLoaded(
    useCallback(
      async (wanted) => ({ id, changes, found: await loadMentions(id, words, wanted) }),
      [id, words, changes],
    ),
  );
  // A recycled row must not show the words of the trip that it held before.
  const mentions = value?.id === id ? value.found : [];
  return (
    <TripRow trip={trip} opensAt={mentions.find((mention) => mention.date)?.date}>
      {mentions.length === 0 && <Text style={type.meta}>{error ?? ' '}</Text>}
      {mentions.map(({ label, date, before, match, after }, index) => (
        <Text key={index} numberOfLines={2} style={type.meta}>
          {`${label}${date ? `, ${formatDay(date, locale, 'noYear')}` : ''}: ${before}`}
          <Text style={[type.chip, { color: strong, backgroundColor: tint }]}>{match}</Text>
          {after}
        </Text>
      ))}
    </TripRow>
  );
}
