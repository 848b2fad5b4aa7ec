package model

import (
	"reflect"

	"github.com/google/uuid"
)

// EventSnapshot holds the fields of an event whose change members are notified of.
type EventSnapshot struct {
	IsCancelled bool       `json:"isCancelled"`
	IsSite      bool       `json:"isSite"`
	StartDate   Date       `json:"startDate"` // Both dates are zero for a site.
	EndDate     Date       `json:"endDate"`
	StartTime   *TimeOfDay `json:"startTime"`
	EndTime     *TimeOfDay `json:"endTime"`
	VenueID     uuid.UUID  `json:"venueId"`
}

// TakeSnapshot returns the event's current EventSnapshot.
func (event *Event) TakeSnapshot() EventSnapshot {
	snapshot := EventSnapshot{
		IsCancelled: event.Status == StatusCancelled,
		IsSite:      event.Kind == KindSite,
		StartTime:   event.StartTime,
		EndTime:     event.EndTime,
		VenueID:     event.VenueID,
	}
	if !snapshot.IsSite {
		snapshot.StartDate, snapshot.EndDate = event.StartDate, event.EndDate
	}
	return snapshot
}

// IsEquivalent reports whether a member who knows snapshot would learn nothing from other.
func (snapshot EventSnapshot) IsEquivalent(other EventSnapshot) bool {
	return (snapshot.IsCancelled && other.IsCancelled) || reflect.DeepEqual(snapshot, other)
}

// HasEnded reports whether the snapshot's last day is before today. A site never ends.
func (snapshot EventSnapshot) HasEnded(today Date) bool {
	return !snapshot.IsSite && snapshot.EndDate.Before(today)
}
