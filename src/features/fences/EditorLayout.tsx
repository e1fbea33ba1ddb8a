import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/Button';
import { MapScreen, useMapPadding } from '@/components/MapScreen';
import { Pill } from '@/components/Pill';
import { FieldError } from '@/components/TextField';
import { goBack } from '@/lib/navigation';
import type { MapPadding } from '@/services/map/types';
import { defineStyles, GUTTER, MIN_TOUCH_SIZE, space } from '@/theme';

/** The style of a ListRow or a SwitchRow that lies directly on the panel. */
export const PANEL_ROW_STYLE = { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: 0 };

/** The `padding` of an editor's MapView. It keeps the drag handles clear of the map buttons. */
export function useEditorMapPadding(): MapPadding {
  return { ...useMapPadding(), left: MIN_TOUCH_SIZE, right: MIN_TOUCH_SIZE };
}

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
  const styles = useStyles();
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

const useStyles = defineStyles((colors) => ({
  content: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  footer: {
    gap: space.sm,
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  saveButton: { flex: 1 },
}));
