package api

import (
	"context"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/store"
)

const sectionPreviewLength = 10

// GetListings implements StrictServerInterface.
func (s *Server) GetListings(ctx context.Context, request GetListingsRequestObject) (GetListingsResponseObject, error) {
	pages, err := s.listSections(ctx, request.Params, store.PageRequest{Limit: sectionPreviewLength},
		catalog.SectionEndingSoon, catalog.SectionTonight, catalog.SectionOpening, catalog.SectionSites, catalog.SectionAll)
	if err != nil {
		return nil, err
	}
	return GetListings200JSONResponse{
		EndingSoonEvents: pages[catalog.SectionEndingSoon],
		TonightEvents:    pages[catalog.SectionTonight],
		OpeningEvents:    pages[catalog.SectionOpening],
		SiteEvents:       pages[catalog.SectionSites],
		AllEvents:        pages[catalog.SectionAll],
	}, nil
}

// ListEvents implements StrictServerInterface.
func (s *Server) ListEvents(ctx context.Context, request ListEventsRequestObject) (ListEventsResponseObject, error) {
	params, section := request.Params, catalog.SectionAll
	if params.Section != nil {
		section = catalog.Section(*params.Section)
	}
	listingParams := GetListingsParams{
		From: params.From, To: params.To, Lat: params.Lat, Lon: params.Lon, Radius: params.Radius,
		Kind: params.Kind, Free: params.Free, Open: params.Open, StepFree: params.StepFree,
	}
	pages, err := s.listSections(ctx, listingParams, store.NewPageRequest(params.Cursor, params.Limit), section)
	return ListEvents200JSONResponse(pages[section]), err
}

func (s *Server) listSections(
	ctx context.Context, params GetListingsParams, pageRequest store.PageRequest, sections ...catalog.Section,
) (map[catalog.Section]EventPage, error) {
	query, err := toListingQuery(params, catalog.NewMoment(s.now()))
	if err != nil {
		return nil, err
	}
	snapshot, err := s.catalog.GetSnapshot(ctx, query.Now.Date)
	if err != nil {
		return nil, err
	}
	pages, err := snapshot.ListSections(query, sections, pageRequest)
	if err != nil {
		return nil, err
	}

	var matches []catalog.EventMatch
	for _, page := range pages {
		for _, listing := range page.Items {
			matches = append(matches, listing.EventMatch)
		}
	}
	eventsByID, err := s.loadMatchedEvents(ctx, matches)
	if err != nil {
		return nil, err
	}

	eventPages := make(map[catalog.Section]EventPage, len(sections))
	for index, page := range pages {
		events := make([]Event, 0, len(page.Items))
		for _, listing := range page.Items {
			if record, isLoaded := eventsByID[listing.Event.ID]; isLoaded {
				event := toEvent(record, query.Now.Date)
				event.Venue = toVenueSummary(record.Venue, listing.Date)
				events = append(events, event)
			}
		}
		eventPages[sections[index]] = EventPage{Items: events, NextCursor: page.NextCursor}
	}
	return eventPages, nil
}
