import { useMemo, useState } from 'react';
import { FlatList, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDeletion } from '@/components/kit/dialogs';
import { EmptyCard } from '@/components/kit/EmptyCard';
import { Trash } from '@/components/kit/icons';
import { KeepOrDropCard } from '@/components/kit/KeepOrDropCard';
import { Notice } from '@/components/kit/Notice';
import { InnerPage, pageContent } from '@/components/kit/Page';
import { notify, notifyFailure } from '@/components/shell/notify';
import { LIMITS } from '@/constants/limits';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useLoaded } from '@/hooks/useLoaded';
import type { DeletedTrip } from '@/lib/db/deletedRows';
import { useRegion } from '@/lib/device/region';
import { deleteForGood, loadDeleted, putBack } from '@/lib/journal/recentlyDeleted';
import { useJournal } from '@/lib/journal/store';
import { formatDay } from '@/lib/rules/dates/format';

const ABOUT = `A deleted trip waits here for ${LIMITS.deletedDays} days, on this device only.`;

export function DeletedScreen() {
  const { bottom } = useSafeAreaInsets();
  const locale = useRegion((region) => region.locale);
  const changes = useJournal((journal) => journal.changes);
  const [erased, setErased] = useState<string>();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- either may have changed the list
  const { value, error } = useLoaded(useMemo(() => () => loadDeleted(), [changes, erased]));
  const erase = async ({ id, title }: DeletedTrip): Promise<void> => {
    if (!(await confirmDeletion('Delete this trip for good?', `"${title}" cannot be put back after this.`))) return;
    await deleteForGood(id);
    setErased(id);
  };
  return (
    <InnerPage title="Recently deleted">
      <FlatList
        data={value}
        contentContainerStyle={[pageContent, { gap: space.xs, paddingBottom: bottom + space.xl }]}
        ListHeaderComponent={value?.length ? <Text style={type.caption}>{ABOUT}</Text> : null}
        ListEmptyComponent={
          error ? (
            <Notice error message={error} />
          ) : (
            value && <EmptyCard icon={Trash} title="Nothing here" hint={ABOUT} />
          )
        }
        renderItem={({ item }) => (
          <KeepOrDropCard
            about={`Deleted ${formatDay(item.deletedOn, locale, 'medium')}`}
            title={item.title}
            keep="Put back"
            onKeep={() =>
              putBack(item.id).then(
                () => notify(`"${item.title}" is back in Trips`),
                notifyFailure('The trip was not put back'),
              )
            }
            drop="Delete now"
            onDrop={() => erase(item).catch(notifyFailure('The trip was not deleted'))}
          />
        )}
      />
    </InnerPage>
  );
}
