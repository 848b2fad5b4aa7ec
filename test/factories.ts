import type {
  Event,
  NearbyVenue,
  NewsItem,
  Pin,
  SavedEvent,
  User,
  Venue,
  VenueDetail,
} from '../src/api/types';

/** The test clock's default: Sunday 10 January 2027 at noon in London. */
export const NOW = '2027-01-10T12:00:00Z';
export const TODAY = '2027-01-10';

let lastId = 0;

export function createId(): string {
  lastId += 1;
  return `00000000-0000-4000-8000-${String(lastId).padStart(12, '0')}`;
}

export function buildVenue(overrides?: Partial<Venue>): Venue {
  return {
    id: createId(),
    name: 'Victoria and Albert Museum',
    otherNames: [],
    category: 'museum',
    address: 'Cromwell Road',
    postcode: 'SW7 2RL',
    lat: 51.4966,
    lon: -0.1722,
    description: 'Art, design and performance.',
    openingNotes: '',
    archived: false,
    stepFreeEntry: 'unknown',
    accessibleToilet: 'unknown',
    hearingLoop: 'unknown',
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildVenueDetail(overrides?: Partial<VenueDetail>): VenueDetail {
  const events = { currentEvents: [], upcomingEvents: [], searchDateEvents: [] };
  return { ...buildVenue(), ...events, ...overrides };
}

export function buildPin(overrides?: Partial<Pin>): Pin {
  const { id, name, category, lat, lon } = buildVenue();
  return { id, name, category, lat, lon, eventCount: 1, ...overrides };
}

export function buildNearbyVenue(overrides?: Partial<NearbyVenue>): NearbyVenue {
  return { ...buildPin(), distanceMeters: 400, ...overrides };
}

/** An exhibition that is on `TODAY`. */
export function buildEvent(overrides?: Partial<Event>): Event {
  const venue = overrides?.venue ?? buildVenue();
  return {
    id: createId(),
    venueId: venue.id,
    venue,
    title: 'Patterns of the Silk Road',
    kind: 'exhibition',
    startDate: '2027-01-02',
    endDate: '2027-03-14',
    timeSpans: [],
    priceType: 'unknown',
    accessFeatures: [],
    description: 'Woven, printed and embroidered pieces.',
    status: 'published',
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildSavedEvent(overrides?: Partial<SavedEvent>): SavedEvent {
  return {
    event: buildEvent(),
    reminder: 'both',
    startReminderState: 'skipped',
    endReminderState: 'pending',
    createdAt: NOW,
    ...overrides,
  };
}

export function buildUser(overrides?: Partial<User>): User {
  return {
    id: createId(),
    email: 'member@example.com',
    displayName: 'Test Member',
    isEditor: false,
    defaultReminder: 'both',
    emailRemindersOn: true,
    endingSoonEmailsOn: false,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildNewsItem(overrides?: Partial<NewsItem>): NewsItem {
  return {
    id: createId(),
    title: 'Late openings this week',
    body: 'Several museums stay open until 22:00 on Friday.',
    activeFrom: '2027-01-08T09:00:00Z',
    activeTo: '2027-01-15T09:00:00Z',
    state: 'showing',
    updatedAt: NOW,
    ...overrides,
  };
}
