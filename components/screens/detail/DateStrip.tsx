import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { EvenList, type EvenListRef } from '@/components/kit/EvenList';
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
  const list = useRef<EvenListRef>(null);
  const [marked, setMarked] = useState(first);
  useImperativeHandle(ref, () => ({
    show(index) {
      setMarked(index);
      list.current?.startAt(index - SHOWN_BEFORE);
    },
  }));
  return (
    <EvenList
      ref={list}
      horizontal
      data={dates}
      extraData={marked}
      keyExtractor={(date) => date}
      itemLength={CELL}
      opensAt={first - SHOWN_BEFORE}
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
            index === marked && { backgroundColor: color.card, borderColor: strong },
            date === today && { backgroundColor: tint },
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
