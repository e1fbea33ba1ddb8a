import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { defineStyles, space } from '@/theme';

/** Fills the area of a map that has no position to show. */
export function NoLocationNotice({ title, message }: { title: string; message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <IconTile name="location" color="warning" size={48} />
      <Text variant="subheading">{title}</Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    backgroundColor: colors.surface,
  },
  message: { maxWidth: 300 },
}));
