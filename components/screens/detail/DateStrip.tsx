import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { FlatList, StyleSheet, Text } from 'react-native';
import { Tappable } from '@/components/kit/Tappable';
import { color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import type { Day } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';

export type DateStripRef = { show: (index: number) => void };

type Props = { dates: Day[]; first: number; onJump: (index: number) => void; ref: Ref<DateStripRef> };

const CELL = 48;
const SHOWN_BEFORE = 2;

/** The dates to jump by. It holds its own mark, so that scrolling the days renders only the strip again. */
export function DateStrip({ dates, first, onJump, ref }: Props) {
  const { today } = useClock();
  const { locale } = useRegion();
  const { strong, tint } = usePalette();
  const list = useRef<FlatList<Day>>(null);
  const [marked, setMarked] = useState(first);
  useImperativeHandle(ref, () => ({
    show(index) {
      setMarked(index);
      list.current?.scrollToOffset({ offset: Math.max(0, index - SHOWN_BEFORE) * CELL, animated: false });
    },
  }));
  return (
    <FlatList
      ref={list}
      horizontal
      data={dates}
      extraData={marked}
      keyExtractor={(date) => date}
      initialScrollIndex={dates.length > 6 ? Math.max(0, Math.min(first - SHOWN_BEFORE, dates.length - 6)) : 0}
      windowSize={5}
      getItemLayout={(_, index) => ({ index, length: CELL, offset: CELL * index })}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      renderItem={({ item: date, index }) => (
        <Tappable
          steady
          aria-label={`Go to ${formatDay(date, locale, 'full')}`}
          aria-current={index === marked}
          onPress={() => {
            setMarked(index);
            onJump(index);
          }}
          style={[
            styles.cell,
            date === today && { backgroundColor: tint },
            index === marked && { borderColor: strong },
          ]}
        >
          <Text maxFontSizeMultiplier={1.1} numberOfLines={1} style={type.hint}>
            {formatDay(date, locale, 'month')}
          </Text>
          <Text maxFontSizeMultiplier={1.1} style={type.numeral}>
            {Number(date.slice(8))}
          </Text>
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: space.lg, marginBottom: space.sm },
  cell: {
    width: CELL,
    height: size.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: color.clear,
  },
});
