import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ImageOff } from '@/components/kit/icons';
import { LinkedImage } from '@/components/parts/photos/LinkedImage';
import { WAITS } from '@/constants/limits';
import { color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePhoto } from '@/hooks/usePhoto';

type Props = {
  assetId: string;
  whole?: boolean;
  /** Told the photo's width over its height. */
  onShape?: (ratio: number) => void;
  onChecked?: (assetId: string, missing: boolean) => void;
};

function Absent({ why }: { why: string }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.face, styles.tile]}>
      <ImageOff size={18} color={color.muted} />
      <Text maxFontSizeMultiplier={1.1} style={[type.hint, styles.words]}>
        {why}
      </Text>
    </View>
  );
}

/** When iOS cannot fetch an offloaded photo it reports neither a load nor an error, so silence counts too. */
function Loading({ uri, whole, onShape }: { uri: string } & Pick<Props, 'whole' | 'onShape'>) {
  const [state, setState] = useState<'waiting' | 'shown' | 'absent'>('waiting');
  const [tries, setTries] = useState(0);
  useEffect(() => {
    if (state === 'shown') return;
    const next = (): void => (state === 'waiting' ? setState('absent') : setTries(tries + 1));
    const timer = setTimeout(next, state === 'waiting' ? WAITS.photo : WAITS.photoRetry * 2 ** tries);
    return () => clearTimeout(timer);
  }, [state, tries]);
  return (
    <>
      {state === 'absent' && <Absent why={whole ? 'Not loaded. This photo may need a connection.' : 'Not loaded'} />}
      <LinkedImage
        key={tries}
        uri={uri}
        whole={whole}
        testID="photo"
        onLoad={({ source }) => {
          setState('shown');
          onShape?.(source.width / source.height);
        }}
        onError={() => setState('absent')}
      />
    </>
  );
}

/** A linked photo, or the grey tile that stands for it. One that fails to load is not missing for that. */
export function PhotoFace({ assetId, whole, onShape, onChecked }: Props) {
  const uri = usePhoto(assetId);
  useEffect(() => {
    if (uri !== undefined) onChecked?.(assetId, uri === null);
  }, [assetId, uri, onChecked]);
  return (
    <View style={[styles.face, !whole && styles.tile]}>
      {uri === null && <Absent why="Photo unavailable" />}
      {uri && <Loading key={uri} uri={uri} whole={whole} onShape={onShape} />}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  tile: { borderRadius: corner.md, overflow: 'hidden', backgroundColor: color.wash },
  words: { textAlign: 'center' },
});
