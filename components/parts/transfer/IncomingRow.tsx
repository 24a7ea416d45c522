import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CheckRow } from '@/components/kit/CheckRow';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useRegion } from '@/lib/device/region';
import type { IncomingTrip, Problem } from '@/lib/formats/incoming';
import { factsOf } from '@/lib/formats/readable/facts';
import { firstLine } from '@/lib/rules/notes/plainWords';
import { counted } from '@/lib/rules/text/plain';

export function ProblemRow({ where, cause }: Problem) {
  return (
    <Text testID="import-problem" style={[type.caption, styles.still, styles.problem]}>{`${where}: ${cause}`}</Text>
  );
}

type Props = {
  trip: IncomingTrip;
  known: boolean;
  chosen: boolean;
  plannedDays: number;
  onToggle: (trip: IncomingTrip) => void;
};

/** A trip as it will be saved. One that the journal has already cannot be chosen. */
export const IncomingRow = memo(function IncomingRow({ trip, known, chosen, plannedDays, onToggle }: Props) {
  const locale = useRegion((region) => region.locale);
  const { fields, leftOut } = trip;
  const remark = known
    ? 'Already in your journal'
    : plannedDays > 0
      ? `Plans for ${counted(plannedDays, 'day')}`
      : leftOut;
  const notes = firstLine(fields.notes);
  const words = (
    <>
      <Text style={type.strong}>{fields.title}</Text>
      <Text style={type.meta}>
        {factsOf(fields, locale)
          .map(([, value]) => value)
          .join(' · ')}
      </Text>
      {notes !== '' && (
        <Text numberOfLines={1} style={type.meta}>
          {notes}
        </Text>
      )}
      {remark && <Text style={type.chip}>{remark}</Text>}
    </>
  );
  if (known) return <View style={styles.still}>{words}</View>;
  return (
    <CheckRow checked={chosen} onToggle={() => onToggle(trip)}>
      {words}
    </CheckRow>
  );
});

const styles = StyleSheet.create({ still: { paddingVertical: space.sm }, problem: { color: color.danger } });
