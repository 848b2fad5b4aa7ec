package model

import "time"

// ToStoredInstant returns instant in UTC, to the millisecond, which PostgreSQL, JSON and a
// JavaScript Date all preserve exactly.
func ToStoredInstant(instant time.Time) time.Time { return instant.UTC().Truncate(time.Millisecond) }

// AdvanceUpdatedAt returns the UpdatedAt of a record that is written at now. It is later than
// previous even when the clock has not moved or is behind another replica's.
func AdvanceUpdatedAt(previous, now time.Time) time.Time {
	if next := ToStoredInstant(now); next.After(previous) {
		return next
	}
	return ToStoredInstant(previous).Add(time.Millisecond)
}
