import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { Field } from '@/components/kit/Field';
import { Sheet } from '@/components/kit/Sheet';
import { CurrencyChooser } from '@/components/parts/money/CurrencyChooser';
import { showOverlay } from '@/components/shell/overlays';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { type Column, COLUMN_LABELS } from '@/lib/formats/spreadsheet/columns';
import type { Convention } from '@/lib/formats/spreadsheet/conventions';
import type { Answers } from '@/lib/formats/spreadsheet/read';
import type { Table } from '@/lib/formats/spreadsheet/table';
import type { SpreadsheetImport } from '@/lib/transfer/importTrips';

type QuestionProps<T> = { topic: string; convention: Convention<T>; answer?: T; onAnswer: (answer: T) => void };

function Question<T extends string>({ topic, convention: { example, choices }, answer, onAnswer }: QuestionProps<T>) {
  if (!choices) return null;
  return (
    <Field label={topic}>
      <Text style={type.strong}>{`What does ${example} mean in this file?`}</Text>
      <ChipRow choiceOf={topic}>
        {choices.map(({ value, label }) => (
          <Chip key={value} choice label={label} filled={value === answer} onPress={() => onAnswer(value)} />
        ))}
      </ChipRow>
    </Field>
  );
}

function chooseColumn(header: string, chosen: Column, onChoose: (column: Column) => void): void {
  const choose = (column: Column): void => {
    close();
    onChoose(column);
  };
  const close = showOverlay((onClose) => (
    <Sheet title={`What is in "${header.slice(0, 30)}"?`} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.columns}>
        <ChipRow choiceOf="Field">
          {(Object.keys(COLUMN_LABELS) as Column[]).map((column) => (
            <Chip
              key={column}
              choice
              steady={false}
              label={COLUMN_LABELS[column]}
              filled={column === chosen}
              onPress={() => choose(column)}
            />
          ))}
        </ChipRow>
      </ScrollView>
    </Sheet>
  ));
}

type Props = { reading: SpreadsheetImport; onChange: (table: Table, answers: Answers) => void };

/** What a spreadsheet leaves open, and what each of its columns was taken for. */
export function SpreadsheetChoices({ reading: { table, answers, questions }, onChange }: Props) {
  const answer = (given: Answers): void => onChange(table, { ...answers, ...given });
  /** A field has one column, so the column that had it goes to Notes. */
  const assign = (at: number, column: Column): void => {
    const columns = table.columns.map((other, index) =>
      index === at ? column : other === column && other !== 'unused' ? 'extra' : other,
    );
    onChange({ ...table, columns }, answers);
  };
  return (
    <View style={styles.choices}>
      <Question
        topic="Date order"
        convention={questions.order}
        answer={answers.order}
        onAnswer={(order) => answer({ order })}
      />
      <Question
        topic="Amounts"
        convention={questions.separators}
        answer={answers.separators}
        onAnswer={(separators) => answer({ separators })}
      />
      {questions.currency && (
        <Field label="Currency">
          <Text style={type.strong}>{`Which currency are budgets such as ${questions.currency} in?`}</Text>
          <CurrencyChooser value={answers.currency ?? ''} onChange={(currency) => answer({ currency })} />
        </Field>
      )}
      <Field label="Columns" aside="Tap one to change it">
        <ChipRow>
          {table.headers.map((header, at) => {
            const [column, name] = [table.columns[at], header.slice(0, 30)];
            const label =
              name.toLowerCase() === COLUMN_LABELS[column].toLowerCase() ? name : `${name} → ${COLUMN_LABELS[column]}`;
            return (
              <Chip
                key={at}
                label={label}
                name={`Column ${label}`}
                onPress={() => chooseColumn(header, column, (next) => assign(at, next))}
              />
            );
          })}
        </ChipRow>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.lg }, columns: { paddingHorizontal: space.lg } });
