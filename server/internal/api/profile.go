package api

import (
	"context"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
	"hereabouts/server/internal/store"
)

// GetProfile returns the member's profile.
func (s *Server) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	return GetProfile200JSONResponse(toUser(*getCurrentUser(ctx))), nil
}

// UpdateProfile changes the given fields, and the reminders that depend on them.
func (s *Server) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	var user model.User
	err := s.store.Transaction(ctx, func(tx *store.Store) (err error) {
		if user, err = tx.GetUserForUpdate(ctx, getCurrentUser(ctx).ID); err != nil {
			return err
		}
		before := user
		if err := applyProfileUpdate(&user, request.Body); err != nil {
			return err
		}
		if err := tx.UpdateProfile(ctx, &user); err != nil {
			return err
		}
		if user.EmailRemindersOn == before.EmailRemindersOn && user.EndingSoonEmailsOn == before.EndingSoonEmailsOn {
			return nil // No other field affects the saved events.
		}
		return reminder.ApplyProfileChange(ctx, tx, s.now(), user.ID)
	})
	return UpdateProfile200JSONResponse(toUser(user)), err
}

// DeleteAccount deletes the member with their sessions and saved events.
func (s *Server) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, s.store.DeleteUser(ctx, getCurrentUser(ctx))
}

func applyProfileUpdate(user *model.User, update *ProfileUpdate) error {
	assignIfPresent(&user.DefaultReminder, update.DefaultReminder)
	assignIfPresent(&user.EmailRemindersOn, update.EmailRemindersOn)
	assignIfPresent(&user.EndingSoonEmailsOn, update.EndingSoonEmailsOn)
	if update.DisplayName != nil {
		return user.SetDisplayName(*update.DisplayName)
	}
	return nil
}

func toUser(user model.User) User {
	return User{
		ID:                 user.ID,
		Email:              user.Email,
		DisplayName:        user.DisplayName,
		IsEditor:           user.IsEditor,
		DefaultReminder:    user.DefaultReminder,
		EmailRemindersOn:   user.EmailRemindersOn,
		EndingSoonEmailsOn: user.EndingSoonEmailsOn,
		CreatedAt:          user.CreatedAt,
	}
}
