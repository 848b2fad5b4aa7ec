package api

import (
	"context"
	"io"
	"net/http"

	"hereabouts/server/internal/deflate"
)

func (body *cachedJSON) VisitListPinsResponse(writer http.ResponseWriter) error {
	return body.visit(writer)
}

// ListPins implements StrictServerInterface.
func (s *Server) ListPins(ctx context.Context, request ListPinsRequestObject) (ListPinsResponseObject, error) {
	params := request.Params
	filter := toFilter(params.Kind, params.Free, params.Open, params.StepFree)
	snapshot, query, err := s.prepareVenueQuery(ctx, params.Date, filter)
	if err != nil {
		return nil, err
	}

	key := pinListKey{revision: snapshot.Revision, date: query.Date, filter: filter}
	if filter.DependsOnTimeOfDay(query.Date, query.Now) {
		key.now = query.Now
	}
	lookUp := func() (*cachedJSON, bool) { return s.bodies.pinLists.Get(key) }
	return getOrBuildBody(ctx, s.bodies.pinListBuilds, lookUp, func() (*cachedJSON, error) {
		fragment, err := deflate.Fast.Compress(func(writer io.Writer) error {
			return writePinList(writer, snapshot.ListPins(query))
		})
		if err != nil {
			return nil, err
		}
		body := newCachedJSON(fragment)
		s.bodies.pinLists.Add(key, body)
		return body, nil
	})
}
