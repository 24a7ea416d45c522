import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { EmptyCard } from '@/components/kit/EmptyCard';
import { ListFilter, Luggage, Search } from '@/components/kit/icons';
import { Notice } from '@/components/kit/Notice';
import { TabPage } from '@/components/kit/Page';
import { RoundButton } from '@/components/kit/RoundButton';
import { SearchBox } from '@/components/kit/SearchBox';
import { DraftOffers } from '@/components/parts/drafts/DraftOffers';
import { DamageNotice } from '@/components/parts/recovery/DamageNotice';
import { runImport } from '@/components/parts/transfer/ImportSheet';
import { BackupReminder } from '@/components/screens/trips/BackupReminder';
import { CountriesButton } from '@/components/screens/trips/CountriesButton';
import { FilterSheet } from '@/components/screens/trips/FilterSheet';
import { PlusButton } from '@/components/screens/trips/PlusButton';
import { TotalsLine } from '@/components/screens/trips/TotalsLine';
import { TripList } from '@/components/screens/trips/TripList';
import { openEditor, openRestore } from '@/components/shell/navigate';
import { showOverlay } from '@/components/shell/overlays';
import { space } from '@/constants/theme';
import { useTripGroups } from '@/hooks/useTripGroups';
import { useRegion } from '@/lib/device/region';
import { useJournal } from '@/lib/journal/store';
import { useTripSearch } from '@/lib/journal/tripSearch';
import { isFiltering } from '@/lib/rules/search/filter';
import { readingsOf } from '@/lib/rules/search/query';

function NoTrips() {
  return (
    <EmptyCard icon={Luggage} title="No trips yet" hint="Plan the next one, or record one that you remember.">
      <Button kind="primary" label="Add your first trip" onPress={openEditor} />
      <View style={styles.others}>
        <Button kind="link" label="Restore" onPress={openRestore} />
        <Button kind="link" label="Import trips" onPress={() => runImport()} />
      </View>
    </EmptyCard>
  );
}

const FILTER_BUTTON = (
  <RoundButton
    bare
    label="Filter"
    icon={ListFilter}
    onPress={() => showOverlay((close) => <FilterSheet onClose={close} />)}
  />
);
const PLUS_BUTTON = <PlusButton />;

/** Only this part renders again for a search key. */
function SearchedTrips() {
  const { query, filter } = useTripSearch();
  const locale = useRegion((region) => region.locale);
  const readings = useMemo(() => readingsOf(query, locale), [query, locale]);
  const { groups, count, settled, error } = useTripGroups(readings, filter);
  const loaded = useJournal((journal) => journal.loaded);
  const [{ words }] = readings;
  const searching = words.length > 0 || isFiltering(filter);

  const header = (
    <>
      <DamageNotice />
      {!searching && <DraftOffers />}
      {!searching && <BackupReminder />}
      {searching && <TotalsLine count={count} filter={filter} />}
      {error && <Notice error message={`Notes could not be searched. ${error}`} />}
      {settled && groups.length === 0 && (
        <View style={styles.empty}>
          {searching ? (
            <EmptyCard
              icon={Search}
              title="No matches"
              hint="Try fewer words or filters, a place, a companion or a year."
            />
          ) : (
            <NoTrips />
          )}
        </View>
      )}
    </>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search trips" value={query} onChange={(typed) => useTripSearch.setState({ query: typed })}>
          {FILTER_BUTTON}
        </SearchBox>
      </View>
      {PLUS_BUTTON}
      {loaded !== 'none' && (
        <TripList groups={groups} words={words} filter={filter} complete={loaded === 'all'} header={header} />
      )}
    </>
  );
}

export function TripsScreen() {
  return (
    <TabPage still title="Trips" actions={<CountriesButton />}>
      <SearchedTrips />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  empty: { marginTop: space.sm },
});
