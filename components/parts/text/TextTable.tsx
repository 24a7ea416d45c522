import { StyleSheet, Text, View } from 'react-native';
import { Passage } from '@/components/parts/text/Passage';
import type { Seek } from '@/components/parts/text/seeking';
import { StyledLines } from '@/components/parts/text/StyledLines';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { inlineWords } from '@/lib/rules/notes/plainWords';
import { holdsWord } from '@/lib/rules/search/marks';

const MOST_COLUMNS = 3;
/** In characters. A column's share of the width follows its longest cell, within these. */
const [NARROWEST, WIDEST] = [12, 30];

function firstCellWith(rows: string[][], word: string): { row: number; column: number } {
  const holds = (cell: string): boolean => holdsWord(inlineWords(cell), word);
  const row = rows.findIndex((cells) => cells.some(holds));
  return { row, column: rows[row]?.findIndex(holds) };
}

/** A table that fits a phone. With more than three columns, each row becomes a list of its cells under their headers. */
export function TextTable({ rows, seek }: { rows: string[][]; seek?: Seek }) {
  const sought = seek && firstCellWith(rows, seek.word);
  const seekIn = (row: number, column: number): Seek | undefined =>
    sought?.row === row && sought.column === column ? seek : undefined;
  const [header, ...body] = rows;
  const columns = Math.max(...rows.map((row) => row.length));
  if (columns > MOST_COLUMNS) {
    return (body.length > 0 ? body : [[]]).map((row, index) => (
      <View key={index} style={styles.row}>
        {Array.from({ length: Math.max(header.length, row.length) }, (_, column) => (
          <Passage
            key={column}
            text={row[column] ?? ''}
            style={type.body}
            seek={seekIn(index + 1, column) ?? (index === 0 ? seekIn(0, column) : undefined)}
            lead={
              Boolean(header[column]) && (
                <Text style={type.chip}>
                  <StyledLines text={`${header[column]}  `} />
                </Text>
              )
            }
          />
        ))}
      </View>
    ));
  }
  const shares = Array.from({ length: columns }, (_, column) =>
    Math.min(WIDEST, Math.max(NARROWEST, ...rows.map((row) => row[column]?.length ?? 0))),
  );
  return rows.map((row, index) => (
    <View key={index} style={[styles.row, styles.across]}>
      {shares.map((flex, column) => (
        <Passage
          key={column}
          text={row[column] ?? ''}
          flex={flex}
          seek={seekIn(index, column)}
          style={index === 0 ? type.chip : type.body}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: color.hairline },
  across: { flexDirection: 'row', gap: space.sm },
});
