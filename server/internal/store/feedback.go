package store

import (
	"context"

	"gorm.io/gorm/clause"

	"hereabouts/server/internal/model"
)

// CreateFeedback inserts feedback unless a row has its ID. It returns unauthenticated when its member
// has just been deleted.
func (s *Store) CreateFeedback(ctx context.Context, feedback *model.Feedback) error {
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(feedback).Error
	if getSQLState(err) == codeForeignKeyViolation {
		return model.NewError(model.CodeUnauthenticated, "the account has been deleted")
	}
	return translateError(err)
}
