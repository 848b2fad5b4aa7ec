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

// EndAt closes the window at now, unless it has already closed. A scheduled item never shows.
func (item *NewsItem) EndAt(now time.Time) {
	if now.Before(item.ActiveTo) {
		item.ActiveTo = now
	}
	if item.ActiveTo.Before(item.ActiveFrom) {
		item.ActiveFrom = item.ActiveTo
	}
}

// Validate checks every field.
func (item *NewsItem) Validate() error {
	var v validator
	v.checkID(item.ID)
	v.checkRequiredText("title", item.Title, 100)
	v.checkText("body", item.Body, maxDescriptionLength)
	v.checkDateRange("activeFrom", ToLondonDate(item.ActiveFrom))
	v.checkDateRange("activeTo", ToLondonDate(item.ActiveTo))
	v.check(!item.ActiveTo.Before(item.ActiveFrom), "activeTo", "must not be before the start")
	return v.toError()
}

// ParseNewsTime parses an RFC 3339 instant, or London's wall-clock time as YYYY-MM-DDTHH:MM.
// Its error is a validation error for field.
func ParseNewsTime(field, text string) (time.Time, error) {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		instant, err = time.ParseInLocation("2006-01-02T15:04", text, London)
	}
	if err != nil {
		return time.Time{}, NewFieldError(field, "must be an RFC 3339 instant or London time as YYYY-MM-DDTHH:MM")
	}
	return ToStoredInstant(instant), nil
}
