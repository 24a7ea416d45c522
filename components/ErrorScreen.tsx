import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyCard } from '@/components/EmptyCard';
import { CircleAlert } from '@/components/icons';
import { centredColumn, color, space } from '@/constants/theme';

type Props = { title: string; hint: string; action: string; onAction: () => void };

/** A whole screen for when there is no way on, with the one thing left to try. */
export function ErrorScreen({ title, hint, action, onAction }: Props) {
  return (
    <ScrollView style={styles.canvas} contentContainerStyle={styles.centre}>
      <EmptyCard icon={CircleAlert} title={title} hint={hint}>
        <Button kind="primary" label={action} onPress={onAction} />
      </EmptyCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: color.canvas },
  centre: { ...centredColumn, flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
