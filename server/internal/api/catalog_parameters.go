package api

import (
	"context"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
)

const (
	defaultRadiusKilometers = 1
	metersPerKilometer      = 1000
)

// resolveSearchDate returns the date parameter called name, which is today when absent.
func resolveSearchDate(name string, date *model.Date, today model.Date) (model.Date, error) {
	if date == nil {
		return today, nil
	}
	searchableDates := model.DateRange{First: today, Last: today.AddDays(model.MaxSearchDaysAhead)}
	if !searchableDates.Contains(*date) {
		return today, model.NewFieldError(name, "must be from %s to %s", searchableDates.First, searchableDates.Last)
	}
	return *date, nil
}

func toFilter(kind *SearchKind, free, open, stepFree *bool) catalog.Filter {
	filter := catalog.Filter{
		FreeOnly:     free != nil && *free,
		OpenOnly:     open != nil && *open,
		StepFreeOnly: stepFree != nil && *stepFree,
	}
	if kind != nil && *kind != SearchKindAll {
		filter.Kind = model.EventKind(*kind)
	}
	return filter
}

func toArea(lat, lon float64, radiusKilometers *float64) catalog.Area {
	area := catalog.Area{Center: geo.Point{Lat: lat, Lon: lon}, RadiusMeters: defaultRadiusKilometers * metersPerKilometer}
	if radiusKilometers != nil {
		area.RadiusMeters = *radiusKilometers * metersPerKilometer
	}
	return area
}

// prepareVenueQuery returns the query for date and filter, and the snapshot to run it on.
func (s *Server) prepareVenueQuery(
	ctx context.Context, date *model.Date, filter catalog.Filter,
) (*catalog.Snapshot, catalog.VenueQuery, error) {
	now := catalog.NewMoment(s.now())
	searchDate, err := resolveSearchDate("date", date, now.Date)
	if err != nil {
		return nil, catalog.VenueQuery{}, err
	}
	snapshot, err := s.catalog.GetSnapshot(ctx, now.Date)
	return snapshot, catalog.VenueQuery{Date: searchDate, Filter: filter, Now: now}, err
}

func toListingQuery(params GetListingsParams, now catalog.Moment) (catalog.ListingQuery, error) {
	query := catalog.ListingQuery{Filter: toFilter(params.Kind, params.Free, params.Open, params.StepFree), Now: now}

	from, err := resolveSearchDate("from", params.From, now.Date)
	if err != nil {
		return query, err
	}
	query.Dates = model.DateRange{First: from, Last: from}
	if params.To != nil {
		allowedDates := model.DateRange{First: from, Last: from.AddDays(catalog.MaxRangeDays)}
		if !allowedDates.Contains(*params.To) {
			return query, model.NewFieldError("to", "must be from %s to %s", allowedDates.First, allowedDates.Last)
		}
		query.Dates.Last = *params.To
	}

	switch {
	case params.Lat != nil && params.Lon != nil:
		query.Area = new(toArea(*params.Lat, *params.Lon, params.Radius))
	case params.Lat != nil:
		return query, model.NewFieldError("lon", "is required with lat")
	case params.Lon != nil:
		return query, model.NewFieldError("lat", "is required with lon")
	}
	return query, nil
}
