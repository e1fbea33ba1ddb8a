import { useRef, useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';

import { defineStyles, fontFamilies, radii, space, useTheme } from '@/theme';

import { MAX_FONT_MULTIPLIER, Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  isMono?: boolean;
}

export function TextField({ label, hint, error, isMono, onFocus, onBlur, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        <Text variant="caption" color="textMuted" aria-hidden>
          {label}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isMono && styles.monoInput]}
          {...props}
        />
      </Pressable>
      {error ? <FieldError text={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.message}>
      {text}
    </Text>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField that is bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>): ReactNode {
  const { control, name, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: {
    minHeight: 26,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  monoInput: { fontFamily: fontFamilies.mono, fontSize: 18, letterSpacing: 1 },
  message: { paddingHorizontal: space.xs },
}));
