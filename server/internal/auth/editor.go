package auth

import (
	"context"
	"time"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// GrantEditor sets the editor flag of the member with the given address, creating them if needed.
func GrantEditor(ctx context.Context, database *store.Store, email string, now time.Time) error {
	email, err := model.NormalizeEmail("EMAIL", email)
	if err != nil {
		return err
	}
	if _, err := database.GetOrCreateUser(ctx, email, now); err != nil {
		return err
	}
	return database.SetEditorFlag(ctx, email, true)
}

// RevokeEditor clears the editor flag. An unknown address is an error, so that a typo is noticed.
func RevokeEditor(ctx context.Context, database *store.Store, email string) error {
	email, err := model.NormalizeEmail("EMAIL", email)
	if err != nil {
		return err
	}
	err = database.SetEditorFlag(ctx, email, false)
	if model.HasErrorCode(err, model.CodeNotFound) {
		return model.NewError(model.CodeNotFound, "no member has the address %s", email)
	}
	return err
}
