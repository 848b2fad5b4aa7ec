package editing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// NewsEdit is what an editor entered for one news item. A nil field is unchanged.
type NewsEdit struct {
	Title      *string
	Body       *string
	ActiveFrom *string // In a form that model.ParseNewsTime accepts.
	ActiveTo   *string
	EndNow     bool
}

// CreateNewsItem stores a new item. edit must set every text and time. It is safe to retry with the same id.
func CreateNewsItem(ctx context.Context, db *store.Store, now time.Time, id uuid.UUID, edit NewsEdit) (model.NewsItem, error) {
	item := model.NewsItem{ID: id}
	if err := edit.apply(&item, now); err != nil {
		return item, err
	}
	if err := db.CreateNewsItem(ctx, &item); err != nil {
		return item, err
	}
	stored, err := db.GetNewsItem(ctx, id)
	if err != nil {
		return item, err
	}
	return stored, checkNewsItemRetry(stored, item)
}

// UpdateNewsItem applies edit to the item with id, provided that its UpdatedAt is still updatedAt.
func UpdateNewsItem(
	ctx context.Context, db *store.Store, now time.Time, id uuid.UUID, updatedAt time.Time, edit NewsEdit,
) (model.NewsItem, error) {
	var item model.NewsItem
	err := db.Transaction(ctx, func(tx *store.Store) (err error) {
		if item, err = tx.LockNewsItem(ctx, id); err != nil {
			return err
		}
		if err := checkUpdatedAt(item.UpdatedAt, updatedAt); err != nil {
			return err
		}
		if err := edit.apply(&item, now); err != nil {
			return err
		}
		return tx.UpdateNewsItem(ctx, &item)
	})
	return item, err
}

func (edit NewsEdit) apply(item *model.NewsItem, now time.Time) (err error) {
	if edit.Title != nil {
		item.Title = *edit.Title
	}
	if edit.Body != nil {
		item.Body = *edit.Body
	}
	if edit.ActiveFrom != nil {
		if item.ActiveFrom, err = model.ParseNewsTime("activeFrom", *edit.ActiveFrom); err != nil {
			return err
		}
	}
	if edit.ActiveTo != nil {
		if item.ActiveTo, err = model.ParseNewsTime("activeTo", *edit.ActiveTo); err != nil {
			return err
		}
	}
	if edit.EndNow {
		item.EndAt(model.ToStoredInstant(now))
	}
	trimTexts(&item.Title, &item.Body)
	item.UpdatedAt = model.AdvanceUpdatedAt(item.UpdatedAt, now)
	return item.Validate()
}
