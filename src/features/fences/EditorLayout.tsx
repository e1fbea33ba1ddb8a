import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Button';
import { MapScreen } from '@/components/MapScreen';
import { Pill } from '@/components/Pill';
import { FieldError } from '@/components/TextField';
import { goBack } from '@/lib/navigation';
import { GUTTER, MIN_TOUCH_SIZE, space } from '@/theme';

/** The style of a ListRow or a SwitchRow that lies directly on the panel. */
export const PANEL_ROW_STYLE = { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: 0 };

interface Props {
  map: ReactNode;
  /** What a tap on the map does. */
  hint: string;
  action?: ReactNode;
  mapButtons: ReactNode;
  /** Fixed, because a change of the map's size would move the map under a finger. */
  panelHeight: `${number}%`;
  errorText?: string;
  saveButton: ReactNode;
  deleteButton?: ReactNode;
}

/** The frame of a form that is drawn on a map. */
export function EditorLayout(props: PropsWithChildren<Props>): ReactNode {
  const { hint, errorText, saveButton, deleteButton, children, ...screenProps } = props;
  return (
    <MapScreen
      {...screenProps}
      leading={<IconButton icon="close" label="Close" onPress={goBack} />}
      center={<Pill label={hint} />}
      footer={
        <View style={styles.footer}>
          {errorText ? <FieldError text={errorText} /> : null}
          <View style={styles.buttons}>
            {deleteButton}
            <View style={styles.saveButton}>{saveButton}</View>
          </View>
        </View>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  footer: { gap: space.sm, paddingTop: space.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  saveButton: { flex: 1 },
});
