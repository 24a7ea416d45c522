import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyCard } from '@/components/EmptyCard';
import { Luggage, Search } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { TabPage } from '@/components/Page';
import { DamageNotice } from '@/components/recovery/DamageNotice';
import { SearchBox } from '@/components/SearchBox';
import { openEditor } from '@/components/shell/navigate';
import { BackupReminder } from '@/components/trips/BackupReminder';
import { DraftOffers } from '@/components/trips/DraftOffers';
import { PlusButton } from '@/components/trips/PlusButton';
import { TripList } from '@/components/trips/TripList';
import { space } from '@/constants/theme';
import { useTripGroups } from '@/hooks/useTripGroups';
import { useJournal } from '@/lib/journal/store';
import { queryWords } from '@/lib/rules/text/fold';

function NoTrips() {
  return (
    <EmptyCard icon={Luggage} title="No trips yet" hint="Plan the next one, or record one that you remember.">
      <Button kind="primary" label="Add your first trip" onPress={openEditor} />
      <Button kind="link" label="Restore" onPress={() => router.navigate('/restore')} />
    </EmptyCard>
  );
}

export function TripsScreen() {
  const [query, setQuery] = useState('');
  const words = useMemo(() => queryWords(query), [query]);
  const { groups, settled, error } = useTripGroups(words);
  const loaded = useJournal((journal) => journal.loaded);
  const searching = words.length > 0;

  const header = (
    <>
      <DamageNotice />
      {!searching && <DraftOffers />}
      {!searching && <BackupReminder />}
      {error && <Notice error message={`Notes could not be searched. ${error}`} />}
      {settled && groups.length === 0 && (
        <View style={styles.empty}>
          {searching ? (
            <EmptyCard icon={Search} title="No matches" hint="Try fewer words, a place, a companion or a year." />
          ) : (
            <NoTrips />
          )}
        </View>
      )}
    </>
  );

  return (
    <TabPage still title="Trips">
      <View style={styles.search}>
        <SearchBox label="Search trips" value={query} onChange={setQuery} />
      </View>
      <PlusButton />
      {loaded !== 'none' && <TripList groups={groups} words={words} complete={loaded === 'all'} header={header} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  empty: { marginTop: space.sm },
});
