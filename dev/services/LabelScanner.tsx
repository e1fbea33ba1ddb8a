import axios from 'axios';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, Text, TextInput, View } from 'react-native';

import { useServices } from '@/services/ServicesProvider';
import type { ScannerProps } from '@/services/types';
import { defineStyles, MIN_TOUCH_SIZE, radii, space, textStyles, useTheme } from '@/theme';

interface Simulator {
  imei: string;
  name: string;
  isBound: boolean;
}

/** Stands in for the camera: the user picks the label of an unbound simulator, or types a label's text. */
export function LabelScanner({ onScan, style }: ScannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const [simulators, setSimulators] = useState<Simulator[]>([]);

  useEffect(() => {
    axios.get<Simulator[]>(`${apiUrl}/dev/simulators`).then(
      ({ data }) => setSimulators(data.filter((simulator) => !simulator.isBound)),
      () => setSimulators([]),
    );
  }, [apiUrl]);

  return (
    <View style={[styles.frame, style]}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <TextInput
          aria-label="Label text"
          placeholder="Type a label and press Enter"
          placeholderTextColor={colors.textMuted}
          autoCapitalize="none"
          onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
          style={[styles.row, styles.code]}
        />
        {simulators.map(({ imei, name }) => (
          <Pressable
            key={imei}
            role="button"
            aria-label={`Scan ${name}`}
            onPress={() => onScan(`IMEI:${imei}`)}
            style={styles.row}
          >
            <Text style={styles.name}>{name}</Text>
            <Text style={styles.code}>IMEI:{imei}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.xl },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
  name: { ...textStyles.label, color: colors.text },
  code: { ...textStyles.mono, color: colors.textMuted },
}));
