import { Platform } from 'react-native';
import { Images, MapIcon, SettingsIcon } from '@/components/kit/icons';
import { OptionRow } from '@/components/kit/OptionRow';
import { Section } from '@/components/kit/Section';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { NO_TILES, WHAT_MAPBOX_GETS } from '@/components/parts/map/tileWords';
import { ACCESS_WORDS } from '@/components/parts/photos/AccessOffer';
import { openSystemSettings } from '@/components/shell/navigate';
import { usePhotoAccess } from '@/hooks/usePhotoAccess';
import { tilesOffered } from '@/lib/device/mapbox';
import { setPreference, usePreferences } from '@/lib/device/preferences';

export function PermissionsCard() {
  const access = usePhotoAccess();
  const tiles = usePreferences((preferences) => preferences.mapTiles);
  const words = access && ACCESS_WORDS[access];
  return (
    <Section flush ruled title="Photos and map">
      <OptionRow icon={Images} label="Photo access" hint={words?.state} onPress={words?.remedy?.run} />
      {Platform.OS !== 'web' && (
        <OptionRow icon={SettingsIcon} label="Open system settings" onPress={openSystemSettings} />
      )}
      {tilesOffered() ? (
        <SwitchRow
          icon={MapIcon}
          label="Map tiles"
          hint={WHAT_MAPBOX_GETS}
          on={tiles}
          onChange={(on) => setPreference('mapTiles', on)}
        />
      ) : (
        <OptionRow icon={MapIcon} label="Map tiles" hint={NO_TILES} />
      )}
    </Section>
  );
}
