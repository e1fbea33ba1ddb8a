import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Modal, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { defineStyles, GUTTER, radii, ThemeProvider } from '@/theme';

import { PanelContent } from './PanelContent';
import { panelQueryClient } from './queries';

/** Mounted beside App, so it has providers of its own. It reopens on the simulator that it last showed. */
export function SimulatorPanel(): ReactNode {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [isOpen, setIsOpen] = useState(false);
  const [selectedImei, setSelectedImei] = useState<string | null>(null);
  const closePanel = (): void => setIsOpen(false);
  return (
    <QueryClientProvider client={panelQueryClient}>
      <ThemeProvider scheme={scheme}>
        <EdgeTab onPress={() => setIsOpen(true)} />
        <Modal visible={isOpen} animationType="fade" onRequestClose={closePanel}>
          <SafeAreaProvider>
            <PanelContent selectedImei={selectedImei} onSelect={setSelectedImei} onClose={closePanel} />
          </SafeAreaProvider>
        </Modal>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

/** Narrower than the screens' gutter, so it covers no control. */
function EdgeTab({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <Touchable aria-label="Open the simulator panel" onPress={onPress} style={styles.tab}>
        <Icon name="chevron-back" size={12} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  anchor: { position: 'absolute', top: '38%', right: 0 },
  tab: {
    width: GUTTER - 1,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: radii.tile,
    backgroundColor: colors.accent,
  },
}));
