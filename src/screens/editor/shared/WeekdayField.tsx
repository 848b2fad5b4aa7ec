import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { Field, type FormFieldProps } from '../../../components/form/Field';
import { Text } from '../../../components/primitives/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../../styles/theme';
import { formatWeekday, WEEKDAYS } from '../../../utils/dates';

/** Monday to Friday, then the weekend, which wraps as a pair when seven toggles do not fit. */
const DAY_GROUPS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];
const TARGET_PADDING = spacing.xs / 2;

/** A toggle for each day. The value is an array of API weekday numbers, Monday first. */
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

  function renderToggle(weekday: number) {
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
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label} style={[styles.row, styles.week]}>
        {DAY_GROUPS.map((days) => (
          <View key={days.join()} style={styles.row}>
            {days.map(renderToggle)}
          </View>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  // Cancels the outer targets' padding, so that the toggles align with the other fields.
  week: { marginHorizontal: -TARGET_PADDING },
  // With `flexGrow`, Yoga would measure each group as a whole line and leave a blank one below.
  target: { minWidth: sizes.touchTarget, padding: TARGET_PADDING },
  day: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
