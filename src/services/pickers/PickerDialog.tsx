import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { BACKDROP_COLOR, defineStyles, radii, space, textStyles } from '@/theme';

interface PickerDialogProps {
  title: string;
  isValid?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The frame for a picker that has no dialog of its own. */
export function PickerDialog(props: PropsWithChildren<PickerDialogProps>): ReactNode {
  const { title, isValid = true, onConfirm, onCancel, children } = props;
  const styles = useStyles();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View style={styles.card}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          {children}
          <View style={styles.actions}>
            <Pressable
              role="button"
              onPress={onCancel}
              style={({ pressed }) => [styles.button, pressed && styles.dimmed]}
            >
              <Text style={styles.label}>Cancel</Text>
            </Pressable>
            <Pressable
              role="button"
              disabled={!isValid}
              onPress={onConfirm}
              style={({ pressed }) => [styles.button, styles.primary, (pressed || !isValid) && styles.dimmed]}
            >
              <Text style={[styles.label, styles.primaryLabel]}>Done</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'center', padding: space.sm, backgroundColor: BACKDROP_COLOR },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 358,
    gap: space.lg,
    padding: space.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { ...textStyles.heading, color: colors.text },
  actions: { flexDirection: 'row', gap: space.md },
  button: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  primary: { backgroundColor: colors.accent },
  dimmed: { opacity: 0.6 },
  label: { ...textStyles.subheading, color: colors.text },
  primaryLabel: { color: colors.onAccent },
}));
