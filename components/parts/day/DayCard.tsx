import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { Ellipsis, Pencil, Plus } from '@/components/kit/icons';
import { RoundButton } from '@/components/kit/RoundButton';
import { Card } from '@/components/kit/Section';
import { openDayMenu } from '@/components/parts/day/dayMenu';
import { DayText, SpanPlan } from '@/components/parts/day/DayText';
import { StopRows } from '@/components/parts/stops/StopRows';
import type { SeekIn } from '@/components/parts/text/seeking';
import { openWriter } from '@/components/shell/navigate';
import { notifyFailure } from '@/components/shell/notify';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { READ_AHEAD, useDay } from '@/hooks/useDay';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { usePalette } from '@/hooks/usePalette';
import { useClock } from '@/lib/device/clock';
import { useDrafts } from '@/lib/journal/drafts';
import type { Day } from '@/lib/rules/dates/day';
import { DAY_PARTS } from '@/lib/rules/days/days';

const LABELS = { plan: 'Plan', diary: 'Diary' };

type Props = {
  tripId: string;
  date: Day;
  title: string;
  testID: string;
  /** One more button beside the two for writing. It comes first, as the card's main one, if it `actionLeads`. */
  action?: ReactNode;
  actionLeads?: boolean;
  /** What comes before the day's stops, and what follows them. */
  opening?: ReactNode;
  afterStops?: ReactNode;
  seek?: SeekIn;
  children?: ReactNode;
};

function DraftNote({ tripId, date }: Pick<Props, 'tripId' | 'date'>) {
  const { strong } = usePalette();
  const drafted = useDrafts(({ drafts }) =>
    DAY_PARTS.filter((kind) =>
      drafts.some((draft) => draft.kind === kind && draft.date === date && draft.tripId === tripId),
    ).join(' and '),
  );
  return (
    drafted !== '' && (
      <Text style={[type.chip, styles.drafted, { color: strong }]}>{`Unsaved draft of the ${drafted}`}</Text>
    )
  );
}

/** A day's stops, plan and diary. Its buttons come first, so that no length of text puts them out of reach. */
export function DayCard({
  tripId,
  date,
  title,
  testID,
  action,
  actionLeads,
  opening,
  afterStops,
  seek,
  children,
}: Props) {
  const day = useDay(tripId, date, READ_AHEAD);
  const isToday = useClock((clock) => clock.today === date);
  const { strong } = usePalette();
  const once = useOneAtATime();
  const openMenu = (): unknown =>
    once(() => openDayMenu(tripId, date, title)).catch(notifyFailure('The day could not be read'));
  const textOf = (kind: keyof typeof LABELS): ReactNode =>
    day && (
      <DayText
        tripId={tripId}
        day={day}
        kind={kind}
        label={LABELS[kind]}
        seek={seek?.label === LABELS[kind] ? seek : undefined}
      />
    );
  return (
    <Card flush testID={testID} style={[styles.card, isToday && { borderColor: strong }]}>
      <View style={styles.top}>
        <View style={styles.heading}>
          <Text role="heading" style={[type.strong, styles.title, isToday && { color: strong }]}>
            {title}
          </Text>
          <ChipRow>
            {actionLeads && action}
            {DAY_PARTS.map((kind) => (
              <Chip
                key={kind}
                icon={day?.[kind] ? Pencil : Plus}
                label={isToday ? `Write ${kind}` : LABELS[kind]}
                name={`Write ${kind}`}
                filled={isToday && kind === 'diary' && !actionLeads}
                onPress={() => openWriter({ tripId, kind, date })}
              />
            ))}
            {!actionLeads && action}
          </ChipRow>
        </View>
        <RoundButton bare label="Day actions" icon={Ellipsis} onPress={openMenu} />
      </View>
      <DraftNote tripId={tripId} date={date} />
      {opening}
      {day && <StopRows tripId={tripId} day={day} night={isToday ? 'Tonight' : 'Sleeping here'} />}
      {afterStops}
      {day?.plan === '' ? <SpanPlan tripId={tripId} date={date} /> : textOf('plan')}
      {textOf('diary')}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: space.xs },
  // The menu's button has no circle, so its target reaches into the card's padding.
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  title: { flexShrink: 1, paddingTop: 11, paddingBottom: 2, alignSelf: 'flex-start', fontSize: 15 },
  drafted: { paddingBottom: space.sm },
});
