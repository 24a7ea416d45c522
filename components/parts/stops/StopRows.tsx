import { StyleSheet, Text, View } from 'react-native';
import { IconDisc } from '@/components/kit/IconDisc';
import { Bed, MapPin, NavigationIcon } from '@/components/kit/icons';
import { RoundButton } from '@/components/kit/RoundButton';
import { Tappable } from '@/components/kit/Tappable';
import { openInMaps } from '@/components/parts/stops/openInMaps';
import { StopSheet } from '@/components/parts/stops/StopSheet';
import { showOverlay } from '@/components/shell/overlays';
import { size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { addressExtras } from '@/lib/rules/places/address';
import type { Place, TripDay } from '@/lib/rules/trips/schema';

type LineProps = {
  place: Place;
  /** Makes the place a bed, and says for when. */
  night?: string;
  testID: string;
  onPress?: () => void;
};

/** A place in a day's card, one tap from Maps. */
export function PlaceLine({ place, night, testID, onPress = () => openInMaps(place) }: LineProps) {
  const { strong, tint } = usePalette();
  const second = [night, addressExtras(place).join(', ')].filter(Boolean).join(' · ');
  return (
    <View style={styles.line}>
      <Tappable testID={testID} onPress={onPress} style={styles.row}>
        {night ? <IconDisc icon={Bed} ink={strong} ground={tint} /> : <IconDisc icon={MapPin} />}
        <View style={styles.words}>
          <Text numberOfLines={2} style={type.strong}>
            {place.label}
          </Text>
          {second !== '' && (
            <Text numberOfLines={2} style={type.meta}>
              {second}
            </Text>
          )}
        </View>
      </Tappable>
      <RoundButton
        bare
        label={`Open in Maps: ${place.label}`}
        icon={NavigationIcon}
        onPress={() => openInMaps(place)}
      />
    </View>
  );
}

/** A day's stops, in order. Each opens its own sheet. */
export function StopRows({ tripId, day: { date, stops }, night }: { tripId: string; day: TripDay; night: string }) {
  return stops.map((stop, index) => (
    <PlaceLine
      key={index}
      testID="stop-row"
      place={stop.place}
      night={stop.overnight ? night : undefined}
      onPress={() =>
        showOverlay((close) => (
          <StopSheet opened={{ tripId, date, index, stop }} count={stops.length} onClose={close} />
        ))
      }
    />
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  row: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
