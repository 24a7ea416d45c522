import { useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/Button';
import { Field, Input } from '@/components/Field';
import { type } from '@/constants/typeScale';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type Place, placeRules } from '@/lib/rules/trips/schema';

export type TypedAddress = { label: string; city: string; country: string };

type Props = { typed: TypedAddress; onType: (typed: TypedAddress) => void; onChoose: (place: Place) => void };

const PARTS = [
  ['label', 'Place or address'],
  ['city', 'City'],
  ['country', 'Country'],
] as const;

export function ManualAddress({ typed, onType, onChoose }: Props) {
  const [tried, setTried] = useState(false);
  const { data, error } = placeRules.safeParse({
    label: typed.label,
    city: typed.city.trim() || null,
    country: typed.country.trim() || null,
  });
  const issues = (tried && error?.issues) || [];
  useAnnouncement(issues[0]?.message);
  return (
    <>
      {PARTS.map(([part, label]) => {
        const message = issues.find(({ path }) => path[0] === part)?.message;
        return (
          <Field key={part} label={label} aside={part === 'label' ? undefined : 'Optional'} error={message}>
            <Input
              label={label}
              value={typed[part]}
              onChangeText={(text) => onType({ ...typed, [part]: text })}
              invalid={Boolean(message)}
              autoFocus={part === 'label'}
              autoCapitalize="words"
            />
          </Field>
        );
      })}
      <Button kind="primary" label="Use this address" onPress={() => (data ? onChoose(data) : setTried(true))} />
      <Text style={type.hint}>A typed address has no pin. You can find it on the map later.</Text>
    </>
  );
}
