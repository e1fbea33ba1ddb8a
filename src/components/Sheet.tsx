import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/lib/useBackButton';
import { BACKDROP_COLOR, defineStyles, GUTTER, LONG_TIMING, radii, space, ThemeProvider, useTheme } from '@/theme';

import type { IconName } from './Icon';
import { RadioRow } from './ListRow';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.85;

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const style = [props.style, { backgroundColor: BACKDROP_COLOR }];
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={style}
    />
  );
}

/** A bottom sheet for menus and choices. It renders at the root, so its children get a device through props. */
export function Sheet({ title, isOpen, onClose, children }: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles();
  const { accentName } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useBackButton(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) return;
    const sheet = sheetRef.current;
    isPresentedRef.current = true;
    // The keyboard would cover the sheet.
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      // A `dismiss` after the user has closed the sheet leaves the library in a state that ignores `present`.
      if (isPresentedRef.current) sheet?.dismiss();
    };
  }, [isOpen]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      onDismiss={handleDismiss}
      animationConfigs={LONG_TIMING}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + space.lg }}>
        <ThemeProvider accent={accentName}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {children}
        </ThemeProvider>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          isSelected={option.value === value}
          onSelect={() => {
            sheetProps.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}

const useStyles = defineStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, backgroundColor: colors.border },
  title: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
}));
