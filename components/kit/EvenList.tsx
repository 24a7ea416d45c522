import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

export type EvenListRef = { startAt: (index: number) => void };

type Props<Item> = Omit<FlatListProps<Item>, 'data'> & {
  data: Item[];
  /** Each item's height, or its width in a horizontal list. */
  itemLength: number;
  /** The item that the list begins with when it opens, as far as it can scroll. */
  opensAt: number;
  ref?: Ref<EvenListRef>;
};

/** No screen shows this many items at once, so a longer list is sure to scroll. */
const DRAWN_WHOLE = 32;
const SCREENFUL = 16;

/**
 * A list of equal items that opens part of the way along. FlatList draws what lies before `initialScrollIndex` only
 * after a scroll, which never comes if all of it fits. So a short list is drawn whole, and then moved.
 */
export function EvenList<Item>({ itemLength, opensAt, ref, ...props }: Props<Item>) {
  const list = useRef<FlatList<Item>>(null);
  const [{ first, whole }] = useState({ first: Math.max(0, opensAt), whole: props.data.length <= DRAWN_WHOLE });
  const moved = useRef(!whole);
  const startAt = (index: number): void => {
    moved.current = true;
    list.current?.scrollToOffset({ offset: Math.max(0, index) * itemLength, animated: false });
  };
  useImperativeHandle(ref, () => ({ startAt }));
  return (
    <FlatList
      {...props}
      ref={list}
      initialScrollIndex={whole ? 0 : first}
      initialNumToRender={whole ? DRAWN_WHOLE : SCREENFUL}
      windowSize={5}
      getItemLayout={(_, index) => ({ index, length: itemLength, offset: itemLength * index })}
      onContentSizeChange={(width, height) => {
        if (width > 0 && height > 0 && !moved.current) startAt(first);
      }}
    />
  );
}
