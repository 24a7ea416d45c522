import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { centredColumn, color, space } from '@/constants/theme';

/** A whole screen that holds one card. */
export function CentredPage({ children }: { children: ReactNode }) {
  return (
    <ScrollView style={styles.canvas} contentContainerStyle={styles.centre}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: color.canvas },
  centre: { ...centredColumn, flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
