import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardSlice } from '@/components/kit/cardSlice';
import { space } from '@/constants/theme';

type Props<Item> = {
  items: Item[];
  keyOf: (item: Item) => string;
  rowOf: (item: Item) => ReactElement;
  header: ReactElement;
};

/** Rows in one card under a header, drawn as they come into view. */
export function CardList<Item>({ items, keyOf, rowOf, header }: Props<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={cardSlice(index === 0, index === items.length - 1)}>{rowOf(item)}</View>
      )}
      initialNumToRender={8}
      windowSize={7}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: bottom + space.xl }}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingTop: space.xs, paddingBottom: space.lg } });
