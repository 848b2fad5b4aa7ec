import Joi from 'joi';

import type {
  AccessFeature,
  Event,
  EventKind,
  Photo,
  PriceType,
  Schemas,
  VenueSummary,
} from '../../../api/types';
import { i18n } from '../../../i18n';
import { addDays, getWeekday } from '../../../utils/dates';
import {
  createDateSchema,
  createHttpsUrlSchema,
  createOptionalTextSchema,
  createPhotoSchema,
  createWeekdaysSchema,
  MAX_DESCRIPTION_LENGTH,
} from '../shared/fieldSchemas';

export const MAX_OCCURRENCE_COUNT = 366;

type RepeatValues = Schemas['Repeat'] & { isOn: boolean };

/** A date or time is '' when it has no value. */
export interface EventValues {
  venue: VenueSummary | null;
  title: string;
  kind: EventKind;
  startDate: string;
  /** Empty for a single day. */
  endDate: string;
  startTime: string;
  endTime: string;
  repeat: RepeatValues;
  priceType: PriceType;
  priceNote: string;
  bookingUrl: string;
  accessFeatures: AccessFeature[];
  description: string;
  photo: Photo | null;
}

export function toEventValues(event: Partial<Event>): EventValues {
  return {
    venue: event.venue ?? null,
    title: event.title ?? '',
    kind: event.kind ?? 'event',
    startDate: event.startDate ?? '',
    endDate: event.endDate === event.startDate ? '' : (event.endDate ?? ''),
    startTime: event.startTime ?? '',
    endTime: event.endTime ?? '',
    repeat: { isOn: false, weekdays: [], until: '' },
    priceType: event.priceType ?? 'unknown',
    priceNote: event.priceNote ?? '',
    bookingUrl: event.bookingUrl ?? '',
    accessFeatures: event.accessFeatures ?? [],
    description: event.description ?? '',
    photo: event.photo ?? null,
  };
}

/** Returns the fields that creating and updating share. A site's hidden dates are left out. */
export function toEventInput({ venue, repeat, startDate, endDate, ...values }: EventValues) {
  return {
    ...values,
    ...(values.kind !== 'site' && { startDate, endDate: endDate || startDate }),
    venueId: venue?.id ?? '',
    startTime: values.startTime || null,
    endTime: values.endTime || null,
  } satisfies Schemas['EventCreate'];
}

export function toEventCreateOptions({ kind, repeat: { isOn, ...repeat } }: EventValues) {
  return { repeat: isOn && kind !== 'site' ? repeat : undefined };
}

/** Lists a series' start dates. It stops at one more than `MAX_OCCURRENCE_COUNT`. */
export function listOccurrenceDates(startDate: string, { weekdays, until }: Schemas['Repeat']) {
  const dates: string[] = [];
  if (!startDate || weekdays.length === 0) return dates;
  for (let date = startDate; date <= until; date = addDays(date, 1)) {
    if (weekdays.includes(getWeekday(date))) dates.push(date);
    if (dates.length > MAX_OCCURRENCE_COUNT) break;
  }
  return dates;
}

/** Returns the event as the public would read it once it is published. */
export function toPreviewEvent(values: EventValues, venue: VenueSummary, stored?: Event): Event {
  const { repeat, ...fields } = values;
  return {
    ...fields,
    id: stored?.id ?? venue.id,
    seriesId: stored?.seriesId,
    venue,
    venueId: venue.id,
    endDate: values.endDate || values.startDate,
    startTime: values.startTime || undefined,
    endTime: values.endTime || undefined,
    photo: values.photo ?? undefined,
    status: stored?.status === 'cancelled' ? 'cancelled' : 'published',
    timeSpans: [],
    updatedAt: stored?.updatedAt ?? '',
  };
}

function createRepeatSchema() {
  const until = createDateSchema().custom((value: string, { state, message }) => {
    const [repeat, { startDate }]: [RepeatValues, EventValues] = state.ancestors;
    const dateCount = listOccurrenceDates(startDate, repeat).length;
    if (dateCount > MAX_OCCURRENCE_COUNT) {
      return message({ custom: i18n.t('editor.events.tooManyOccurrences') });
    }
    return dateCount === 0 ? message({ custom: i18n.t('editor.events.noOccurrences') }) : value;
  });
  return Joi.object().when('.isOn', {
    is: true,
    then: Joi.object({ isOn: Joi.boolean(), weekdays: createWeekdaysSchema(), until }),
  });
}

function applyUnlessSite(schema: Joi.Schema) {
  return Joi.when('kind', { is: 'site', otherwise: schema });
}

export function createEventSchema() {
  return Joi.object<EventValues>({
    venue: Joi.object().messages({ 'object.base': i18n.t('editor.events.venueRequired') }),
    title: Joi.string().trim().max(150),
    kind: Joi.string(),
    startDate: applyUnlessSite(createDateSchema()),
    endDate: applyUnlessSite(
      Joi.string()
        .allow('')
        .custom((endDate: string, { state, message }) =>
          endDate < state.ancestors[0].startDate
            ? message({ custom: i18n.t('editor.events.endBeforeStart') })
            : endDate,
        ),
    ),
    repeat: applyUnlessSite(createRepeatSchema()),
    priceNote: createOptionalTextSchema(200),
    bookingUrl: createHttpsUrlSchema(),
    description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
    photo: createPhotoSchema(),
  }).unknown();
}
