import { StyleSheet, Text, View } from 'react-native';
import { StyledLines } from '@/components/parts/text/StyledLines';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

const MOST_COLUMNS = 3;
/** In characters. A column's share of the width follows its longest cell, within these. */
const [NARROWEST, WIDEST] = [12, 30];

/** A table that fits a phone. With more than three columns, each row becomes a list of its cells under their headers. */
export function TextTable({ rows }: { rows: string[][] }) {
  const [header, ...body] = rows;
  const columns = Math.max(...rows.map((row) => row.length));
  if (columns > MOST_COLUMNS) {
    return (body.length > 0 ? body : [[]]).map((row, index) => (
      <View key={index} style={styles.row}>
        {Array.from({ length: Math.max(header.length, row.length) }, (_, column) => (
          <Text key={column} selectable style={type.body}>
            {Boolean(header[column]) && (
              <Text style={type.chip}>
                <StyledLines text={`${header[column]}  `} />
              </Text>
            )}
            <StyledLines text={row[column] ?? ''} />
          </Text>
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
        <Text key={column} selectable style={[index === 0 ? type.chip : type.body, { flex }]}>
          <StyledLines text={row[column] ?? ''} />
        </Text>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: color.outline },
  across: { flexDirection: 'row', gap: space.sm },
});
