import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/theme';

import { useCardStyle } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  /** The feature's current value, in about 15 characters. */
  subtitle: string;
  /** Marks `subtitle` as something that needs attention. */
  isHighlighted?: boolean;
  href: Href;
  /** A tab is below the device's screens, so the tile goes back to it instead of opening a second copy. */
  opensTab?: boolean;
}

const MIN_WIDTH_AT_DEFAULT_TEXT_SIZE = 150;

/** Half a row of a wrapping container, or a whole one where large text would break its title. */
export function FeatureTile({ icon, title, subtitle, isHighlighted, href, opensTab }: Props): ReactNode {
  const cardStyle = useCardStyle();
  const minWidth = MIN_WIDTH_AT_DEFAULT_TEXT_SIZE * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => (opensTab ? router.dismissTo(href) : router.navigate(href))}
      style={[cardStyle, styles.tile, { minWidth }]}
    >
      <IconTile name={icon} size={36} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={isHighlighted ? 'accent' : 'textMuted'} numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.md },
  texts: { flex: 1 },
});
