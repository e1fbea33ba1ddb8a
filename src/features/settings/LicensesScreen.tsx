import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCardStyle } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { GUTTER } from '@/theme';

import licenses from './licenses.json';

export function LicensesScreen(): ReactNode {
  const cardStyle = useCardStyle();
  const [selected, setSelected] = useState<(typeof licenses)[number]>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListScreen
        title="Licenses"
        subtitle="Keepsight is built with these open-source libraries"
        list={{
          data: licenses,
          keyExtractor: ({ name }) => name,
          renderItem: ({ item }) => (
            <ListRow
              title={item.name}
              subtitle={item.license}
              style={cardStyle}
              onPress={() => {
                setSelected(item);
                setIsSheetOpen(true);
              }}
            />
          ),
        }}
      />
      <Sheet title={selected?.name ?? ''} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {selected?.text}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: GUTTER } });
