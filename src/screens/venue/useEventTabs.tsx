import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VenueDetail } from '../../api/types';
import type { useVenue } from '../../api/venueDetail';
import { SegmentedTabs } from '../../components/controls/SegmentedTabs';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryFallback } from '../../components/feedback/QueryView';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { useIsOnline } from '../../stores/connectivity';
import { useSearchStore } from '../../stores/searchState';
import { collapseSeries } from '../../utils/series';
import { joinDetails } from '../../utils/text';

/**
 * The "On now" and "Coming up" tabs, which are always relative to today. Returns the tab bar, the
 * selected tab's events, and the notice that follows them when they are incomplete or absent.
 */
export function useEventTabs(venue: VenueDetail, query: ReturnType<typeof useVenue>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchAround = useSearchStore((state) => state.searchAround);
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

  function searchNearby() {
    searchAround(venue, 'pin');
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  const emptyAction =
    comingUp.length > 0
      ? { label: t('venue.seeUpcoming'), onPress: () => setTab('comingUp') }
      : { label: t('venue.seeNearby'), onPress: searchNearby };

  function renderNotice() {
    if (!isComplete[tab]) {
      return isOnline ? (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />
      ) : (
        <Notice icon="cloud-offline-outline" message={t('venue.offlineWeekOnly')} />
      );
    }
    if (eventsByTab[tab].length > 0) return null;
    return (
      <EmptyState
        icon="calendar-outline"
        message={t(tab === 'onNow' ? 'venue.nothingNow' : 'venue.nothingUpcoming')}
        action={emptyAction}
      />
    );
  }

  return {
    tabBar: <SegmentedTabs tabs={tabs} value={tab} onChange={setTab} />,
    events: eventsByTab[tab],
    notice: renderNotice(),
  };
}
