import type { Event } from '../../api/types';
import { formatEventDates } from '../../utils/eventLabels';

/** Builds "title – venue – dates – booking link", without the last part when there is no link. */
export function buildShareText(event: Event): string {
  return [event.title, event.venue.name, formatEventDates(event), event.bookingUrl]
    .filter(Boolean)
    .join(' – ');
}
