import type { Event } from '../../api/types';
import { i18n } from '../../i18n';
import type { LondonDateTime } from '../../utils/dates';
import { getEventStatusLabel, getPriceLabel, isOnDate } from '../../utils/eventLabels';
import { getHoursStatus, type HoursStatus } from '../../utils/openingHours';
import type { TagProps } from '../primitives/Tag';

/** Returns the status of the venue's hours when they decide whether `event` can be visited. */
export function getVisitHoursStatus(event: Event, now: LondonDateTime): HoursStatus | undefined {
  const { hours } = event.venue;
  // A timed event may run outside the venue's usual hours.
  const hasOwnHours = event.kind === 'event' && event.startTime !== undefined;
  if (!hours || hasOwnHours || !isOnDate(event, hours.date)) return undefined;
  return getHoursStatus(hours, now);
}

function getHoursWarning(event: Event, now: LondonDateTime): TagProps | undefined {
  const status = getVisitHoursStatus(event, now);
  return status?.tone === 'error' || status?.tone === 'warning' ? status : undefined;
}

/** Lists a row's tags. `includeVenue` adds the venue's closure and step-free entry. */
export function listEventTags(event: Event, now: LondonDateTime, includeVenue = true): TagProps[] {
  const status = getEventStatusLabel(event, now);
  // Price and access no longer matter once an event is cancelled, unlisted or finished.
  if (status && status.tone !== 'warning') return [status];
  const isStepFree = event.venue.stepFreeEntry === 'yes';
  return [
    status,
    includeVenue ? getHoursWarning(event, now) : undefined,
    getPriceLabel(event),
    includeVenue && isStepFree ? { label: i18n.t('catalog.stepFree') } : undefined,
  ].filter((tag) => tag !== undefined);
}
