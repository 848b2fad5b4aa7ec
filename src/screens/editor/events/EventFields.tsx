import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { FormSection } from '../shared/FormSection';
import { PhotoField } from '../shared/PhotoField';
import { URL_INPUT_PROPS } from '../shared/fieldSchemas';

import { ScheduleFields } from './ScheduleFields';
import { VenueField } from './VenueField';
import type { EventValues } from './eventValues';

const KINDS = ['event', 'exhibition', 'site'] as const;
const PRICE_TYPES = ['free', 'paid', 'unknown'] as const;
const ACCESS_FEATURES = ['signed', 'captioned', 'audio_described', 'relaxed'] as const;

interface EventFieldsProps {
  form: UseFormReturn<EventValues>;
  canRepeat: boolean;
}

export function EventFields({ form, canRepeat }: EventFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const venue = useWatch({ control, name: 'venue' });
  const bindField = (name: keyof EventValues) => ({
    control,
    name,
    label: t(`editor.fields.${name}`),
  });

  return (
    <>
      <FormSection>
        <TextField {...bindField('title')} autoCapitalize="words" />
        <ChoiceField
          {...bindField('kind')}
          options={KINDS.map((value) => ({ value, label: t(`catalog.kinds.${value}`) }))}
        />
        <VenueField control={control} />
      </FormSection>

      <FormSection title={t('editor.events.sections.when')}>
        <ScheduleFields form={form} canRepeat={canRepeat} />
      </FormSection>

      <FormSection title={t('editor.events.sections.about')}>
        <TextField {...bindField('description')} optional multiline />
        <PhotoField
          form={form}
          category={venue?.category ?? 'other'}
          hint={t('editor.photo.eventHint')}
        />
      </FormSection>

      <FormSection title={t('editor.events.sections.tickets')}>
        <ChoiceField
          {...bindField('priceType')}
          options={PRICE_TYPES.map((value) => ({
            value,
            label: t(`editor.events.priceTypes.${value}`),
          }))}
        />
        <TextField {...bindField('priceNote')} optional hint={t('editor.events.priceNoteHint')} />
        <TextField {...bindField('bookingUrl')} optional {...URL_INPUT_PROPS} />
        <ChoiceField
          {...bindField('accessFeatures')}
          optional
          multiple
          options={ACCESS_FEATURES.map((value) => ({
            value,
            label: t(`catalog.accessFeatures.${value}`),
          }))}
        />
      </FormSection>
    </>
  );
}
