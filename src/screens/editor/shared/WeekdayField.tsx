import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { Field, type FormFieldProps } from '../../../components/form/Field';
import { Text } from '../../../components/primitives/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../../styles/theme';
import { formatWeekday, WEEKDAYS } from '../../../utils/dates';

/** Seven toggles on one line. The value is an array of API weekday numbers, Monday first. */
export function WeekdayField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values>) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const weekdays: number[] = field.value;

  function toggleWeekday(toggled: number) {
    field.onChange(WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === toggled)));
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label} style={styles.row}>
        {WEEKDAYS.map((weekday) => {
          const isChosen = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday)}
              aria-checked={isChosen}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View style={[styles.day, isChosen && styles.chosen]}>
                <Text variant="tag" color={isChosen ? 'onPrimary' : 'text'}>
                  {formatWeekday(weekday, 'short')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin lets seven 44 pt targets fit on a 360 pt screen.
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  target: { minWidth: '14.2%', padding: spacing.xs / 2 },
  day: {
    minWidth: sizes.touchTarget - spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
