import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { HeroHeader, HeroScreen } from '../../components/layout/HeroHeader';
import { useContentPadding } from '../../components/layout/PageBody';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { DATA_VERSION } from '../../reference/dataset';
import { useIsStoreLoaded } from '../../store/hooks';
import { SIZES } from '../../theme/tokens';
import { DeleteAllRow } from './components/DeleteAllRow';
import { FeatureSwitches } from './components/FeatureSwitches';
import { ProfileCard } from './components/ProfileCard';
import { RestoreRow } from './components/RestoreRow';
import { SaveBackupRow } from './components/SaveBackupRow';
import { UnreadableRecords } from './components/UnreadableRecords';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const padding = useContentPadding(SIZES.tabClearance);
  const isStoreLoaded = useIsStoreLoaded();
  return (
    <HeroScreen>
      <ScrollView keyboardShouldPersistTaps="handled">
        <HeroHeader eyebrow="Runup" headline="Settings" detail="No account. No tracking." />
        <View className="-mt-2 gap-3" style={padding}>
          <UnreadableRecords />
          <ProfileCard />

          <SectionHeading title="Features" />
          <FeatureSwitches />

          <SectionHeading
            title="Your data"
            hint="Trips live only on this device and in your own backups."
          />
          {/* A backup made before past trips have loaded would leave them out. */}
          {isStoreLoaded && (
            <RowCard>
              <SaveBackupRow />
              <RestoreRow />
              <DeleteAllRow />
            </RowCard>
          )}

          <SectionHeading title="About" />
          <RowCard>
            <ListRow
              icon="library-outline"
              title="Sources"
              detail={`Reference data version ${DATA_VERSION}`}
              onPress={() => navigation.navigate('Sources')}
            />
          </RowCard>
        </View>
      </ScrollView>
    </HeroScreen>
  );
}
