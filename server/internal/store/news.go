package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hereabouts/server/internal/model"
)

type newsSortKey struct {
	ActiveFrom time.Time
	ID         uuid.UUID
}

// CreateNewsItem inserts item unless a row has its ID.
func (s *Store) CreateNewsItem(ctx context.Context, item *model.NewsItem) error {
	return translateError(s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(item).Error)
}

// UpdateNewsItem overwrites the row with item's ID.
func (s *Store) UpdateNewsItem(ctx context.Context, item *model.NewsItem) error {
	return requireAffectedRow(s.db.WithContext(ctx).Select("*").Updates(item))
}

// GetNewsItem returns the item with id.
func (s *Store) GetNewsItem(ctx context.Context, id uuid.UUID) (model.NewsItem, error) {
	var item model.NewsItem
	err := s.db.WithContext(ctx).Take(&item, "id = ?", id).Error
	return item, translateError(err)
}

// LockNewsItem returns the item with id and locks it until the transaction ends.
func (s *Store) LockNewsItem(ctx context.Context, id uuid.UUID) (model.NewsItem, error) {
	var item model.NewsItem
	err := s.db.WithContext(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&item, "id = ?", id).Error
	return item, translateError(err)
}

// ListActiveNews returns the items that show at now, newest first.
func (s *Store) ListActiveNews(ctx context.Context, now time.Time) ([]model.NewsItem, error) {
	var items []model.NewsItem
	err := s.db.WithContext(ctx).
		Where("active_from <= ? AND active_to > ?", now, now).
		Order("active_from DESC, id DESC").Find(&items).Error
	return items, translateError(err)
}

// ListNews returns a page of items in any state, newest first.
func (s *Store) ListNews(ctx context.Context, request PageRequest) (Page[model.NewsItem], error) {
	return findPage(request, func(after *newsSortKey) *gorm.DB {
		query := s.db.WithContext(ctx)
		if after != nil {
			query = query.Where("(active_from, id) < (?, ?)", after.ActiveFrom, after.ID)
		}
		return query.Order("active_from DESC, id DESC")
	}, func(item model.NewsItem) newsSortKey { return newsSortKey{item.ActiveFrom, item.ID} })
}
