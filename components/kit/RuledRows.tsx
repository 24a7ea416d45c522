import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color } from '@/constants/theme';

/** Puts a hairline between each child and the next. A fragment counts as one child. */
export function RuledRows({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <View style={ruleAbove} />}
        {row}
      </Fragment>
    ));
}

/** The same line for a row of a virtualized list, which has no parent to draw it. */
export const ruleAbove = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: color.hairline } as const;
