import { useQuery } from '@tanstack/react-query';
import { FlatList, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDeletion } from '@/components/kit/dialogs';
import { EmptyCard } from '@/components/kit/EmptyCard';
import { Trash } from '@/components/kit/icons';
import { KeepOrDropCard } from '@/components/kit/KeepOrDropCard';
import { Notice } from '@/components/kit/Notice';
import { InnerPage, pageContent } from '@/components/kit/Page';
import { notifyFailure } from '@/components/shell/notify';
import { offerPassingUndo } from '@/components/shell/undoOffers';
import { LIMITS } from '@/constants/limits';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import type { DeletedTrip } from '@/lib/db/deletedRows';
import { useRegion } from '@/lib/device/region';
import { deletedQuery } from '@/lib/journal/queries';
import { deleteForGood, putBack } from '@/lib/journal/recentlyDeleted';
import { formatDay } from '@/lib/rules/dates/format';
import { reasonOf } from '@/lib/rules/text/reason';

const ABOUT = `A deleted trip waits here for ${LIMITS.deletedDays} days, on this device only.`;

async function erase({ id, title }: DeletedTrip): Promise<void> {
  if (await confirmDeletion('Delete this trip for good?', `"${title}" cannot be put back after this.`))
    await deleteForGood(id);
}

export function DeletedScreen() {
  const { bottom } = useSafeAreaInsets();
  const locale = useRegion((region) => region.locale);
  const { data: trips, error } = useQuery(deletedQuery());
  return (
    <InnerPage title="Recently deleted">
      <FlatList
        data={trips}
        contentContainerStyle={[pageContent, { gap: space.xs, paddingBottom: bottom + space.xl }]}
        ListHeaderComponent={trips?.length ? <Text style={type.caption}>{ABOUT}</Text> : null}
        ListEmptyComponent={
          error ? (
            <Notice error message={reasonOf(error)} />
          ) : (
            trips && <EmptyCard icon={Trash} title="Nothing here" hint={ABOUT} />
          )
        }
        renderItem={({ item }) => (
          <KeepOrDropCard
            about={`Deleted ${formatDay(item.deletedOn, locale, 'medium')}`}
            title={item.title}
            keep="Put back"
            onKeep={() =>
              putBack(item.id).then(
                (undo) => offerPassingUndo('Back in Trips', item.title, undo),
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
