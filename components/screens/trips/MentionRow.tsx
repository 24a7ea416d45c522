import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ruleAbove } from '@/components/kit/RuledRows';
import { Tappable } from '@/components/kit/Tappable';
import { TripRow } from '@/components/parts/trip/TripRow';
import { openTrip } from '@/components/shell/navigate';
import { size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { useRegion } from '@/lib/device/region';
import { mentionsQuery } from '@/lib/journal/mentions';
import { formatDay } from '@/lib/rules/dates/format';
import type { Mention } from '@/lib/rules/search/mention';
import { reasonOf } from '@/lib/rules/text/reason';
import type { TripSummary } from '@/lib/rules/trips/summary';

const AT_FIRST = 3;
/** Each "Show more" multiplies the excerpts by this, so that a year of diaries is a few taps away. */
const GROWTH = 4;
/** Excerpts line up with the row's words, past its gutter and tile. */
const INSET = space.md + size.tile + space.md;

function Excerpt({ mention: { label, date, before, match, after } }: { mention: Mention }) {
  const { strong, tint } = usePalette();
  const locale = useRegion((region) => region.locale);
  return (
    <Text numberOfLines={2} style={type.meta}>
      {`${label}${date ? `, ${formatDay(date, locale, 'noYear')}` : ''}: ${before}`}
      <Text style={[type.chip, { color: strong, backgroundColor: tint }]}>{match}</Text>
      {after}
    </Text>
  );
}

/** A trip that only mentions the search words, and under it each text that does. Only rows on screen read their trip's text. */
export function MentionRow({ trip, words }: { trip: TripSummary; words: string[] }) {
  const { id } = trip;
  const { strong } = usePalette();
  // A recycled row must show neither the words of the trip that it held before, nor as many of them.
  const [widened, setWidened] = useState({ id, words, limit: AT_FIRST });
  const limit = widened.id === id && widened.words === words ? widened.limit : AT_FIRST;
  const { data: found, error } = useQuery({
    ...mentionsQuery(id, words, limit),
    placeholderData: (last, query) => (query?.queryKey.includes(id) ? last : undefined),
  });
  const open = ({ date, word, label }: Mention): void =>
    openTrip(id, date, { find: [word, ...words.filter((other) => other !== word)].join(' '), label });
  const first = found?.texts[0];
  return (
    <>
      <TripRow trip={trip} onOpen={first && (() => open(first))}>
        {error && <Text style={type.meta}>{reasonOf(error)}</Text>}
        {found?.facts.map((mention) => (
          <Excerpt key={mention.label} mention={mention} />
        ))}
      </TripRow>
      {!found && !error && <View style={styles.awaited} />}
      {found?.texts.map((mention, index) => (
        <Tappable key={index} testID="mention" onPress={() => open(mention)} style={styles.line}>
          <Excerpt mention={mention} />
        </Tappable>
      ))}
      {found?.more && (
        <Tappable
          aria-label={`Show more mentions in ${trip.title}`}
          onPress={() => setWidened({ id, words, limit: limit * GROWTH })}
          style={styles.line}
        >
          <Text style={[type.chip, { color: strong }]}>Show more</Text>
        </Tappable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  awaited: { height: size.touch },
  line: {
    minHeight: size.touch,
    justifyContent: 'center',
    marginLeft: INSET,
    paddingRight: space.lg,
    paddingVertical: space.xs,
    ...ruleAbove,
  },
});
