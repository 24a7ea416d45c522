import { Field, Input } from '@/components/kit/Field';
import { CurrencyChooser } from '@/components/parts/money/CurrencyChooser';
import { useField } from '@/components/screens/editor/useField';
import { useRegion } from '@/lib/device/region';
import { formatAmount, parseAmount } from '@/lib/rules/money/amount';

export function BudgetField() {
  const { value, onChange, error, anchor } = useField('budget');
  const locale = useRegion((region) => region.locale);
  const amount = parseAmount(value, locale).value;
  return (
    <Field ref={anchor} label="Budget" aside={amount ? formatAmount(amount, locale) : undefined} error={error}>
      <Input
        label="Budget"
        value={value}
        onChangeText={onChange}
        invalid={Boolean(error)}
        inputMode="decimal"
        // A number pad has no return key, so iOS adds a Done button above it for this.
        enterKeyHint="done"
        placeholder="Optional"
      />
    </Field>
  );
}

export function CurrencyField() {
  const { value, onChange, error, anchor } = useField('currency');
  return (
    <Field ref={anchor} label="Currency" error={error}>
      <CurrencyChooser value={value} onChange={onChange} invalid={Boolean(error)} />
    </Field>
  );
}
