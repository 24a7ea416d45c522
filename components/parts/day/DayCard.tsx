import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { Pencil, Plus } from '@/components/kit/icons';
import { Card } from '@/components/kit/Section';
import type { SeekIn } from '@/components/parts/text/seeking';
import { WrittenText } from '@/components/parts/text/WrittenText';
import { openWriter } from '@/components/shell/navigate';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useDay } from '@/hooks/useDay';
import { usePalette } from '@/hooks/usePalette';
import { useClock } from '@/lib/device/clock';
import { useDrafts } from '@/lib/journal/drafts';
import type { Day } from '@/lib/rules/dates/day';
import { DAY_PARTS } from '@/lib/rules/days/days';

/** How many days on either side are read along with one that comes into view. */
export const READ_AHEAD = 12;

const PARTS = [
  { kind: 'plan', label: 'Plan' },
  { kind: 'diary', label: 'Diary' },
] as const;

type Props = {
  tripId: string;
  date: Day;
  title: string;
  testID: string;
  /** One more button after the two for writing. */
  action?: ReactNode;
  /** Puts the `action` first, as the card's main one. */
  actionLeads?: boolean;
  /** What comes before the day's own texts. */
  opening?: ReactNode;
  seek?: SeekIn;
  children?: ReactNode;
};

/** A day's plan and diary. Its buttons come first, so that no length of text puts them out of reach. */
export function DayCard({ tripId, date, title, testID, action, actionLeads, opening, seek, children }: Props) {
  const day = useDay(tripId, date, READ_AHEAD);
  const isToday = useClock((clock) => clock.today === date);
  const { strong } = usePalette();
  const drafted = useDrafts(({ drafts }) =>
    DAY_PARTS.filter((kind) =>
      drafts.some((draft) => draft.kind === kind && draft.date === date && draft.tripId === tripId),
    ).join(' and '),
  );
  return (
    <Card flush testID={testID} style={[styles.card, isToday && { borderColor: strong }]}>
      <View style={styles.top}>
        <Text role="heading" style={[type.strong, styles.title, isToday && { color: strong }]}>
          {title}
        </Text>
        <ChipRow>
          {actionLeads && action}
          {PARTS.map(({ kind, label }) => (
            <Chip
              key={kind}
              icon={day?.[kind] ? Pencil : Plus}
              label={isToday ? `Write ${kind}` : label}
              name={`Write ${kind}`}
              filled={isToday && kind === 'diary' && !actionLeads}
              onPress={() => openWriter({ tripId, kind, date })}
            />
          ))}
          {!actionLeads && action}
        </ChipRow>
      </View>
      {drafted !== '' && (
        <Text style={[type.chip, styles.drafted, { color: strong }]}>{`Unsaved draft of the ${drafted}`}</Text>
      )}
      {opening}
      {PARTS.map(({ kind, label }) =>
        day?.[kind] ? (
          <View key={kind} style={styles.part}>
            <Text style={type.label}>{label}</Text>
            <WrittenText
              tripId={tripId}
              kind={kind}
              date={date}
              text={day[kind]}
              seek={seek?.label === label ? seek : undefined}
            />
          </View>
        ) : null,
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  title: { flexShrink: 1, paddingVertical: space.xs, fontSize: 15 },
  drafted: { paddingBottom: space.sm },
  part: { gap: space.xs, paddingVertical: space.sm },
});
