package importer

import (
	"cmp"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

// schedule holds the dates and times that a row has. The others are nil.
type schedule struct {
	startDate, endDate *model.Date
	startTime, endTime *model.TimeOfDay
}

var (
	midnight   = model.NewTimeOfDay(0, 0)
	lastMinute = model.NewTimeOfDay(23, 59)
)

// readSchedule refuses the row when a date or time is invalid or ambiguous.
func (r *row) readSchedule() schedule {
	result := r.readDateColumns()
	hasEndTimeColumn := r.readTimeColumns(&result)
	// Exports and calendar rows already follow the conventions of model.Event.
	if r.isRefused() || r.getText(column.CatalogID) != "" || r.source.Format == table.FormatICS {
		return result
	}

	endsAtMidnight := isTime(result.endTime, midnight)
	isAllDay := isTime(result.startTime, midnight) && (endsAtMidnight || isTime(result.endTime, lastMinute))
	// Calendar software writes an all-day entry up to the next midnight, and a late one up to the next morning.
	if hasEndTimeColumn && (result.endsNextMorning() || (isAllDay && endsAtMidnight && result.countNights() > 0)) {
		lastDate := result.endDate.AddDays(-1)
		r.addWarning(column.EndDate, "This was read as ending at %s on %s, so its last day is %s.",
			result.endTime, formatDate(*result.endDate), formatDate(lastDate))
		result.endDate = &lastDate
	}
	if isAllDay {
		result.startTime, result.endTime = nil, nil
	}
	return result
}

// readDateColumns reads the dates, with any times in their cells. A midnight that may be a date
// alone counts as a time only when the other cell shows that it is one.
func (r *row) readDateColumns() (result schedule) {
	start, hasStart := parseOrRefuse(r, column.StartDate, r.source.parseDateTime)
	end, hasEnd := parseOrRefuse(r, column.EndDate, r.source.parseDateTime)
	if hasStart {
		result.startDate, result.startTime = &start.Date, start.Time
	}
	if hasEnd {
		result.endDate, result.endTime = &end.Date, end.Time
	}

	if !start.MayBeDateOnly && result.endsNextMorning() {
		result.endDate = result.startDate
		return result
	}
	if end.MayBeDateOnly {
		result.endTime = nil
	}
	if start.MayBeDateOnly && result.endTime == nil {
		result.startTime = nil
	}
	return result
}

// readTimeColumns sets the times that have their own columns. It reports whether the end time has one.
func (r *row) readTimeColumns(result *schedule) (hasEndTimeColumn bool) {
	var times cell.Times
	if !cell.IsUntimed(r.getText(column.StartTime)) {
		var ok bool
		parse := func(text string) (cell.Times, error) { return cell.ParseTimes(text, r.source.Dialect) }
		if times, ok = parseOrRefuse(r, column.StartTime, parse); ok {
			result.startTime, result.endTime = &times.Start, cmp.Or(times.End, result.endTime)
		}
	}
	if !cell.IsUntimed(r.getText(column.EndTime)) {
		parse := func(text string) (model.TimeOfDay, error) {
			return cell.ParseEndTime(text, result.startTime, r.source.Dialect)
		}
		if endTime, ok := parseOrRefuse(r, column.EndTime, parse); ok {
			result.endTime, hasEndTimeColumn = &endTime, true
		}
	}
	if times.IsMorningAssumed && (result.endTime == nil || result.endTime.Hour() <= 12) {
		r.addWarning(column.StartTime, "%s was read as %s in the morning. Add pm if it is in the evening.",
			cell.Quote(r.getText(column.StartTime)), times.Start)
	}
	return hasEndTimeColumn
}

func isTime(optional *model.TimeOfDay, expected model.TimeOfDay) bool {
	return optional != nil && *optional == expected
}

// countNights returns the number of days from the start date to the end date, or 0 without both.
func (s schedule) countNights() int {
	if s.startDate == nil || s.endDate == nil {
		return 0
	}
	return s.startDate.DaysUntil(*s.endDate)
}

// endsNextMorning reports whether the event lasts one night, which lists it on its first day only.
func (s schedule) endsNextMorning() bool {
	return s.countNights() == 1 && s.startTime != nil && s.endTime != nil && s.endTime.Before(*s.startTime)
}

// parseDateTime refuses a date that depends on the day-month order when the file has month-first dates.
func (s *source) parseDateTime(text string) (cell.DateTime, error) {
	if s.monthFirstLine != 0 && cell.DependsOnDateOrder(text) {
		return cell.DateTime{}, model.NewError(model.CodeInvalidRequest,
			"%s could be read two ways, because line %d has the month first. Write every date with the day first, like 23/04/2027.",
			cell.Quote(text), s.monthFirstLine)
	}
	return cell.ParseDateTime(text, s.Dialect)
}

// assignTo sets the dates and times that the row has. Without an end date, a one-day event stays
// one day long and a run keeps its last day.
func (s schedule) assignTo(event *model.Event) {
	if s.startDate != nil {
		if event.EndDate == event.StartDate {
			event.EndDate = *s.startDate
		}
		event.StartDate = *s.startDate
	}
	if s.endDate != nil {
		event.EndDate = *s.endDate
	}
	event.StartTime, event.EndTime = cmp.Or(s.startTime, event.StartTime), cmp.Or(s.endTime, event.EndTime)
}

func formatDate(date model.Date) string { return date.UTCMidnight().Format("Mon 2 Jan 2006") }

func formatOptionalTime(timeOfDay *model.TimeOfDay) string {
	if timeOfDay == nil {
		return ""
	}
	return timeOfDay.String()
}
