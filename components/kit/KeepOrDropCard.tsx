import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Section';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type Props = { about: string; title: string; keep: string; onKeep: () => void; drop: string; onDrop: () => void };

/** Something that was set aside, with a button to take it up again and one to let it go. */
export function KeepOrDropCard({ about, title, keep, onKeep, drop, onDrop }: Props) {
  return (
    <Card style={styles.card}>
      <View>
        <Text style={type.label}>{about}</Text>
        <Text numberOfLines={2} style={type.strong}>
          {title}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button kind="tinted" label={keep} onPress={onKeep} style={styles.button} />
        <Button kind="danger" label={drop} onPress={onDrop} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
