import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { openUrl } from '@/lib/links';
import { space } from '@/theme';

const MAP_TERMS_URL = 'https://yandex.com/legal/maps_termsofuse/';

async function openMapTerms(): Promise<void> {
  if (!(await openUrl(MAP_TERMS_URL))) showToast('No browser on this phone could open the page.', 'warning');
}

export function AboutScreen(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title="About">
      <View style={styles.brand}>
        <BrandMark size={56} />
        <Text variant="heading">Keepsight</Text>
        {version ? (
          <Text variant="mono" color="textMuted">
            Version {version}
          </Text>
        ) : null}
      </View>
      <RowGroup title="Your data">
        <ListRow icon="eye" title="Who sees a location" subtitle="The owner, and the co-guardians they let in" />
        <ListRow icon="time" title="How long it is kept" subtitle="180 days, or until the device is unbound" />
        <ListRow icon="phone-portrait" title="Your phone's location" subtitle="Only shown on your map, never tracked" />
      </RowGroup>
      <RowGroup title="Legal">
        <ListRow icon="code-slash" title="Open-source licenses" onPress={() => router.push('/settings/licenses')} />
        <ListRow
          icon="map"
          title="Yandex Maps terms of use"
          trailing={<Icon name="open-outline" size={16} color="textMuted" />}
          onPress={openMapTerms}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, paddingVertical: space.md },
});
