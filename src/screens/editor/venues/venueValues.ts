import Joi from 'joi';

import type { Availability, Photo, Schemas, Venue, VenueCategory } from '../../../api/types';
import { i18n } from '../../../i18n';
import type { Coordinates } from '../../../utils/distance';
import { parsePostcode } from '../../../utils/postcode';
import {
  createHttpsUrlSchema,
  createOptionalTextSchema,
  createPhotoSchema,
  MAX_DESCRIPTION_LENGTH,
} from '../shared/fieldSchemas';

import { createHoursSchema, toHoursValues, toOpeningHours, type HoursValues } from './hoursValues';

export const MAX_NAME_LENGTH = 120;
const MAX_OTHER_NAME_COUNT = 10;

/** Greater London's bounding box. The server also refuses the places in it that are not London. */
const LONDON_BOX = { south: 51.2867, north: 51.6919, west: -0.5104, east: 0.3341 };

export interface VenueValues {
  name: string;
  /** One name on each line. */
  otherNames: string;
  category: VenueCategory;
  address: string;
  postcode: string;
  lat: number | null;
  lon: number | null;
  description: string;
  websiteUrl: string;
  openingHours: HoursValues;
  openingNotes: string;
  stepFreeEntry: Availability;
  accessibleToilet: Availability;
  hearingLoop: Availability;
  photo: Photo | null;
  publishSiteListing: boolean;
}

export function toVenueValues(venue: Partial<Venue>): VenueValues {
  return {
    name: venue.name ?? '',
    otherNames: venue.otherNames?.join('\n') ?? '',
    category: venue.category ?? 'museum',
    address: venue.address ?? '',
    postcode: venue.postcode ?? '',
    lat: venue.lat ?? null,
    lon: venue.lon ?? null,
    description: venue.description ?? '',
    websiteUrl: venue.websiteUrl ?? '',
    openingHours: toHoursValues(venue.openingHours),
    openingNotes: venue.openingNotes ?? '',
    stepFreeEntry: venue.stepFreeEntry ?? 'unknown',
    accessibleToilet: venue.accessibleToilet ?? 'unknown',
    hearingLoop: venue.hearingLoop ?? 'unknown',
    photo: venue.photo ?? null,
    publishSiteListing: true,
  };
}

export function getPosition(lat: number | null, lon: number | null): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

function splitNames(text: string): string[] {
  return text
    .split('\n')
    .map((name) => name.trim())
    .filter(Boolean);
}

/** Returns the fields that creating and updating share. */
export function toVenueInput({ lat, lon, publishSiteListing, ...values }: VenueValues) {
  return {
    ...values,
    ...getPosition(lat, lon),
    otherNames: splitNames(values.otherNames),
    openingHours: toOpeningHours(values.openingHours),
  } satisfies Schemas['VenueCreate'];
}

export function toVenueCreateOptions({ category, publishSiteListing }: VenueValues) {
  return { publishSiteListing: category === 'site' && publishSiteListing };
}

function findPositionError(position: Coordinates | null): string | undefined {
  if (!position) return i18n.t('editor.venues.positionRequired');
  const { south, north, west, east } = LONDON_BOX;
  const { lat, lon } = position;
  const isInside = lat >= south && lat <= north && lon >= west && lon <= east;
  return isInside ? undefined : i18n.t('editor.venues.outsideLondon');
}

export function createVenueSchema() {
  return Joi.object<VenueValues>({
    name: Joi.string().trim().max(MAX_NAME_LENGTH),
    otherNames: Joi.string()
      .allow('')
      .custom((text: string, { message }) => {
        const names = splitNames(text);
        const isValid =
          names.length <= MAX_OTHER_NAME_COUNT &&
          names.every((name) => name.length <= MAX_NAME_LENGTH);
        return isValid ? text : message({ custom: i18n.t('editor.venues.otherNamesInvalid') });
      }),
    address: createOptionalTextSchema(300),
    postcode: Joi.string()
      .trim()
      .allow('')
      .custom(
        (text: string, { message }) =>
          parsePostcode(text) ?? message({ custom: i18n.t('common.validation.postcode') }),
      ),
    lat: Joi.any().custom((lat: number | null, { state, message }) => {
      const error = findPositionError(getPosition(lat, state.ancestors[0].lon));
      return error ? message({ custom: error }) : lat;
    }),
    description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
    websiteUrl: createHttpsUrlSchema(),
    openingHours: createHoursSchema(),
    openingNotes: createOptionalTextSchema(1000),
    photo: createPhotoSchema(),
  }).unknown();
}
