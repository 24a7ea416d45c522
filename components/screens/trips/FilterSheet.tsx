import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { Field } from '@/components/kit/Field';
import { Sheet, SheetFooter } from '@/components/kit/Sheet';
import { space } from '@/constants/theme';
import { useJournal } from '@/lib/journal/store';
import { clearFilters, useTripSearch } from '@/lib/journal/tripSearch';
import { filterChoices, isFiltering, type TripFilter } from '@/lib/rules/search/filter';
import { counted } from '@/lib/rules/text/plain';

const FIRST = 20;

export function filterLabel(name: string, value: string | number): string {
  return name === 'leastRating' ? `${counted(Number(value), 'star')}${value === 5 ? '' : ' or more'}` : String(value);
}

/** Tapping the chosen one again clears it. */
function Choices({ label, name, values }: { label: string; name: keyof TripFilter; values: (string | number)[] }) {
  const chosen = useTripSearch(({ filter }) => filter[name]);
  const [shown, setShown] = useState(Math.max(FIRST, values.indexOf(chosen ?? '') + 1));
  const choose = (value?: string | number): void =>
    useTripSearch.setState(({ filter }) => ({ filter: { ...filter, [name]: value } }));
  if (values.length === 0) return null;
  return (
    <Field label={label}>
      <ChipRow choiceOf={label}>
        {values.slice(0, shown).map((value) => (
          <Chip
            key={value}
            choice
            label={filterLabel(name, value)}
            filled={value === chosen}
            onPress={() => choose(value === chosen ? undefined : value)}
          />
        ))}
      </ChipRow>
      {values.length > shown && (
        <Button kind="link" label={`Show more (${values.length - shown} left)`} onPress={() => setShown(shown * 5)} />
      )}
    </Field>
  );
}

export function FilterSheet({ onClose }: { onClose: () => void }) {
  const trips = useJournal((journal) => journal.trips);
  const choices = useMemo(() => filterChoices(trips), [trips]);
  const filtering = useTripSearch(({ filter }) => isFiltering(filter));
  return (
    <Sheet title="Which trips?" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Choices label="Year" name="year" values={choices.year} />
        <Choices label="Companion" name="companion" values={choices.companion} />
        <Choices label="Country" name="country" values={choices.country} />
        <Choices label="Rating" name="leastRating" values={[5, 4, 3, 2, 1]} />
      </ScrollView>
      <SheetFooter>
        {filtering && <Button kind="link" label="Clear filters" onPress={clearFilters} />}
        <Button kind="primary" label="Show trips" onPress={onClose} />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg, padding: space.lg, paddingTop: space.xs } });
