package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hereabouts/server/internal/model"
)

type feedbackSortKey struct {
	IsUnhandled bool
	CreatedAt   time.Time
	ID          uuid.UUID
}

// CreateFeedback inserts feedback unless a row has its ID. It returns unauthenticated when its member
// has just been deleted.
func (s *Store) CreateFeedback(ctx context.Context, feedback *model.Feedback) error {
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(feedback).Error
	if getSQLState(err) == codeForeignKeyViolation {
		return model.NewError(model.CodeUnauthenticated, "the account has been deleted")
	}
	return translateError(err)
}

// ListFeedback returns a page of feedback, unhandled first and then newest first.
func (s *Store) ListFeedback(ctx context.Context, request PageRequest) (Page[model.Feedback], error) {
	return findPage(request, func(after *feedbackSortKey) *gorm.DB {
		query := s.db.WithContext(ctx)
		if after != nil {
			query = query.Where("(NOT handled, created_at, id) < (?, ?, ?)", after.IsUnhandled, after.CreatedAt, after.ID)
		}
		return query.Order("(NOT handled) DESC, created_at DESC, id DESC")
	}, func(feedback model.Feedback) feedbackSortKey {
		return feedbackSortKey{!feedback.Handled, feedback.CreatedAt, feedback.ID}
	})
}

// SetFeedbackHandled marks or unmarks the feedback with id, and returns it.
func (s *Store) SetFeedbackHandled(ctx context.Context, id uuid.UUID, isHandled bool) (model.Feedback, error) {
	var feedback model.Feedback
	result := s.db.WithContext(ctx).Model(&feedback).Clauses(clause.Returning{}).Where("id = ?", id).Update("handled", isHandled)
	return feedback, requireAffectedRow(result)
}
