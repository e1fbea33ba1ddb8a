import { useState, type ReactNode } from 'react';

import { PickerDialog } from '@/services/pickers/PickerDialog';
import type { DateTimePickerProps } from '@/services/types';
import { fontFamilies, radii, space, useTheme } from '@/theme';

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, minDate, maxDate, onConfirm, onCancel } = props;
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState({ value: props.value, isValid: true });
  return (
    <PickerDialog title={title} isValid={draft.isValid} onConfirm={() => onConfirm(draft.value)} onCancel={onCancel}>
      <input
        required
        data-testid="date-time-input"
        aria-label={title}
        type={mode}
        min={minDate}
        max={maxDate}
        value={draft.value}
        onChange={({ target }) => setDraft({ value: target.value, isValid: target.validity.valid })}
        style={{
          padding: space.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.button,
          outlineColor: colors.accent,
          background: colors.background,
          color: colors.text,
          colorScheme: scheme,
          font: `20px ${fontFamilies.mono}, monospace`,
        }}
      />
    </PickerDialog>
  );
}
