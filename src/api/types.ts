import type { components } from './schema';

/** Every schema of the API, by name: `Schemas['EventCreate']`. */
export type Schemas = components['schemas'];

export type AccessFeature = Schemas['AccessFeature'];
export type Availability = Schemas['Availability'];
export type DayHours = Schemas['DayHours'];
export type ErrorCode = Schemas['ErrorCode'];
export type Event = Schemas['Event'];
export type EventKind = Schemas['EventKind'];
export type EventStatus = Schemas['EventStatus'];
export type FeedbackType = Schemas['FeedbackType'];
export type FieldError = Schemas['FieldError'];
export type NearbyVenue = Schemas['NearbyVenue'];
export type NearbyVenueList = Schemas['NearbyVenueList'];
export type NewsItem = Schemas['NewsItem'];
export type OpeningHours = Schemas['OpeningHours'];
export type OpeningPeriod = Schemas['OpeningPeriod'];
export type Photo = Schemas['Photo'];
export type Pin = Schemas['Pin'];
export type Postcode = Schemas['Postcode'];
export type PriceType = Schemas['PriceType'];
export type Problem = Schemas['Problem'];
export type ReminderChoice = Schemas['ReminderChoice'];
export type SavedEvent = Schemas['SavedEvent'];
export type SearchKind = Schemas['SearchKind'];
export type SearchResults = Schemas['SearchResults'];
export type Session = Schemas['Session'];
export type User = Schemas['User'];
export type Venue = Schemas['Venue'];
export type VenueCategory = Schemas['VenueCategory'];
export type VenueDetail = Schemas['VenueDetail'];
export type VenueSummary = Schemas['VenueSummary'];
export type WalkingRoute = Schemas['WalkingRoute'];
