import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { useRegion } from '@/lib/device/region';
import { stayInWords } from '@/lib/formats/readable/route';
import { formatDay } from '@/lib/rules/dates/format';
import { nameOfPlace, type Stay } from '@/lib/rules/stops/route';
import { someOf } from '@/lib/rules/text/plain';

const AT_FIRST = 8;
const VISITS_NAMED = 6;

function StayLine({ stay, isLast }: { stay: Stay; isLast: boolean }) {
  const { strong } = usePalette();
  const locale = useRegion((region) => region.locale);
  const visits = someOf([...new Set(stay.visits.map(nameOfPlace))], VISITS_NAMED);
  const second = [`From ${formatDay(stay.from, locale, 'inTrip')}`, stay.place && visits && `Stops: ${visits}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <View testID="route-stay" style={styles.stay}>
      <View style={styles.rail}>
        <View
          style={[styles.dot, { borderColor: strong }, stay.place && stay.nights > 0 && { backgroundColor: strong }]}
        />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !isLast && styles.apart]}>
        <Text style={type.strong}>{stayInWords(stay) || visits}</Text>
        <Text style={type.meta}>{second}</Text>
      </View>
    </View>
  );
}

/** A trip from bed to bed, with the places that it passed under each. */
export function RouteTimeline({ stays }: { stays: Stay[] }) {
  const [whole, setWhole] = useState(false);
  const shown = whole ? stays : stays.slice(0, AT_FIRST);
  return (
    <View>
      {shown.map((stay, index) => (
        <StayLine key={index} stay={stay} isLast={index === stays.length - 1} />
      ))}
      {shown.length < stays.length && (
        <Button
          kind="link"
          label={`Show the whole route (${stays.length - shown.length} more)`}
          onPress={() => setWhole(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stay: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: 5 },
  dot: { width: 12, height: 12, borderRadius: corner.pill, borderWidth: 2 },
  line: { flex: 1, width: 2, backgroundColor: color.outline },
  words: { flex: 1 },
  apart: { paddingBottom: space.md },
});
