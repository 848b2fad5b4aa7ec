package editing

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const maxOccurrenceCount = 366

// Repeat makes an event recur on Weekdays, from its start date to Until inclusive.
type Repeat struct {
	Weekdays []model.Weekday
	Until    model.Date
}

// ExpandSeries returns one copy of template for each date of repeat, in order. The copies have one
// new SeriesID and the template's length in days. The first keeps the template's ID.
func ExpandSeries(template model.Event, repeat Repeat) ([]model.Event, error) {
	if template.Kind == model.KindSite {
		return nil, model.NewFieldError("repeat", "does not apply to a site, which is always on")
	}
	startDates, err := listStartDates(template.StartDate, repeat)
	if err != nil {
		return nil, err
	}

	seriesID := uuid.New()
	occurrences := make([]model.Event, len(startDates))
	for index, startDate := range startDates {
		if index > 0 && !startDate.After(occurrences[index-1].EndDate) {
			return nil, model.NewFieldError("endDate", "must be before the next occurrence starts on %s", startDate)
		}
		occurrence := template
		occurrence.ID, occurrence.SeriesID = uuid.New(), &seriesID
		occurrence.StartDate, occurrence.EndDate = startDate, startDate.AddDays(template.CountDays()-1)
		occurrences[index] = occurrence
	}
	if lastDate := occurrences[len(occurrences)-1].EndDate; lastDate.After(model.MaxStoredDate) {
		return nil, model.NewFieldError("repeat.until", "must let the series end by %s", model.MaxStoredDate)
	}
	occurrences[0].ID = template.ID
	return occurrences, nil
}

func listStartDates(firstDate model.Date, repeat Repeat) ([]model.Date, error) {
	var dates []model.Date
	for date := firstDate; !date.After(repeat.Until); date = date.AddDays(1) {
		if !slices.Contains(repeat.Weekdays, date.Weekday()) {
			continue
		}
		if len(dates) == maxOccurrenceCount {
			return nil, model.NewFieldError("repeat.until",
				"must be before %s, because a series has at most %d dates", date, maxOccurrenceCount)
		}
		dates = append(dates, date)
	}
	if len(dates) == 0 {
		return nil, model.NewFieldError("repeat.until", "must reach one of the chosen weekdays after the start date")
	}
	return dates, nil
}

// propagateEdit returns a later occurrence after the edit that produced change. Its dates move by
// as many days as the edited occurrence's. Its status follows only if it is published or had the
// edited occurrence's status, so publishing reinstates no cancelled date and cancelling exposes no draft.
func propagateEdit(occurrence model.Event, change model.EventChange, edit func(*model.Event)) model.Event {
	edited := occurrence
	edit(&edited)
	edited.StartDate = occurrence.StartDate.AddDays(change.Before.StartDate.DaysUntil(change.After.StartDate))
	edited.EndDate = occurrence.EndDate.AddDays(change.Before.EndDate.DaysUntil(change.After.EndDate))
	if occurrence.Status != model.StatusPublished && occurrence.Status != change.Before.Status {
		edited.Status = occurrence.Status
	}
	return edited
}

func editLaterOccurrences(
	ctx context.Context, tx *store.Store, change model.EventChange, apply func(*model.Event),
) ([]model.EventChange, error) {
	occurrences, err := tx.ListLaterOccurrences(ctx, &change.Before)
	if err != nil {
		return nil, err
	}
	changes := make([]model.EventChange, len(occurrences))
	for index, occurrence := range occurrences {
		changes[index] = model.EventChange{Before: occurrence, After: propagateEdit(occurrence, change, apply)}
		if err := PrepareEvent(&changes[index].After); err != nil {
			return nil, model.NewFieldError("scope", "would make the occurrence on %s invalid: %v", occurrence.StartDate, err)
		}
	}
	return changes, nil
}
