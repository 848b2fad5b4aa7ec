package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is one sign-in on one device. Deleting it revokes every token that names it.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}
