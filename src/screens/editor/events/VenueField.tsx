import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../../components/form/Field';
import { PickerButton } from '../../../components/form/PickerButton';
import { spacing } from '../../../styles/theme';
import { VenueSearch } from '../shared/VenueSearch';

import type { EventValues } from './eventValues';

/** The event's venue. It keeps its value while the search for another is open. */
export function VenueField({ control }: { control: Control<EventValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'venue' });
  const [isChanging, setIsChanging] = useState(false);
  const venue = field.value;
  const label = t('editor.fields.venue');

  return (
    <Field
      label={label}
      hint={venue?.archived ? t('editor.venues.archivedNotice') : undefined}
      error={fieldState.error?.message}
    >
      <View style={styles.content}>
        {venue && (
          <PickerButton
            label={label}
            text={venue.name}
            placeholder={t('common.form.choose')}
            icon={isChanging ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsChanging(!isChanging)}
          />
        )}
        {(!venue || isChanging) && (
          <VenueSearch
            onChoose={(chosenVenue) => {
              field.onChange(chosenVenue);
              setIsChanging(false);
            }}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
