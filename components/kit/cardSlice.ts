import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ruleAbove } from '@/components/kit/RuledRows';
import { color, corner, size } from '@/constants/theme';

/** The style for a row of a virtualized list, so that rows which are mounted one by one look like one card. */
export function cardSlice(first: boolean, last: boolean): StyleProp<ViewStyle> {
  return [styles.slice, first && styles.top, last && styles.foot];
}

const styles = StyleSheet.create({
  // Rows lie at fractions of a pixel, so each reaches under the next.
  slice: {
    marginBottom: -1,
    paddingBottom: 1,
    backgroundColor: color.card,
    ...ruleAbove,
    minHeight: size.row,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  foot: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
  },
});
