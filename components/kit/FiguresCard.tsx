import { StyleSheet, Text, View } from 'react-native';
import { ruleAbove } from '@/components/kit/RuledRows';
import { Card } from '@/components/kit/Section';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type Figure = { label: string; value: string };

/** One large figure, and two or three small ones under a hairline. */
export function FiguresCard({ label, value, figures, testID }: Figure & { figures: Figure[]; testID?: string }) {
  return (
    <Card testID={testID}>
      <View accessible>
        <Text style={type.label}>{label}</Text>
        <Text maxFontSizeMultiplier={1.5} style={[type.numeral, styles.large]}>
          {value}
        </Text>
      </View>
      <View style={styles.figures}>
        {figures.map((figure) => (
          <View accessible key={figure.label} style={styles.figure}>
            <Text style={type.meta}>{figure.label}</Text>
            <Text style={type.numeral}>{figure.value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  large: { fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  figures: { ...ruleAbove, flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingTop: space.md },
  figure: { flexGrow: 1, flexBasis: 72, gap: 2 },
});
