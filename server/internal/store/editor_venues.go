package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
)

// isUnlistedVenue is true for an active venue with no published event on or after a date.
const isUnlistedVenue = `NOT archived AND venues.id IN (SELECT venue_id FROM venue_listings WHERE last_starts_at < ?::date)`

// VenueFilter selects venues for the editor's list. Its zero value selects all.
type VenueFilter struct {
	Text       string      // Matches the name, the other names and the postcode.
	Archived   *bool       // Nil selects both states.
	UnlistedOn *model.Date // Selects active venues with no published event on or after the date.
}

type sortedVenue struct {
	model.Venue
	SortName string
}

type venueSortKey struct {
	SortName string
	ID       uuid.UUID
}

// ListEditorVenues returns a page of venues by name, ignoring case, accents and a leading "The".
func (s *Store) ListEditorVenues(ctx context.Context, filter VenueFilter, request PageRequest) (Page[model.Venue], error) {
	page, err := findPage(request, func(after *venueSortKey) *gorm.DB {
		query := filterByWordPrefixes(s.db.WithContext(ctx).Table("venues").Scopes(useCustomPlan), filter.Text)
		if filter.Archived != nil {
			query = query.Where("archived = ?", *filter.Archived)
		}
		if filter.UnlistedOn != nil {
			query = query.Where(isUnlistedVenue, *filter.UnlistedOn)
		}
		if after != nil {
			query = query.Where("(sort_name, id) > (?, ?)", after.SortName, after.ID)
		}
		return query.Order("sort_name, id")
	}, func(row sortedVenue) venueSortKey { return venueSortKey{row.SortName, row.ID} })
	return mapPage(page, func(row sortedVenue) model.Venue { return row.Venue }), err
}

// ListVenuesWithSimilarName returns up to 5 venues in box, archived or not, whose name or other name
// resembles or contains name, the most similar first.
func (s *Store) ListVenuesWithSimilarName(ctx context.Context, name string, box geo.Box) ([]model.Venue, error) {
	var venues []model.Venue
	err := s.db.WithContext(ctx).Raw(`
		SELECT venues.*
		FROM venues, regexp_replace(to_search_text(?), '^ the ', '') AS typed_name, LATERAL (
			SELECT max(similarity(known_name, typed_name)) AS score,
			       max(strict_word_similarity(typed_name, known_name)) = 1 AS contains_typed_name
			FROM (
				SELECT sort_name COLLATE "default"
				UNION ALL SELECT to_search_text(jsonb_array_elements_text(other_names))
			) AS known_names (known_name)
		) AS best_match
		WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ? AND (score >= 0.55 OR contains_typed_name)
		ORDER BY score DESC, sort_name
		LIMIT 5`,
		name, box.South, box.North, box.West, box.East,
	).Scan(&venues).Error
	return venues, translateError(err)
}
