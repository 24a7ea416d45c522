import { useCallback, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/components/kit/Tappable';
import { TripRow } from '@/components/parts/trip/TripRow';
import { openTrip } from '@/components/shell/navigate';
import { color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useLoaded } from '@/hooks/useLoaded';
import { usePalette } from '@/hooks/usePalette';
import { useRegion } from '@/lib/device/region';
import { loadMentions } from '@/lib/journal/mentions';
import { useJournal } from '@/lib/journal/store';
import { formatDay } from '@/lib/rules/dates/format';
import type { Mention } from '@/lib/rules/search/mention';
import type { TripSummary } from '@/lib/rules/trips/summary';

const AT_FIRST = 3;
/** Each "Show more" multiplies the excerpts by this, so that a year of diaries is a few taps away. */
const GROWTH = 4;
/** Excerpts line up with the row's words, past its gutter and tile. */
const INSET = space.lg + 40 + space.md;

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
  const changes = useJournal((journal) => journal.changes);
  // A recycled row must show neither the words of the trip that it held before, nor as many of them.
  const [widened, setWidened] = useState({ id, words, limit: AT_FIRST });
  const limit = widened.id === id && widened.words === words ? widened.limit : AT_FIRST;
  const { value, error } = useLoaded(
    useCallback(
      async (wanted) => ({ id, changes, found: await loadMentions(id, words, limit, wanted) }),
      [id, words, limit, changes],
    ),
  );
  const found = value?.id === id ? value.found : null;
  const open = ({ date, word, label }: Mention): void =>
    openTrip(id, date, { find: [word, ...words.filter((other) => other !== word)].join(' '), label });
  const first = found?.texts[0];
  return (
    <>
      <TripRow trip={trip} onOpen={first && (() => open(first))}>
        {error !== undefined && <Text style={type.meta}>{error}</Text>}
        {found?.facts.map((mention) => (
          <Excerpt key={mention.label} mention={mention} />
        ))}
      </TripRow>
      {!found && error === undefined && <View style={styles.awaited} />}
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
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: color.outline,
  },
});
