import { useTranslation } from 'react-i18next';

import type { Venue } from '../../api/types';
import { WalkButton } from '../../components/listings/WalkButton';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useOpenUrl } from '../../components/useOpenUrl';
import { useSearchStore } from '../../stores/searchState';
import { formatAddressLabel } from '../../utils/address';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import { joinDetails } from '../../utils/text';

import { OpeningHoursRow } from './OpeningHoursRow';

const ACCESS_FIELDS = ['stepFreeEntry', 'accessibleToilet', 'hearingLoop'] as const;

function AddressRow({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const center = useSearchStore((state) => state.center);
  const isFromUser = useSearchStore((state) => state.origin === 'user');
  const distanceMeters = center ? getDistanceMeters(center, venue) : undefined;
  const distance = distanceMeters === undefined ? undefined : formatDistance(distanceMeters);
  return (
    <Row
      icon="location-outline"
      title={formatAddressLabel(venue) || venue.name}
      subtitle={distance && t(isFromUser ? 'catalog.away' : 'catalog.fromPin', { distance })}
      accessory={
        <WalkButton venue={venue} metersFromUser={isFromUser ? distanceMeters : undefined} />
      }
    />
  );
}

/** The card of a venue's address, hours, access and website. What is unknown has no row. */
export function VenueFacts({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { openingHours, openingNotes, websiteUrl } = venue;
  const access = joinDetails(
    ACCESS_FIELDS.map((field) => {
      const availability = venue[field];
      return availability !== 'unknown' && t(`venue.access.${availability}.${field}`);
    }),
  );
  return (
    <RowGroup>
      <AddressRow venue={venue} />
      {openingHours && <OpeningHoursRow venue={venue} openingHours={openingHours} />}
      {!openingHours && openingNotes !== '' && (
        <Row icon="time-outline" title={t('venue.openingHours')} subtitle={openingNotes} />
      )}
      {access !== '' && (
        <Row icon="accessibility-outline" title={t('venue.access.title')} subtitle={access} />
      )}
      {websiteUrl && (
        <Row
          role="link"
          icon="globe-outline"
          title={t('venue.website')}
          subtitle={websiteUrl.split('/')[2]}
          onPress={() => openUrl(websiteUrl)}
        />
      )}
    </RowGroup>
  );
}
