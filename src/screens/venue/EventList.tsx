import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/types';
import { Button } from '../../components/controls/Button';
import { SeriesRow } from '../../components/listings/SeriesRow';

const PAGE_SIZE = 15;

/** Shows `events` a page at a time, since the screen's scroll view is not virtualised. */
export function EventList({ events }: { events: Event[] }) {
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
