import { useField } from '@/components/editor/useField';
import { Field } from '@/components/Field';
import { StarPicker } from '@/components/StarPicker';

export function RatingField() {
  const { value, onChange } = useField('rating');
  return (
    <Field label="Rating" aside={value === 0 ? 'Not rated' : `${value} of 5`}>
      <StarPicker rating={value} onRate={onChange} />
    </Field>
  );
}
