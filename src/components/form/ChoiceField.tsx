import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Chip } from '../controls/Chip';
import type { Option } from '../overlays/OptionSheet';

import { Field, type FormFieldProps } from './Field';

interface ChoiceFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: readonly Option<string | number>[];
  /** The field's value is then an array of the chosen values, in the order of `options`. */
  multiple?: boolean;
}

/** A choice among a few options, all visible as chips. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  multiple,
  ...fieldProps
}: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const chosenValues: (string | number)[] = multiple ? field.value : [field.value];

  function listToggledValues(toggledValue: string | number) {
    return options
      .map(({ value }) => value)
      .filter((value) => chosenValues.includes(value) !== (value === toggledValue));
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={fieldProps.label}
        style={styles.options}
      >
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role={multiple ? 'checkbox' : 'radio'}
            label={label}
            icon={icon}
            selected={chosenValues.includes(value)}
            onPress={() => field.onChange(multiple ? listToggledValues(value) : value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
