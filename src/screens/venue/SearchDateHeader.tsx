import { useTranslation } from 'react-i18next';

import type { VenueDetail } from '../../api/types';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { TagList } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { useLondonNow } from '../../components/useLondonNow';
import { formatDay } from '../../utils/dates';
import { getHoursStatus } from '../../utils/openingHours';

/** The heading of the venue's events on a search `date` other than today. */
export function SearchDateHeader({ venue, date }: { venue: VenueDetail; date: string }) {
  const { t } = useTranslation();
  const now = useLondonNow();
  const hoursStatus = getHoursStatus(venue.searchDateHours, now);
  return (
    <>
      <SectionHeader title={t('venue.onDate', { date: formatDay(date, now.date) })} />
      <TagList tags={hoursStatus ? [hoursStatus] : []} />
      {venue.searchDateEvents.length === 0 && (
        <Text color="textSecondary">{t('venue.nothingOnDate')}</Text>
      )}
    </>
  );
}
