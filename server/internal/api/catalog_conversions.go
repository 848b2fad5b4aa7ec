package api

import "hereabouts/server/internal/model"

// toVenue converts a venue, with its hours on today.
func toVenue(venue *model.Venue, today model.Date) Venue {
	return Venue{
		ID:               venue.ID,
		Name:             venue.Name,
		OtherNames:       venue.OtherNames,
		Category:         venue.Category,
		Address:          venue.Address,
		Postcode:         venue.Postcode,
		Lat:              venue.Lat,
		Lon:              venue.Lon,
		Description:      venue.Description,
		OpeningNotes:     venue.OpeningNotes,
		OpeningHours:     venue.OpeningHours,
		Hours:            venue.OpeningHours.ResolveDay(today),
		WebsiteURL:       venue.WebsiteURL,
		StepFreeEntry:    venue.StepFreeEntry,
		AccessibleToilet: venue.AccessibleToilet,
		HearingLoop:      venue.HearingLoop,
		Photo:            venue.Photo,
		Archived:         venue.Archived,
		UpdatedAt:        venue.UpdatedAt.UTC(),
	}
}

// toVenueSummary converts a venue, with its hours on hoursDate.
func toVenueSummary(venue *model.Venue, hoursDate model.Date) VenueSummary {
	return VenueSummary{
		ID:            venue.ID,
		Name:          venue.Name,
		Category:      venue.Category,
		Address:       venue.Address,
		Postcode:      venue.Postcode,
		Lat:           venue.Lat,
		Lon:           venue.Lon,
		Hours:         venue.OpeningHours.ResolveDay(hoursDate),
		StepFreeEntry: venue.StepFreeEntry,
		Photo:         venue.Photo,
		Archived:      venue.Archived,
	}
}

// toEvent converts an event whose Venue is set.
func toEvent(event *model.Event, today model.Date) Event {
	return Event{EventFields: toEventFields(event, today), Venue: toVenueSummary(event.Venue, today)}
}

func toEventFields(event *model.Event, today model.Date) EventFields {
	return EventFields{
		ID:             event.ID,
		VenueID:        event.VenueID,
		SeriesID:       event.SeriesID,
		Title:          event.Title,
		Kind:           event.Kind,
		StartDate:      event.StartDate,
		EndDate:        event.EndDate,
		StartTime:      event.StartTime,
		EndTime:        event.EndTime,
		TimeSpans:      event.ListTimeSpans(today),
		PriceType:      event.PriceType,
		PriceNote:      event.PriceNote,
		BookingURL:     event.BookingURL,
		AccessFeatures: event.AccessFeatures,
		Description:    event.Description,
		Photo:          event.Photo,
		Status:         event.Status,
		UpdatedAt:      event.UpdatedAt.UTC(),
	}
}
