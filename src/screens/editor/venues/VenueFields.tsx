import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/form/ChoiceField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { FormSection } from '../shared/FormSection';
import { PhotoField } from '../shared/PhotoField';
import { listCategoryOptions } from '../shared/categoryOptions';
import { URL_INPUT_PROPS } from '../shared/fieldSchemas';

import { HoursFields } from './HoursFields';
import { PositionFields } from './PositionFields';
import { SimilarVenueNotice } from './SimilarVenueNotice';
import type { VenueValues } from './venueValues';

const FACILITIES = ['stepFreeEntry', 'accessibleToilet', 'hearingLoop'] as const;
const AVAILABILITIES = ['yes', 'no', 'unknown'] as const;

interface VenueFieldsProps {
  form: UseFormReturn<VenueValues>;
  /** Undefined for a new venue. */
  venueId?: string;
}

export function VenueFields({ form, venueId }: VenueFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const bindField = (name: keyof VenueValues) => ({
    control,
    name,
    label: t(`editor.fields.${name}`),
  });

  return (
    <>
      <FormSection>
        <TextField {...bindField('name')} autoCapitalize="words" />
        <ChoiceField {...bindField('category')} options={listCategoryOptions()} />
        {!venueId && category === 'site' && (
          <SwitchField
            {...bindField('publishSiteListing')}
            hint={t('editor.venues.siteListingHint')}
          />
        )}
      </FormSection>

      <FormSection title={t('editor.venues.sections.location')}>
        <TextField {...bindField('address')} optional autoCapitalize="words" />
        <PositionFields form={form} />
        <SimilarVenueNotice control={control} venueId={venueId} />
      </FormSection>

      <FormSection title={t('editor.venues.sections.about')}>
        <TextField {...bindField('description')} optional multiline />
        <TextField
          {...bindField('otherNames')}
          optional
          multiline
          hint={t('editor.venues.otherNamesHint')}
        />
        <TextField {...bindField('websiteUrl')} optional {...URL_INPUT_PROPS} />
        <PhotoField form={form} category={category} hint={t('editor.photo.venueHint')} />
      </FormSection>

      <FormSection title={t('editor.venues.sections.opening')}>
        <HoursFields control={control} />
        <TextField
          {...bindField('openingNotes')}
          optional
          multiline
          hint={t('editor.venues.openingNotesHint')}
        />
      </FormSection>

      <FormSection title={t('editor.venues.sections.access')}>
        {FACILITIES.map((name) => (
          <ChoiceField
            key={name}
            {...bindField(name)}
            options={AVAILABILITIES.map((value) => ({
              value,
              label: t(`editor.venues.availability.${value}`),
            }))}
          />
        ))}
      </FormSection>
    </>
  );
}
