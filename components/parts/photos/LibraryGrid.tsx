import { useMemo } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { IconDisc } from '@/components/kit/IconDisc';
import { Check } from '@/components/kit/icons';
import { Notice } from '@/components/kit/Notice';
import { Tappable } from '@/components/kit/Tappable';
import { LinkedImage } from '@/components/parts/photos/LinkedImage';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useLibraryPhotos } from '@/hooks/useLibraryPhotos';
import { usePalette } from '@/hooks/usePalette';
import { useClock } from '@/lib/device/clock';
import type { LibraryPhoto, ListPhotos } from '@/lib/device/photos/types';
import { useRegion } from '@/lib/device/region';
import { formatInstant } from '@/lib/rules/dates/format';

type Props = {
  list: ListPhotos;
  period?: { from: number; to: number };
  chosen: string[];
  onToggle: (assetId: string) => void;
};

/** `first` is the position of the row's first photo. Only a day's first row has a `heading`. */
type Row = { heading?: string; first: number; photos: LibraryPhoto[] };

const ACROSS = 3;

function rowsByDay(photos: LibraryPhoto[], dayOf: (photo: LibraryPhoto) => string): Row[] {
  const rows: Row[] = [];
  let lastDay: string | undefined;
  photos.forEach((photo, first) => {
    const [day, row] = [dayOf(photo), rows.at(-1)];
    if (row && day === lastDay && row.photos.length < ACROSS) row.photos.push(photo);
    else rows.push({ heading: day === lastDay ? undefined : day, first, photos: [photo] });
    lastDay = day;
  });
  return rows;
}

export function LibraryGrid({ list, period, chosen, onToggle }: Props) {
  const { accent, onAccent } = usePalette();
  const { zone } = useClock();
  const { locale } = useRegion();
  const { photos, error, more } = useLibraryPhotos(list, period);
  const rows = useMemo(
    () =>
      rowsByDay(photos ?? [], ({ takenAt }) =>
        takenAt === undefined ? 'No date' : formatInstant(takenAt, locale, zone, 'full'),
      ),
    [photos, locale, zone],
  );
  if (error) return <Notice error message={`Your photos could not be listed. ${error}`} />;
  return (
    <FlatList
      data={rows}
      extraData={chosen}
      onEndReached={more}
      ListEmptyComponent={photos && <Text style={type.caption}>There are no photos to choose from.</Text>}
      renderItem={({ item: row }) => (
        <>
          {row.heading && (
            <Text role="heading" style={[type.label, styles.heading]}>
              {row.heading}
            </Text>
          )}
          <View style={styles.row}>
            {row.photos.map(({ assetId, uri }, index) => (
              <Tappable
                key={assetId}
                role="checkbox"
                aria-label={`Library photo ${row.first + index + 1}`}
                aria-checked={chosen.includes(assetId)}
                onPress={() => onToggle(assetId)}
                style={styles.cell}
              >
                <LinkedImage uri={uri} />
                {chosen.includes(assetId) && <IconDisc icon={Check} side={28} ground={accent} ink={onAccent} />}
              </Tappable>
            ))}
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm },
  row: { flexDirection: 'row' },
  cell: {
    width: '33.33%',
    aspectRatio: 1,
    alignItems: 'flex-end',
    padding: space.xs,
    borderWidth: 1,
    borderColor: color.card,
    backgroundColor: color.well,
  },
});
