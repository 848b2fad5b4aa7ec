import { Picker } from '@react-native-picker/picker';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing, useTheme } from '../../styles/theme';
import type { Option } from '../overlays/OptionSheet';

import { Field, type FormFieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

/** A choice in the platform's own control: a menu on Android and a wheel on iOS. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...fieldProps
}: FormFieldProps<Values> & { options: readonly Option<string>[] }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View style={[inputStyles.box, styles.frame]}>
        <Picker
          accessibilityLabel={fieldProps.label}
          mode="dropdown"
          selectedValue={field.value}
          onValueChange={(value) => field.onChange(value)}
          dropdownIconColor={colors.textSecondary}
          style={[inputStyles.text, styles.picker]}
          itemStyle={[inputStyles.text, styles.wheel]}
        >
          {options.map(({ value, label }) => (
            <Picker.Item key={value} value={value} label={label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', paddingHorizontal: spacing.sm, paddingVertical: 0 },
  picker: { minHeight: sizes.control, borderWidth: 0, backgroundColor: colors.surface },
  wheel: { height: sizes.pickerWheel },
}));
