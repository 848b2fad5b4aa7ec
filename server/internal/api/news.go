package api

import (
	"context"
	"time"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// ListActiveNews lists the news that is showing now.
func (s *Server) ListActiveNews(ctx context.Context, _ ListActiveNewsRequestObject) (ListActiveNewsResponseObject, error) {
	now := s.now()
	items, err := s.store.ListActiveNews(ctx, now)
	if err != nil {
		return nil, err
	}
	return ListActiveNews200JSONResponse{Items: toNewsItems(items, now)}, nil
}

// ListEditorNews pages through news in any state.
func (s *Server) ListEditorNews(ctx context.Context, request ListEditorNewsRequestObject) (ListEditorNewsResponseObject, error) {
	page, err := s.store.ListNews(ctx, store.NewPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return ListEditorNews200JSONResponse{Items: toNewsItems(page.Items, s.now()), NextCursor: page.NextCursor}, nil
}

// GetNewsItem returns a news item in any state.
func (s *Server) GetNewsItem(ctx context.Context, request GetNewsItemRequestObject) (GetNewsItemResponseObject, error) {
	item, err := s.store.GetNewsItem(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetNewsItem200JSONResponse(toNewsItem(item, s.now())), nil
}

// CreateNewsItem stores a news item.
func (s *Server) CreateNewsItem(ctx context.Context, request CreateNewsItemRequestObject) (CreateNewsItemResponseObject, error) {
	body, now := request.Body, s.now()
	item, err := editing.CreateNewsItem(ctx, s.store, now, getOrGenerateID(body.ID), editing.NewsEdit{
		Title: &body.Title, Body: &body.Body, ActiveFrom: &body.ActiveFrom, ActiveTo: &body.ActiveTo,
	})
	if err != nil {
		return nil, err
	}
	return CreateNewsItem201JSONResponse(toNewsItem(item, now)), nil
}

// UpdateNewsItem edits or ends a news item.
func (s *Server) UpdateNewsItem(ctx context.Context, request UpdateNewsItemRequestObject) (UpdateNewsItemResponseObject, error) {
	body, now := request.Body, s.now()
	item, err := editing.UpdateNewsItem(ctx, s.store, now, request.ID, body.UpdatedAt, editing.NewsEdit{
		Title: body.Title, Body: body.Body, ActiveFrom: body.ActiveFrom, ActiveTo: body.ActiveTo,
		EndNow: isEqualTo(body.EndNow, true),
	})
	if err != nil {
		return nil, err
	}
	return UpdateNewsItem200JSONResponse(toNewsItem(item, now)), nil
}

func toNewsItem(item model.NewsItem, now time.Time) NewsItem {
	return NewsItem{
		ID:         item.ID,
		Title:      item.Title,
		Body:       item.Body,
		ActiveFrom: item.ActiveFrom,
		ActiveTo:   item.ActiveTo,
		State:      item.GetState(now),
		UpdatedAt:  item.UpdatedAt,
	}
}

func toNewsItems(items []model.NewsItem, now time.Time) []NewsItem {
	return convertEach(items, func(item model.NewsItem) NewsItem { return toNewsItem(item, now) })
}
