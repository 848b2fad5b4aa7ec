package store

import (
	"context"

	"hereabouts/server/internal/model"
)

// CreateFeedback inserts feedback. It returns unauthenticated when its member has just been deleted.
func (s *Store) CreateFeedback(ctx context.Context, feedback *model.Feedback) error {
	err := s.db.WithContext(ctx).Create(feedback).Error
	if getSQLState(err) == codeForeignKeyViolation {
		return model.NewError(model.CodeUnauthenticated, "the account has been deleted")
	}
	return translateError(err)
}
