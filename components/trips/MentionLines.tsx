import { Text } from 'react-native';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { useTrip } from '@/hooks/useTrip';
import { findMentions } from '@/lib/rules/search/mention';

/** The matching words of a trip under "Also mentioned in". Only rows on screen read their trip's text. */
export function MentionLines({ id, words }: { id: string; words: string[] }) {
  const { trip } = useTrip(id);
  const { strong, tint } = usePalette();
  if (!trip) return <Text style={type.meta}> </Text>;
  return findMentions(trip, words).map(({ label, before, match, after }, index) => (
    <Text key={index} numberOfLines={2} style={type.meta}>
      {`${label}: ${before}`}
      <Text style={[type.chip, { color: strong, backgroundColor: tint }]}>{match}</Text>
      {after}
    </Text>
  ));
}
