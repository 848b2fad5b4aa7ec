package importer

import (
	"cmp"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/model"
)

// schedule holds the dates and times that a row has. The others are nil.
type schedule struct {
	startDate, endDate *model.Date
	startTime, endTime *model.TimeOfDay
}

var midnight = model.NewTimeOfDay(0, 0)

// readSchedule refuses the row when a date or time is invalid or ambiguous.
func (r *row) readSchedule() schedule {
	var when schedule
	// Databases export a date without a time as midnight, so midnight in a date cell is no time.
	if start, ok := parseOrRefuse(r, column.StartDate, r.source.parseDateTime); ok {
		when.startDate = &start.Date
		if start.Time != nil && *start.Time != midnight {
			when.startTime = start.Time
		}
	}
	r.readEndDate(&when)

	if text := r.getText(column.StartTime); !cell.IsUntimed(text) {
		parse := func(text string) (cell.Times, error) { return cell.ParseTimes(text, r.source.Dialect) }
		if times, ok := parseOrRefuse(r, column.StartTime, parse); ok {
			when.startTime, when.endTime = &times.Start, cmp.Or(times.End, when.endTime)
		}
	}
	if text := r.getText(column.EndTime); !cell.IsUntimed(text) {
		parse := func(text string) (model.TimeOfDay, error) {
			return cell.ParseEndTime(text, when.startTime, r.source.Dialect)
		}
		if endTime, ok := parseOrRefuse(r, column.EndTime, parse); ok {
			when.endTime = &endTime
		}
	}
	return when
}

func (r *row) readEndDate(when *schedule) {
	end, ok := parseOrRefuse(r, column.EndDate, r.source.parseDateTime)
	if !ok {
		return
	}
	when.endDate = &end.Date
	if end.Time == nil || (*end.Time == midnight && when.startTime == nil) {
		return
	}
	when.endTime = end.Time
	// An event that ends the next morning is listed on its first day only.
	if when.startTime != nil && when.startDate.DaysUntil(end.Date) == 1 && end.Time.Before(*when.startTime) {
		when.endDate = when.startDate
	}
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
func (when schedule) assignTo(event *model.Event) {
	if when.startDate != nil {
		if event.EndDate == event.StartDate {
			event.EndDate = *when.startDate
		}
		event.StartDate = *when.startDate
	}
	if when.endDate != nil {
		event.EndDate = *when.endDate
	}
	event.StartTime, event.EndTime = cmp.Or(when.startTime, event.StartTime), cmp.Or(when.endTime, event.EndTime)
}
