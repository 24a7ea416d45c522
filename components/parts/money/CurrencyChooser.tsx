import { Picker } from '@react-native-picker/picker';
import { useMemo, useState } from 'react';
import { Keyboard, Platform, StyleSheet, Text, View } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { inputSurface } from '@/components/kit/Field';
import { ChevronDown } from '@/components/kit/icons';
import { SearchBox } from '@/components/kit/SearchBox';
import { Tappable } from '@/components/kit/Tappable';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useRegion } from '@/lib/device/region';
import { useJournal } from '@/lib/journal/store';
import { currencyChoices, regionCurrency } from '@/lib/rules/money/currencies';
import { fold, hasAllWords, queryWords } from '@/lib/rules/text/fold';
import { suggestCurrencies } from '@/lib/rules/trips/suggestions';

const MOST_CHIPS = 6;

type Props = { value: string; onChange: (code: string) => void; invalid?: boolean };

export function CurrencyChooser({ value, onChange, invalid }: Props) {
  const trips = useJournal((journal) => journal.trips);
  const own = useRegion(({ currency, locale }) => currency ?? regionCurrency(locale));
  const [first] = useState(value);
  const [wheelOpen, setWheelOpen] = useState(false);
  const [query, setQuery] = useState('');
  const used = useMemo(() => suggestCurrencies(trips), [trips]);
  const choices = useMemo(
    () => [{ code: '', label: 'None' }, ...currencyChoices([own, first, ...used])],
    [own, first, used],
  );
  const words = queryWords(query);
  const fitting = choices.filter(({ label }) => hasAllWords(fold(label), words));
  const offered = words.length > 0 ? fitting.flatMap(({ code }) => code || []).slice(0, MOST_CHIPS) : used;
  const surface = [inputSurface, invalid && styles.invalid];

  const picker = (
    <Picker
      testID="currency-picker"
      accessibilityLabel={Platform.OS === 'ios' ? undefined : 'Currency'}
      selectedValue={value}
      onValueChange={(code) => onChange(code)}
      itemStyle={styles.wheelItem}
      style={Platform.OS === 'web' && [type.body, surface]}
    >
      {choices
        .filter((choice) => choice.code === value || fitting.includes(choice))
        .map(({ code, label }) => (
          <Picker.Item key={code} value={code} label={label} />
        ))}
    </Picker>
  );
  const toggleWheel = (): void => {
    Keyboard.dismiss();
    setWheelOpen(!wheelOpen);
  };
  const chosen = choices.find(({ code }) => code === value)?.label;

  return (
    <>
      {Platform.OS === 'web' && picker}
      {Platform.OS === 'android' && <View style={[surface, styles.tight]}>{picker}</View>}
      {/* On iOS the picker is a tall wheel, so it unfolds from a row. */}
      {Platform.OS === 'ios' && (
        <Tappable
          aria-label="Currency"
          aria-valuetext={chosen}
          aria-expanded={wheelOpen}
          onPress={toggleWheel}
          style={[surface, styles.row]}
        >
          <Text style={[type.body, styles.chosen]}>{chosen}</Text>
          <ChevronDown size={18} color={color.muted} />
        </Tappable>
      )}
      {(wheelOpen || Platform.OS === 'android') && (
        <SearchBox label="Find a currency" value={query} onChange={setQuery} />
      )}
      {offered.length > 0 && (
        <ChipRow>
          {offered.map((code) => (
            <Chip key={code} label={code} name={`Use ${code}`} chosen={code === value} onPress={() => onChange(code)} />
          ))}
        </ChipRow>
      )}
      {wheelOpen && picker}
    </>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: color.danger },
  tight: { paddingHorizontal: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  chosen: { flex: 1 },
  wheelItem: { color: color.text, fontSize: 17 },
});
