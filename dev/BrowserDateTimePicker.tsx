import { useState } from 'react';

import { PickerDialog } from '../src/services/PickerDialog';
import type { DateTimePickerProps } from '../src/services/types';
import { fonts, radii, spacing, useTheme } from '../src/styles/theme';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState({ value: props.value, isValid: true });
  return (
    <PickerDialog
      title={title}
      isConfirmDisabled={!selection.isValid}
      onConfirm={() => onConfirm(selection.value)}
      onDismiss={onDismiss}
    >
      <input
        data-testid="date-time-picker"
        aria-label={title}
        type={mode}
        required
        min={minimumDate}
        max={maximumDate}
        value={selection.value}
        onChange={({ target }) =>
          setSelection({ value: target.value, isValid: target.validity.valid })
        }
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.tile,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `20px ${fonts.regular}`,
        }}
      />
    </PickerDialog>
  );
}
