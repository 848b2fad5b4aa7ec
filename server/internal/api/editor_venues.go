package api

import (
	"context"
	"math"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const similarVenueRadiusMeters = 500

// ListEditorVenues pages through venues by name.
func (s *Server) ListEditorVenues(ctx context.Context, request ListEditorVenuesRequestObject) (ListEditorVenuesResponseObject, error) {
	params, today := request.Params, model.ToLondonDate(s.now())
	filter := store.VenueFilter{Text: toTextFilter(params.Q)}
	if params.State != nil {
		filter.Archived = new(*params.State == VenueStateArchived)
	}
	if isEqualTo(params.State, VenueStateUnlisted) {
		filter.UnlistedOn = &today
	}
	page, err := s.store.ListEditorVenues(ctx, filter, store.NewPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := convertEach(page.Items, func(venue model.Venue) Venue { return toVenue(&venue, today) })
	return ListEditorVenues200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// GetEditorVenue returns a venue, archived or not.
func (s *Server) GetEditorVenue(ctx context.Context, request GetEditorVenueRequestObject) (GetEditorVenueResponseObject, error) {
	venue, err := s.store.GetVenue(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetEditorVenue200JSONResponse(toVenue(venue, model.ToLondonDate(s.now()))), nil
}

// CreateVenue stores a venue and, on request, its site listing.
func (s *Server) CreateVenue(ctx context.Context, request CreateVenueRequestObject) (CreateVenueResponseObject, error) {
	body, now := request.Body, s.now()
	edit, err := toVenueEdit(&VenueUpdate{
		Name: &body.Name, OtherNames: body.OtherNames, Category: &body.Category,
		Address: body.Address, Postcode: body.Postcode, Lat: body.Lat, Lon: body.Lon,
		Description: body.Description, OpeningNotes: body.OpeningNotes, OpeningHours: body.OpeningHours,
		StepFreeEntry: body.StepFreeEntry, AccessibleToilet: body.AccessibleToilet, HearingLoop: body.HearingLoop,
		WebsiteURL: body.WebsiteURL, Photo: body.Photo, Archived: body.Archived,
	})
	if err != nil {
		return nil, err
	}
	venue, err := editing.CreateVenue(ctx, s.store, now, getOrGenerateID(body.ID), edit, isEqualTo(body.PublishSiteListing, true))
	if err != nil {
		return nil, err
	}
	return CreateVenue201JSONResponse(toVenue(venue, model.ToLondonDate(now))), nil
}

// UpdateVenue edits, archives or restores a venue.
func (s *Server) UpdateVenue(ctx context.Context, request UpdateVenueRequestObject) (UpdateVenueResponseObject, error) {
	edit, err := toVenueEdit(request.Body)
	if err != nil {
		return nil, err
	}
	now := s.now()
	venue, err := editing.UpdateVenue(ctx, s.store, now, request.ID, request.Body.UpdatedAt, edit)
	if err != nil {
		return nil, err
	}
	return UpdateVenue200JSONResponse(toVenue(venue, model.ToLondonDate(now))), nil
}

// GetVenueImpact counts what archiving a venue would affect.
func (s *Server) GetVenueImpact(ctx context.Context, request GetVenueImpactRequestObject) (GetVenueImpactResponseObject, error) {
	if _, err := s.store.GetVenue(ctx, request.ID); err != nil {
		return nil, err
	}
	impact, err := s.store.GetVenueImpact(ctx, request.ID, model.ToLondonDate(s.now()))
	if err != nil {
		return nil, err
	}
	return GetVenueImpact200JSONResponse(impact), nil
}

// ListSimilarVenues lists the venues near a point that a new venue might duplicate.
func (s *Server) ListSimilarVenues(ctx context.Context, request ListSimilarVenuesRequestObject) (ListSimilarVenuesResponseObject, error) {
	center := geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon}
	venues, err := s.store.ListVenuesWithSimilarName(ctx, request.Params.Name, geo.NewBoxAround(center, similarVenueRadiusMeters))
	if err != nil {
		return nil, err
	}
	items := convertEach(venues, func(venue model.Venue) SimilarVenue {
		distanceMeters := math.Round(geo.MeasureDistance(center, geo.Point{Lat: venue.Lat, Lon: venue.Lon}))
		return SimilarVenue{ID: venue.ID, Name: venue.Name, Address: venue.Address, DistanceMeters: distanceMeters}
	})
	return ListSimilarVenues200JSONResponse{Items: items}, nil
}

func toVenueEdit(body *VenueUpdate) (editing.VenueEdit, error) {
	edit := editing.VenueEdit{Apply: func(venue *model.Venue) {
		assignIfPresent(&venue.Name, body.Name)
		assignIfPresent(&venue.OtherNames, body.OtherNames)
		assignIfPresent(&venue.Category, body.Category)
		assignIfPresent(&venue.Address, body.Address)
		assignIfPresent(&venue.Postcode, body.Postcode)
		assignIfPresent(&venue.Description, body.Description)
		assignIfPresent(&venue.OpeningNotes, body.OpeningNotes)
		assignNullable(&venue.OpeningHours, body.OpeningHours)
		assignNullableText(&venue.WebsiteURL, body.WebsiteURL)
		assignIfPresent(&venue.StepFreeEntry, body.StepFreeEntry)
		assignIfPresent(&venue.AccessibleToilet, body.AccessibleToilet)
		assignIfPresent(&venue.HearingLoop, body.HearingLoop)
		assignNullable(&venue.Photo, body.Photo)
		assignIfPresent(&venue.Archived, body.Archived)
	}}
	switch {
	case body.Lat != nil && body.Lon != nil:
		edit.Position = &geo.Point{Lat: *body.Lat, Lon: *body.Lon}
	case body.Lat != nil:
		return edit, model.NewFieldError("lon", "is required with lat")
	case body.Lon != nil:
		return edit, model.NewFieldError("lat", "is required with lon")
	}
	return edit, nil
}
