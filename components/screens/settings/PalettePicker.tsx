import { StyleSheet, Text, View } from 'react-native';
import { Check } from '@/components/kit/icons';
import { Section } from '@/components/kit/Section';
import { Tappable } from '@/components/kit/Tappable';
import { type PaletteName, PALETTES } from '@/constants/palettes';
import { corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { setPreference } from '@/lib/device/preferences';

export function PalettePicker() {
  const chosen = usePalette();
  return (
    <Section title="Palette">
      <View role="radiogroup" aria-label="Palette" style={styles.swatches}>
        {Object.entries(PALETTES).map(([name, palette]) => (
          <Tappable
            key={name}
            role="radio"
            aria-checked={palette === chosen}
            onPress={() => setPreference('palette', name as PaletteName)}
            style={styles.swatch}
          >
            <View style={[styles.disc, { backgroundColor: palette.accent }]}>
              {palette === chosen && <Check size={20} strokeWidth={3} color={palette.onAccent} />}
            </View>
            <Text style={palette === chosen ? type.tag : type.hint}>{palette.label}</Text>
          </Tappable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  swatch: { flexGrow: 1, minWidth: '33%', alignItems: 'center', gap: space.xs },
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
