import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event, VenueDetail } from '../../api/types';
import type { useVenue } from '../../api/venueDetail';
import { Button } from '../../components/controls/Button';
import { SegmentedTabs } from '../../components/controls/SegmentedTabs';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryFallback } from '../../components/feedback/QueryView';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SeriesRow } from '../../components/listings/SeriesRow';
import { TagList } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { useLondonNow } from '../../components/useLondonNow';
import { useIsOnline } from '../../stores/connectivity';
import { formatDay } from '../../utils/dates';
import { getHoursStatus } from '../../utils/openingHours';
import { collapseSeries } from '../../utils/series';
import { joinDetails } from '../../utils/text';

const PAGE_SIZE = 15;

/** Shows `events` a page at a time, since the screen's scroll view is not virtualised. */
function EventList({ events }: { events: Event[] }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      {events.slice(0, rowCount).map((event) => (
        <SeriesRow key={event.id} event={event} showVenue={false} />
      ))}
      {events.length > rowCount && (
        <Button
          variant="secondary"
          label={t('venue.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** What is on at the venue on a search `date` other than today. */
export function SearchDateEvents({ venue, date }: { venue: VenueDetail; date: string }) {
  const { t } = useTranslation();
  const now = useLondonNow();
  const hoursStatus = getHoursStatus(venue.searchDateHours, now);
  return (
    <>
      <SectionHeader title={t('venue.onDate', { date: formatDay(date, now.date) })} />
      <TagList tags={hoursStatus ? [hoursStatus] : []} />
      <EventList events={venue.searchDateEvents} />
      {venue.searchDateEvents.length === 0 && (
        <Text color="textSecondary">{t('venue.nothingOnDate')}</Text>
      )}
      <SectionHeader title={t('venue.allListings')} />
    </>
  );
}

interface VenueEventTabsProps {
  venue: VenueDetail;
  query: ReturnType<typeof useVenue>;
}

/** The "On now" and "Coming up" tabs, which are always relative to today. */
export function VenueEventTabs({ venue, query }: VenueEventTabsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<'onNow' | 'comingUp'>('onNow');
  const comingUp = useMemo(() => collapseSeries(venue.upcomingEvents), [venue.upcomingEvents]);
  const eventsByTab = { onNow: venue.currentEvents, comingUp };
  // The offline copy holds only the coming week.
  const isComplete = { onNow: true, comingUp: !query.isFromOfflineCopy };
  const tabs = (['onNow', 'comingUp'] as const).map((value) => ({
    value,
    label: joinDetails([
      t(`venue.${value}`),
      isComplete[value] && String(eventsByTab[value].length),
    ]),
  }));
  const upcomingAction = { label: t('venue.seeUpcoming'), onPress: () => setTab('comingUp') };

  return (
    <>
      <SegmentedTabs tabs={tabs} value={tab} onChange={setTab} />
      <EventList key={tab} events={eventsByTab[tab]} />
      {!isComplete[tab] && isOnline && (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />
      )}
      {!isComplete[tab] && !isOnline && (
        <Notice icon="cloud-offline-outline" message={t('venue.offlineWeekOnly')} />
      )}
      {isComplete[tab] && eventsByTab[tab].length === 0 && (
        <EmptyState
          icon="calendar-outline"
          message={t(tab === 'onNow' ? 'venue.nothingNow' : 'venue.nothingUpcoming')}
          action={comingUp.length > 0 ? upcomingAction : undefined}
        />
      )}
    </>
  );
}
