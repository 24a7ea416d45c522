import { Field } from '@/components/kit/Field';
import { StarPicker } from '@/components/parts/trip/StarPicker';
import { useField } from '@/components/screens/editor/useField';

export function RatingField() {
  const { value, onChange } = useField('rating');
  return (
    <Field label="Rating" aside={value === 0 ? 'Not rated' : `${value} of 5`}>
      <StarPicker rating={value} onRate={onChange} />
    </Field>
  );
}
