import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { SwitchField } from '../../../components/form/SwitchField';
import { createThemedStyles, sizes, spacing } from '../../../styles/theme';
import { listWeeklyHours } from '../../../utils/openingHours';
import { WeekdayField } from '../shared/WeekdayField';
import { WrappingRow } from '../shared/WrappingRow';

import {
  createException,
  createHoursGroup,
  MAX_EXCEPTION_COUNT,
  toOpeningHours,
} from './hoursValues';
import type { VenueValues } from './venueValues';

interface ControlProps {
  control: Control<VenueValues>;
}

/** Edits the weekly hours as groups of days, and the dates that differ from them. */
export function HoursFields({ control }: ControlProps) {
  const { t } = useTranslation();
  const isKnown = useWatch({ control, name: 'openingHours.isKnown' });
  return (
    <>
      <SwitchField
        control={control}
        name="openingHours.isKnown"
        label={t('editor.hours.known')}
        hint={t('editor.hours.knownHint')}
      />
      {isKnown && <WeeklyFields control={control} />}
      {isKnown && <ExceptionFields control={control} />}
    </>
  );
}

function WeeklyFields({ control }: ControlProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'openingHours.groups' });
  const values = useWatch({ control, name: 'openingHours' });
  const hours = toOpeningHours(values);
  return (
    <>
      {fields.map(({ id }, index) => (
        <Entry
          key={id}
          removeLabel={t('editor.hours.removeGroup')}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        >
          <WeekdayField
            control={control}
            name={`openingHours.groups.${index}.weekdays`}
            label={t('editor.hours.days')}
          />
          <PeriodFields control={control} name={`openingHours.groups.${index}`} />
        </Entry>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('editor.hours.addGroup')}
        onPress={() => append(createHoursGroup(values.groups))}
      />
      {hours && (
        <Notice
          icon="time-outline"
          message={listWeeklyHours(hours)
            .map(({ days, times }) => `${days}: ${times}`)
            .join('\n')}
        />
      )}
    </>
  );
}

function ExceptionFields({ control }: ControlProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'openingHours.exceptions' });
  const exceptions = useWatch({ control, name: 'openingHours.exceptions' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const name = `openingHours.exceptions.${index}` as const;
        return (
          <Entry
            key={id}
            removeLabel={t('editor.hours.removeException')}
            onRemove={() => remove(index)}
          >
            <DateTimeField
              control={control}
              name={`${name}.date`}
              mode="date"
              label={t('editor.hours.exceptionDate')}
            />
            <SwitchField
              control={control}
              name={`${name}.isClosed`}
              label={t('editor.hours.closedAllDay')}
            />
            {exceptions[index]?.isClosed === false && (
              <PeriodFields control={control} name={name} />
            )}
          </Entry>
        );
      })}
      {fields.length < MAX_EXCEPTION_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('editor.hours.addException')}
          onPress={() => append(createException())}
        />
      )}
    </>
  );
}

function PeriodFields({
  control,
  name,
}: ControlProps & { name: `openingHours.${'groups' | 'exceptions'}.${number}` }) {
  const { t } = useTranslation();
  return (
    <WrappingRow>
      <DateTimeField
        control={control}
        name={`${name}.opens`}
        mode="time"
        label={t('editor.hours.opens')}
      />
      <DateTimeField
        control={control}
        name={`${name}.closes`}
        mode="time"
        label={t('editor.hours.closes')}
      />
    </WrappingRow>
  );
}

function Entry({
  removeLabel,
  onRemove,
  children,
}: {
  removeLabel: string;
  onRemove?: () => void;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      {children}
      {onRemove && (
        <Button variant="text" icon="trash-outline" label={removeLabel} onPress={onRemove} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
