import type { Event } from '../../api/types';
import { formatEventDates } from '../../utils/eventLabels';

/** Builds "title – venue – dates – booking link", without the last part when there is no link. */
export function buildShareText(event: Event): string {
  // No-break spaces are for the screen only.
  const dates = formatEventDates(event).replaceAll('\u00A0', ' ');
  return [event.title, event.venue.name, dates, event.bookingUrl].filter(Boolean).join(' – ');
}
