package model

import (
	"time"

	"github.com/google/uuid"
)

// NewsState is a news item's position relative to its active window.
type NewsState string

// The news states.
const (
	NewsScheduled NewsState = "scheduled"
	NewsShowing   NewsState = "showing"
	NewsEnded     NewsState = "ended"
)

// NewsItem is an announcement that shows from ActiveFrom until just before ActiveTo.
type NewsItem struct {
	ID         uuid.UUID
	Title      string
	Body       string
	ActiveFrom time.Time
	ActiveTo   time.Time
	UpdatedAt  time.Time `gorm:"autoUpdateTime:false"`
}

// GetState returns the item's state at now.
func (item *NewsItem) GetState(now time.Time) NewsState {
	switch {
	case !now.Before(item.ActiveTo):
		return NewsEnded
	case now.Before(item.ActiveFrom):
		return NewsScheduled
	default:
		return NewsShowing
	}
}
