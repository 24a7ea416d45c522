import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { CheckRow } from '@/components/kit/CheckRow';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { Notice } from '@/components/kit/Notice';
import { SheetFooter } from '@/components/kit/Sheet';
import { goBack } from '@/components/shell/navigate';
import { offerUndo } from '@/components/shell/undoOffers';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import { splitPlan } from '@/lib/formats/plan/split';
import { addPlan } from '@/lib/journal/addPlan';
import { formatSpan } from '@/lib/rules/dates/format';
import { type DayPart, dayTitle, stretchedOver } from '@/lib/rules/days/days';
import { firstLine, plainWords } from '@/lib/rules/notes/plainWords';
import { counted } from '@/lib/rules/text/plain';
import { reasonOf } from '@/lib/rules/text/reason';
import type { Trip } from '@/lib/rules/trips/schema';
import { statusOn } from '@/lib/rules/trips/status';

/** Without `pasted` it is the trip's notes that are split. `children` go under the main button. */
type Props = { trip: Trip; pasted?: string; onAdded?: () => void; children?: ReactNode };

const NOTES_SHOWN = 1500;

function Part({ label, text, lines }: { label: string; text: string; lines?: number }) {
  return (
    <View testID="plan-part">
      <Text style={type.label}>{label}</Text>
      <Text numberOfLines={lines} style={type.body}>
        {text}
      </Text>
    </View>
  );
}

/** What a text gives each day and the notes, and the choices of how to take it. */
export function PlanPreview({ trip: opened, pasted, onAdded, children }: Props) {
  const [trip] = useState(opened);
  const { today } = useClock();
  const { locale } = useRegion();
  const sorting = pasted === undefined;
  const plan = useMemo(
    () => splitPlan(pasted ?? trip.notes, { trip, locale, today, insideOnly: sorting }),
    [pasted, trip, locale, today, sorting],
  );
  const [part, setPart] = useState<DayPart>(statusOn(today, trip) === 'memory' ? 'diary' : 'plan');
  const [replacing, setReplacing] = useState(false);
  const [stretching, setStretching] = useState(false);
  const [failure, setFailure] = useState<string>();
  const once = useOneAtATime();
  const wider = stretchedOver(trip, plan.days);
  const stretchTo = stretching ? wider : undefined;

  const add = async (): Promise<void> => {
    const undo = await addPlan(trip.id, plan, {
      part,
      replace: replacing && part === 'plan',
      stretchTo,
      fromNotes: sorting ? trip.notes : undefined,
    });
    onAdded?.();
    goBack();
    offerUndo(`Added to ${plan.days.length > 0 ? counted(plan.days.length, 'day') : 'the notes'}`, trip.title, undo);
  };

  const choices = (
    <View>
      <ChipRow choiceOf="Take it as">
        <Chip choice label="Plans" filled={part === 'plan'} onPress={() => setPart('plan')} />
        <Chip choice label="Diary" filled={part === 'diary'} onPress={() => setPart('diary')} />
      </ChipRow>
      {part === 'plan' && (
        <CheckRow checked={replacing} onToggle={() => setReplacing(!replacing)}>
          <Text style={type.body}>Replace the plans of these days</Text>
        </CheckRow>
      )}
      {wider && (
        <CheckRow checked={stretching} onToggle={() => setStretching(!stretching)}>
          <Text style={type.body}>{`Stretch the trip to ${formatSpan(wider.startDate, wider.endDate, locale)}`}</Text>
        </CheckRow>
      )}
    </View>
  );
  const notes = plainWords(plan.notes.slice(0, NOTES_SHOWN), 'labels only').replace(/\n\s*/g, '\n').trim();
  return (
    <>
      <FlatList
        tabIndex={0}
        data={plan.days}
        keyExtractor={({ date }) => date}
        initialNumToRender={20}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          plan.days.length > 0 ? (
            choices
          ) : (
            <Notice message='No days were found. A day begins with a line such as "Day 1" or a date.' />
          )
        }
        renderItem={({ item }) => (
          <Part lines={2} label={dayTitle(stretchTo ?? trip, item.date, locale)} text={firstLine(item.text)} />
        )}
        ListFooterComponent={
          plan.notes ? (
            <Part label="Left for Notes" text={plan.notes.length > NOTES_SHOWN ? `${notes}…` : notes} />
          ) : null
        }
      />
      <SheetFooter error={failure}>
        <Button
          kind="primary"
          label="Add to trip"
          onPress={() => once(add).catch((error) => setFailure(`Nothing was added. ${reasonOf(error)}`))}
        />
        {children}
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg } });
