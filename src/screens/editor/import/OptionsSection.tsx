import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportReport, ImportSubject } from '../../../api/imports';
import { IconButton } from '../../../components/controls/IconButton';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { CATEGORY_ICONS } from '../../../components/listings/categoryIcons';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { VenueSearch } from '../shared/VenueSearch';
import { listCategoryOptions } from '../shared/categoryOptions';

import type { SettingsProps } from './settings';

interface OptionsSectionProps extends SettingsProps {
  subject: ImportSubject;
  report: ImportReport;
}

/** The options that supply what the file lacks. */
export function OptionsSection({ subject, report, settings, onChange }: OptionsSectionProps) {
  const { t } = useTranslation();
  const [isChoosingVenue, setIsChoosingVenue] = useState(false);
  const { unlistedVenues, createdVenues } = report.counts;
  const { venue } = settings;
  const categoryRow = <CategoryRow settings={settings} onChange={onChange} />;

  return (
    <>
      <SectionHeader title={t('imports.options.title')} />
      {subject === 'venues' ? (
        <RowGroup>
          {categoryRow}
          <SwitchRow
            icon="map-outline"
            title={t('imports.options.siteListings')}
            subtitle={
              unlistedVenues > 0 && !settings.siteListings
                ? t('imports.options.unlistedHint', { count: unlistedVenues })
                : t('imports.options.siteListingsHint')
            }
            value={settings.siteListings ?? false}
            onValueChange={(siteListings) => onChange({ siteListings })}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <SwitchRow
            icon="eye-outline"
            title={t('imports.options.publish')}
            subtitle={t('imports.options.publishHint')}
            value={settings.publish ?? false}
            onValueChange={(publish) => onChange({ publish })}
          />
          {createdVenues > 0 && categoryRow}
          <Row
            icon="business-outline"
            title={venue?.name ?? t('imports.options.venue')}
            subtitle={t('imports.options.venueHint')}
            expanded={isChoosingVenue}
            onPress={venue ? undefined : () => setIsChoosingVenue(!isChoosingVenue)}
            accessory={
              venue && (
                <IconButton
                  icon="close"
                  label={t('imports.options.clearVenue')}
                  onPress={() => onChange({ venue: undefined })}
                />
              )
            }
          />
        </RowGroup>
      )}
      {isChoosingVenue && (
        <Card>
          <VenueSearch
            onChoose={(chosenVenue) => {
              setIsChoosingVenue(false);
              onChange({ venue: chosenVenue });
            }}
          />
        </Card>
      )}
    </>
  );
}

function CategoryRow({ settings: { category = 'other' }, onChange }: SettingsProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Row
        icon={CATEGORY_ICONS[category]}
        tone={category}
        title={t('imports.options.category')}
        subtitle={t(`catalog.categories.${category}`)}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('imports.options.category')}
        message={t('imports.options.categoryHint')}
        options={listCategoryOptions()}
        value={category}
        onSelect={(value) => onChange({ category: value })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
