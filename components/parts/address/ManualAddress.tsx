import { useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Field, Input } from '@/components/kit/Field';
import { Search } from '@/components/kit/icons';
import { Notice } from '@/components/kit/Notice';
import { type } from '@/constants/typeScale';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  type AddressWork,
  hasMoved,
  retype,
  shownPart,
  toPinSearch,
  typedPlace,
  withoutPin,
} from '@/lib/rules/places/addressWork';
import { type Place, placeRules } from '@/lib/rules/trips/schema';

type Props = { work: AddressWork; onWork: (work: AddressWork) => void; onChoose: (place: Place) => void };

const PARTS = [
  { part: 'label', label: 'Place or address', always: true },
  { part: 'street', label: 'Street', always: false },
  { part: 'city', label: 'City', always: true },
  { part: 'region', label: 'Region', always: false },
  { part: 'country', label: 'Country', always: true },
] as const;

function PinNote({ work, onWork }: Omit<Props, 'onChoose'>) {
  const { from } = work;
  if (!from || from.lat === null)
    return <Text style={type.hint}>This address has no pin, so it is not on the map.</Text>;
  if (hasMoved(work)) return <Notice message="The pin is removed, because the city or country has changed." />;
  return (
    <Notice message={`The pin stays at ${from.lat.toFixed(4)}, ${from.lon?.toFixed(4)}.`}>
      <Button label="Remove pin" onPress={() => onWork({ ...work, from: withoutPin(from) })} />
    </Notice>
  );
}

export function ManualAddress({ work, onWork, onChoose }: Props) {
  const [tried, setTried] = useState(false);
  const { data, error } = placeRules.safeParse(typedPlace(work));
  const issues = (tried && error?.issues) || [];
  useAnnouncement(issues[0]?.message);
  return (
    <>
      {PARTS.filter(({ part, always }) => always || work.from?.[part]).map(({ part, label }) => {
        const message = issues.find(({ path }) => path[0] === part)?.message;
        return (
          <Field key={part} label={label} error={message}>
            <Input
              label={label}
              value={shownPart(work, part)}
              onChangeText={(text) => onWork(retype(work, part, text))}
              invalid={Boolean(message)}
              autoFocus={part === 'label'}
              autoCapitalize="words"
            />
          </Field>
        );
      })}
      <PinNote work={work} onWork={onWork} />
      <Button kind="primary" label="Use this address" onPress={() => (data ? onChoose(data) : setTried(true))} />
      <Button kind="link" icon={Search} label="Find on map" onPress={() => onWork(toPinSearch(work))} />
    </>
  );
}
