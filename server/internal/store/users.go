package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"hereabouts/server/internal/model"
)

// GetOrCreateUser returns the member with the normalised email, creating one with the default settings.
func (s *Store) GetOrCreateUser(ctx context.Context, email string, now time.Time) (model.User, error) {
	user := model.NewUser(email, now)
	// DO NOTHING would return no row on a conflict, so the upsert assigns email its own value.
	err := s.db.WithContext(ctx).Clauses(
		clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})},
		clause.Returning{},
	).Create(&user).Error
	return user, translateError(err)
}

// GetUserForUpdate returns the member and locks their row until the transaction ends.
func (s *Store) GetUserForUpdate(ctx context.Context, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := s.db.WithContext(ctx).Clauses(clause.Locking{Strength: "UPDATE"}).Where("id = ?", userID).Take(&user).Error
	return user, translateError(err)
}

// UpdateProfile writes the fields that a member may change.
func (s *Store) UpdateProfile(ctx context.Context, user *model.User) error {
	return requireAffectedRow(s.db.WithContext(ctx).Model(user).
		Select("display_name", "default_reminder", "email_reminders_on", "ending_soon_emails_on").Updates(user))
}

// FindUserIDByUnsubscribeToken returns the id of the member whose emails carry token.
func (s *Store) FindUserIDByUnsubscribeToken(ctx context.Context, token uuid.UUID) (id uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Raw("SELECT id FROM users WHERE unsubscribe_token = ?", token).Row().Scan(&id)
	return id, translateError(err)
}

// DisableReminderEmails sets emailRemindersOn to false, without deriving schedules.
func (s *Store) DisableReminderEmails(ctx context.Context, userID uuid.UUID) error {
	return requireAffectedRow(s.db.WithContext(ctx).Exec("UPDATE users SET email_reminders_on = false WHERE id = ?", userID))
}

// SetEditorFlag sets or clears the editor flag of the member with the normalised email.
func (s *Store) SetEditorFlag(ctx context.Context, email string, isEditor bool) error {
	return requireAffectedRow(s.db.WithContext(ctx).Model(&model.User{}).Where("email = ?", email).Update("is_editor", isEditor))
}

// DeleteUser deletes the member with their sessions, sign-in challenges and saved events. Their
// feedback stays, without their id or address.
func (s *Store) DeleteUser(ctx context.Context, user *model.User) error {
	return s.Transaction(ctx, func(tx *Store) error {
		if err := tx.LockEmail(ctx, user.Email); err != nil {
			return err
		}
		// The row lock keeps feedback from being added between the statements below.
		if _, err := tx.GetUserForUpdate(ctx, user.ID); err != nil {
			return err
		}
		// The cascade would lock the saves in no fixed order, and could deadlock with an edit.
		if _, err := tx.LockSavedEventsOfUser(ctx, user.ID); err != nil {
			return err
		}
		if err := tx.db.Model(&model.Feedback{}).Where("user_id = ?", user.ID).Update("reply_email", "").Error; err != nil {
			return translateError(err)
		}
		if err := tx.db.Where("email = ?", user.Email).Delete(&model.SignInChallenge{}).Error; err != nil {
			return translateError(err)
		}
		return translateError(tx.db.Where("id = ?", user.ID).Delete(&model.User{}).Error)
	})
}
