import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';
import type { Event } from '../../api/types';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { getVisibleData } from '../../components/feedback/QueryView';
import { showToast } from '../../components/feedback/toast';
import { ActionBar } from '../../components/layout/ActionBar';
import { DetailFallback } from '../../components/layout/DetailFallback';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { EventDetails } from '../../components/listings/EventDetails';
import { getEventPicture } from '../../components/listings/ListingImage';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useSessionStore } from '../../stores/session';

import { VisitDateSheet } from './VisitDateSheet';
import { needsVisitDate } from './calendarEntry';
import { buildShareText } from './shareText';
import { useAddToCalendar } from './useAddToCalendar';

interface EventContentProps {
  event: Event;
  updatedAt: number;
  onRefresh: () => Promise<unknown>;
}

function EventContent({ event, ...frameProps }: EventContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share } = useServices();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const addToCalendar = useAddToCalendar(event);
  const [isChoosingDate, setIsChoosingDate] = useState(false);

  function runAsMember(action: () => unknown) {
    return isSignedIn ? action() : navigation.navigate('SignIn');
  }

  function shareEvent() {
    return share
      .shareText(buildShareText(event))
      .catch(() => showToast({ tone: 'error', message: t('event.shareFailed') }));
  }

  function startCalendarEntry() {
    return needsVisitDate(event) ? setIsChoosingDate(true) : addToCalendar();
  }

  return (
    <DetailScreen
      {...frameProps}
      title={event.title}
      picture={getEventPicture(event)}
      actions={
        <IconButton
          variant="header"
          icon="share-outline"
          label={t('event.share')}
          onPress={() => runAsMember(shareEvent)}
        />
      }
      footer={
        <ActionBar>
          <Button
            variant="secondary"
            icon="calendar-outline"
            label={t('event.calendar.add')}
            disabled={event.status === 'cancelled'}
            onPress={() => runAsMember(startCalendarEntry)}
          />
        </ActionBar>
      }
    >
      <EventDetails
        event={event}
        onOpenVenue={() => navigation.navigate('Venue', { venueId: event.venueId }, { pop: true })}
      />
      {isChoosingDate && (
        <VisitDateSheet
          event={event}
          onChoose={addToCalendar}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </DetailScreen>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { t } = useTranslation();
  const query = useEvent(route.params.eventId);
  const event = getVisibleData(query);
  if (!event) return <DetailFallback title={t('catalog.kinds.event')} query={query} />;
  return <EventContent event={event} updatedAt={query.dataUpdatedAt} onRefresh={query.refetch} />;
}
