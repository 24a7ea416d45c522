import { Chip, ChipRow } from '@/components/kit/Chip';
import { Field, Input } from '@/components/kit/Field';
import { Plus, X } from '@/components/kit/icons';
import { useField } from '@/components/screens/editor/useField';
import { useJournal } from '@/lib/journal/store';
import { withCompanions } from '@/lib/rules/trips/form';
import { suggestCompanions } from '@/lib/rules/trips/suggestions';

export function CompanionsField({ last = [] }: { last?: string[] }) {
  const { value: names, onChange, error, anchor } = useField('companions');
  const typed = useField('typedCompanion');
  const together = names.length === 0 && !typed.value ? last : [];
  const suggestions = suggestCompanions(
    useJournal((journal) => journal.trips),
    typed.value,
    [...names, ...(together.length === 1 ? together : [])],
  );
  const set = (next: string[]): void => {
    typed.onChange('');
    onChange(next);
  };
  return (
    <Field ref={anchor} label="Companions" error={error}>
      {names.length > 0 && (
        <ChipRow>
          {names.map((name, index) => (
            <Chip
              key={index}
              filled
              icon={X}
              label={name}
              name={`Remove ${name}`}
              onPress={() => onChange(names.filter((_, at) => at !== index))}
            />
          ))}
        </ChipRow>
      )}
      <Input
        label="Companions"
        value={typed.value}
        invalid={Boolean(error)}
        placeholder="Add a name"
        autoCapitalize="words"
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) => (text.endsWith(',') ? set(withCompanions(names, text)) : typed.onChange(text))}
        onSubmitEditing={() => set(withCompanions(names, typed.value))}
      />
      {together.length + suggestions.length > 0 && (
        <ChipRow>
          {together.length > 0 && (
            <Chip
              filled
              icon={Plus}
              label={together.join(', ')}
              name={`Add ${together.join(', ')}`}
              onPress={() => set(together)}
            />
          )}
          {suggestions.map((name) => (
            <Chip key={name} icon={Plus} label={name} name={`Add ${name}`} onPress={() => set([...names, name])} />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}
