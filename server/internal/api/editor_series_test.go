package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
)

// createFridaySeries returns occurrences on 11, 18 and 25 June and 2 July 2027.
func createFridaySeries(editor *apitest.Client, status string) []api.Event {
	createEditorEvent(editor, apitest.Object{"status": status, "repeat": apitest.Object{"weekdays": []int{5}, "until": "2027-07-02"}})
	return listEditorItems[api.Event](editor, "/editor/events?")
}

func TestSeriesKeepsItsWallClockTimeAcrossAClockChange(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	h.Clock.Set(time.Date(2027, time.March, 20, 12, 0, 0, 0, time.UTC))

	createEditorEvent(editor, apitest.Object{
		"startDate": "2027-03-26", "startTime": "18:30", "repeat": apitest.Object{"weekdays": []int{5}, "until": "2027-04-02"},
	})

	var schedules []string
	for _, event := range listEditorItems[api.Event](editor, "/editor/events?") {
		schedules = append(schedules, fmt.Sprint(event.StartDate, event.EndDate, event.StartTime, event.TimeSpans[0].StartsAt.Hour()))
	}
	assert.Equal(t, []string{"2027-03-26 2027-03-26 18:30 18", "2027-04-02 2027-04-02 18:30 17"}, schedules)
}

func TestSeriesIsNotOnBetweenItsOccurrences(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	createFridaySeries(editor, "published")

	assert.Empty(t, listPinsOnDate(editor, "2027-06-15"))
}

func TestSeriesEditChangesOneOccurrenceByDefault(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	patchEditorEvent(editor, createFridaySeries(editor, "published")[1], apitest.Object{"title": "New"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []any{"Talk", "New", "Talk", "Talk"}, listEditorField(editor, "/editor/events?", "title"))
}

func TestSeriesEditOfLaterOccurrencesKeepsTheirOtherFields(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	series := createFridaySeries(editor, "published")
	patchEditorEvent(editor, series[3], apitest.Object{"title": "Finale"}).RequireStatus(http.StatusOK)

	patchEditorEvent(editor, series[1], apitest.Object{"startTime": "19:00", "scope": "following"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []any{nil, "19:00", "19:00", "19:00"}, listEditorField(editor, "/editor/events?", "startTime"))
	assert.Equal(t, []any{"Talk", "Talk", "Talk", "Finale"}, listEditorField(editor, "/editor/events?", "title"))
}

func TestSeriesEditMovesLaterOccurrencesByAsManyDays(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	fields := apitest.Object{"startDate": "2027-06-19", "endDate": "2027-06-19", "scope": "following"}

	patchEditorEvent(editor, createFridaySeries(editor, "published")[1], fields).RequireStatus(http.StatusOK)

	assert.Equal(t, []any{"2027-06-11", "2027-06-19", "2027-06-26", "2027-07-03"}, listEditorField(editor, "/editor/events?", "startDate"))
}

func TestSeriesEditMakesCopiesOfLaterOccurrencesStale(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	series := createFridaySeries(editor, "published")
	patchEditorEvent(editor, series[0], apitest.Object{"title": "New", "scope": "following"}).RequireStatus(http.StatusOK)

	patchEditorEvent(editor, series[2], apitest.Object{"title": "Other"}).RequireProblem(http.StatusConflict)
}

func TestSeriesCancellationLeavesALaterDraftHidden(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	series := createFridaySeries(editor, "published")
	patchEditorEvent(editor, series[3], apitest.Object{"status": "draft"}).RequireStatus(http.StatusOK)

	patchEditorEvent(editor, series[1], apitest.Object{"status": "cancelled", "scope": "following"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []any{"published", "cancelled", "cancelled", "draft"}, listEditorField(editor, "/editor/events?", "status"))
}

func TestSeriesPublicationLeavesALaterCancellation(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	series := createFridaySeries(editor, "draft")
	patchEditorEvent(editor, series[2], apitest.Object{"status": "cancelled"}).RequireStatus(http.StatusOK)

	patchEditorEvent(editor, series[0], apitest.Object{"status": "published", "scope": "following"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []any{"published", "published", "cancelled", "published"}, listEditorField(editor, "/editor/events?", "status"))
}

func TestSeriesCancellationSkipsTheRemindersOfLaterOccurrences(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	series := createFridaySeries(editor, "published")
	userID := saveEventsForMember(t, h, "sam@example.com", series[3])

	patchEditorEvent(editor, series[1], apitest.Object{"status": "cancelled", "scope": "following"}).RequireStatus(http.StatusOK)

	assert.Equal(t, model.ReminderSkipped, getOnlyStartReminderState(t, h, userID))
}

func TestEventImpactFollowsTheScope(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	series := createFridaySeries(editor, "published")
	saveEventsForMember(t, h, "earlier@example.com", series[0])
	saveEventsForMember(t, h, "both@example.com", series[1], series[2])
	saveEventsForMember(t, h, "later@example.com", series[3])
	path := "/editor/events/" + series[1].ID.String() + "/impact"

	assert.Equal(t, api.Impact{EventCount: 1, MemberCount: 1}, apitest.Decode[api.Impact](editor.Get(path), http.StatusOK))
	assert.Equal(t, api.Impact{EventCount: 3, MemberCount: 2}, apitest.Decode[api.Impact](editor.Get(path+"?scope=following"), http.StatusOK))
}

func TestSeriesEditOfLaterOccurrencesSkipsAnEarlierOneOnTheSameDate(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	series := createFridaySeries(editor, "published")
	patchEditorEvent(editor, series[0], apitest.Object{"startDate": "2027-06-18", "endDate": "2027-06-18", "startTime": "14:30"})
	evening := apitest.Decode[api.Event](patchEditorEvent(editor, series[1], apitest.Object{"startTime": "19:30"}), http.StatusOK)

	patchEditorEvent(editor, evening, apitest.Object{"status": "cancelled", "scope": "following"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []any{"published", "cancelled", "cancelled", "cancelled"}, listEditorField(editor, "/editor/events?", "status"))
}
