import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useId, useMemo, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { explainFailure, withProgress } from '@/components/kit/dialogs';
import { CalendarDays, FileDown } from '@/components/kit/icons';
import { Sheet, SheetFooter } from '@/components/kit/Sheet';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { IncomingRow, ProblemRow } from '@/components/parts/transfer/IncomingRow';
import { SpreadsheetChoices } from '@/components/parts/transfer/SpreadsheetChoices';
import { showTrips } from '@/components/shell/navigate';
import { showOverlay } from '@/components/shell/overlays';
import { offerUndo } from '@/components/shell/undoOffers';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { chooseFile } from '@/lib/device/files/transfer';
import { plansFrom } from '@/lib/formats/calendar/plans';
import { identityOf, type IncomingTrip } from '@/lib/formats/incoming';
import { useJournal } from '@/lib/journal/store';
import { counted, someOf } from '@/lib/rules/text/plain';
import { reasonIn } from '@/lib/rules/text/reason';
import { type ImportReading, importTrips, readImport, readSpreadsheetWith } from '@/lib/transfer/importTrips';

const REFUSED = 'Nothing was imported';

function ImportSheet({ first, onClose }: { first: ImportReading; onClose: () => void }) {
  const [changed, setChanged] = useState<Parameters<typeof readSpreadsheetWith>>();
  const [table, answers] = changed ?? [];
  const {
    data: reading = first,
    isFetching,
    error,
  } = useQuery({
    queryKey: ['import', useId(), table?.columns, answers],
    queryFn: changed ? (): Promise<ImportReading> => readSpreadsheetWith(...changed) : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const [withPlans, setWithPlans] = useState(true);
  // By title and dates, so that a choice outlasts another reading of the file.
  const [flipped, setFlipped] = useState<string[]>([]);
  const flip = useCallback(({ identity }: IncomingTrip) => {
    setFlipped((all) => (all.includes(identity) ? all.filter((other) => other !== identity) : [...all, identity]));
  }, []);

  const { trips: journal, loaded } = useJournal();
  const known = useMemo(() => {
    const present = new Set(journal.map(identityOf));
    return new Set(reading.trips.filter(({ identity }) => present.has(identity)));
  }, [journal, reading]);
  const { chosen, events, plans } = useMemo(() => {
    const picked = reading.trips.filter(
      (trip) => !known.has(trip) && Boolean(trip.leftOut) === flipped.includes(trip.identity),
    );
    const lines = reading.kind === 'calendar' && withPlans ? reading.events : [];
    return { chosen: picked, events: lines, plans: plansFrom(lines, picked) };
  }, [reading, known, flipped, withPlans]);
  const items = useMemo(() => [...reading.problems, ...reading.trips], [reading]);

  const save = async (): Promise<void> => {
    const undo = await withProgress(FileDown, 'Importing', (report) => importTrips(chosen, events, report));
    onClose();
    offerUndo(
      `Imported ${counted(chosen.length, 'trip')}`,
      someOf(
        chosen.map(({ fields }) => fields.title),
        1,
      ),
      undo,
    );
    showTrips();
  };

  const tally = [
    `${counted(chosen.length, 'trip')} to import`,
    known.size > 0 && `${known.size} already in your journal`,
    reading.problems.length > 0 && `${reading.problems.length} with a problem`,
    reading.kind === 'calendar' && reading.repeating > 0 && `${counted(reading.repeating, 'repeating event')} skipped`,
    reading.kind === 'calendar' && reading.cancelled > 0 && `${counted(reading.cancelled, 'cancelled event')} skipped`,
  ];
  const answered = reading.kind === 'calendar' || reading.ready;
  const header = (
    <>
      {reading.kind === 'spreadsheet' ? (
        <SpreadsheetChoices reading={reading} onChange={(...next) => setChanged(next)} />
      ) : (
        <View style={styles.flush}>
          <SwitchRow
            icon={CalendarDays}
            label="Events as plans"
            hint="An event within a trip becomes a line of that day's plan"
            on={withPlans}
            onChange={setWithPlans}
          />
        </View>
      )}
      <Text accessibilityLiveRegion="polite" style={[type.label, styles.tally]}>
        {answered ? tally.filter(Boolean).join(' · ') : 'Answer the question above to go on'}
      </Text>
    </>
  );
  return (
    <Sheet title="Trips in this file" closeLabel="Cancel" onClose={onClose}>
      <FlatList
        data={items}
        extraData={plans}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item }) =>
          'cause' in item ? (
            <ProblemRow {...item} />
          ) : (
            <IncomingRow
              trip={item}
              known={known.has(item)}
              chosen={plans.has(item)}
              plannedDays={plans.get(item)?.length ?? 0}
              onToggle={flip}
            />
          )
        }
      />
      <SheetFooter error={reasonIn(error)}>
        <Button
          kind="primary"
          label="Import"
          disabled={!answered || isFetching || loaded !== 'all' || chosen.length === 0}
          onPress={() => save().catch(explainFailure(REFUSED))}
        />
      </SheetFooter>
    </Sheet>
  );
}

/** Lets the user pick a spreadsheet or a calendar, and shows what it holds before anything is saved. */
export async function runImport(): Promise<void> {
  try {
    const read = await chooseFile();
    const first = read && (await withProgress(FileDown, 'Reading the file', (report) => readImport(read, report)));
    if (first) showOverlay((close) => <ImportSheet first={first} onClose={close} />);
  } catch (error) {
    await explainFailure(REFUSED)(error);
  }
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  flush: { marginHorizontal: -space.lg },
  tally: { marginTop: space.lg, marginBottom: space.xs },
});
