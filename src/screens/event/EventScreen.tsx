import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';
import { useSavedItem } from '../../api/savedEvents';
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
import { ReminderRow } from '../../components/saving/ReminderRow';
import { useMemberAction } from '../../components/saving/useMemberAction';
import { useSaveToggle } from '../../components/saving/useSaveToggle';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';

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
  const runMemberAction = useMemberAction();
  const { isSaved, toggleSaved } = useSaveToggle(event);
  const savedItem = useSavedItem(event.id);
  const addToCalendar = useAddToCalendar(event);
  const [isChoosingDate, setIsChoosingDate] = useState(false);

  function shareEvent() {
    return share
      .shareText(buildShareText(event))
      .catch(() => showToast({ tone: 'error', message: t('event.shareFailed') }));
  }

  async function startCalendarEntry() {
    if (needsVisitDate(event)) setIsChoosingDate(true);
    else await addToCalendar();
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
          onPress={() => runMemberAction({ type: 'share', event, run: shareEvent })}
        />
      }
      footer={
        <ActionBar>
          <Button
            icon={isSaved ? 'star' : 'star-outline'}
            label={t(isSaved ? 'saved.saved' : 'saved.save')}
            onPress={toggleSaved}
          />
          <Button
            variant="secondary"
            icon="calendar-outline"
            label={t('event.calendar.add')}
            disabled={event.status === 'cancelled'}
            onPress={() => runMemberAction({ type: 'calendar', event, run: startCalendarEntry })}
          />
        </ActionBar>
      }
    >
      <EventDetails
        event={event}
        extraRow={savedItem && event.kind !== 'site' && <ReminderRow item={savedItem} />}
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

/** Offline, the saved copy may be the only one, or newer than the last response for this screen. */
function getNewerEvent(fetched?: Event, saved?: Event): Event | undefined {
  if (!fetched || !saved) return fetched ?? saved;
  return Date.parse(saved.updatedAt) > Date.parse(fetched.updatedAt) ? saved : fetched;
}

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { t } = useTranslation();
  const query = useEvent(route.params.eventId);
  const savedItem = useSavedItem(route.params.eventId);
  const event = getVisibleData({
    error: query.error,
    data: getNewerEvent(query.data, savedItem?.event),
  });
  if (!event) return <DetailFallback title={t('catalog.kinds.event')} query={query} />;
  return <EventContent event={event} updatedAt={query.dataUpdatedAt} onRefresh={query.refetch} />;
}
