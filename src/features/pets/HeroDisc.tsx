import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { defineStyles, getTint, radii, space, useTheme } from '@/theme';

const DISC_SIZE = 132;
export const HERO_SIZE = DISC_SIZE + 2 * space.md;

/** The picture of a screen's one large action. The control around it carries the role. */
export function HeroDisc({ icon, isBusy }: { icon: IconName; isBusy?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.halo}>
      <View style={styles.disc}>
        {isBusy ? (
          <ActivityIndicator size="large" color={colors.onAccent} />
        ) : (
          <Icon name={icon} size={56} color="onAccent" />
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  halo: { padding: space.md, borderRadius: radii.round, backgroundColor: getTint(colors.accent) },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
