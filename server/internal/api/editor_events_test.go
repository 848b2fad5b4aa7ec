package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
)

func TestCreateEventDefaultsToAOneDayDraft(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	body := apitest.Object{"venueId": createEditorVenue(editor, nil).ID, "title": " Talk ", "kind": "event", "startDate": "2027-06-11"}

	event := apitest.Decode[apitest.Object](editor.Post("/editor/events", body), http.StatusCreated)

	assert.Subset(t, event, apitest.Object{"title": "Talk", "endDate": "2027-06-11", "status": "draft", "priceType": "unknown"})
}

func TestCreateEventRequiresAStartDateExceptForASite(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	body := apitest.Object{"venueId": createEditorVenue(editor, nil).ID, "title": "Courtyard", "kind": "exhibition"}

	editor.Post("/editor/events", body).RequireFieldError("startDate")
	editor.Post("/editor/events", mergeObjects(body, apitest.Object{"kind": "site"})).RequireStatus(http.StatusCreated)
}

func TestCreateEventStoresPriceAndAccess(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	fields := apitest.Object{"priceType": "paid", "priceNote": "From £12", "accessFeatures": []any{"signed", "relaxed"}}

	event := createEditorEvent(editor, fields)

	assert.Subset(t, apitest.Decode[apitest.Object](editor.Get("/editor/events/"+event.ID.String()), http.StatusOK), fields)
}

func TestCreateEventNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()

	for expectedField, fields := range map[string]apitest.Object{
		"title":        {"title": " "},
		"endDate":      {"endDate": "2027-06-10"},
		"bookingUrl":   {"bookingUrl": "http://example.com"},
		"venueId":      {"venueId": uuid.New()},
		"photo":        {"photo": apitest.Object{"id": uuid.New(), "credit": "", "altText": ""}},
		"repeat.until": {"repeat": apitest.Object{"weekdays": []int{5}, "until": "9999-12-31"}},
	} {
		postEditorEvent(editor, fields).RequireFieldError(expectedField)
	}
	assert.Zero(t, h.CountRows(t, "events"))
}

// overnightFields describe an event that starts on 12 June and ends the next morning.
var overnightFields = apitest.Object{"startDate": "2027-06-12", "endDate": "2027-06-12", "startTime": "22:00", "endTime": "03:00"}

func TestOvernightEventEndsTheNextMorning(t *testing.T) {
	t.Parallel()

	event := createEditorEvent(apitest.New(t).Editor(), overnightFields)

	assert.Equal(t, "2027-06-13T02:00:00Z", event.TimeSpans[0].EndsAt.Format(time.RFC3339))
}

func TestOvernightEventIsListedOnlyOnItsOwnDate(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	createEditorEvent(editor, overnightFields)

	assert.Len(t, listPinsOnDate(editor, "2027-06-12"), 1)
	assert.Empty(t, listPinsOnDate(editor, "2027-06-13"))
}

func TestUpdateEventAnswersWithItsNewVenue(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	venue := createEditorVenue(editor, apitest.Object{"name": "Barbican"})

	response := patchEditorEvent(editor, createEditorEvent(editor, nil), apitest.Object{"venueId": venue.ID})

	assert.Equal(t, "Barbican", apitest.Decode[api.Event](response, http.StatusOK).Venue.Name)
}

func TestUpdateEventKeepsAbsentFieldsAndClearsNullOnes(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	event := createEditorEvent(editor, apitest.Object{"startTime": "19:30", "endTime": "21:00", "priceNote": "£5"})

	patchEditorEvent(editor, event, apitest.Object{"endTime": nil, "priceNote": nil}).RequireStatus(http.StatusOK)

	stored := apitest.Decode[api.Event](editor.Get("/editor/events/"+event.ID.String()), http.StatusOK)
	assert.Equal(t, "19:30", stored.StartTime.String())
	assert.Nil(t, stored.EndTime)
	assert.Empty(t, stored.PriceNote)
}

func TestUpdateEventValidatesAgainstTheStoredFields(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	patchEditorEvent(editor, createEditorEvent(editor, nil), apitest.Object{"startDate": "2027-06-12"}).RequireFieldError("endDate")
}

func TestUpdateEventRefusesAStaleCopy(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	event := createEditorEvent(editor, nil)
	patchEditorEvent(editor, event, apitest.Object{"title": "First"}).RequireStatus(http.StatusOK)

	patchEditorEvent(editor, event, apitest.Object{"title": "Second"}).RequireProblem(http.StatusConflict)

	assert.Equal(t, []any{"First"}, listEditorField(editor, "/editor/events?", "title"))
}

func TestCancellingAnEventSkipsRemindersUntilItIsReinstated(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	event := createEditorEvent(editor, nil)
	userID := saveEventsForMember(t, h, "sam@example.com", event)

	event = apitest.Decode[api.Event](patchEditorEvent(editor, event, apitest.Object{"status": "cancelled"}), http.StatusOK)
	assert.Equal(t, model.ReminderSkipped, getOnlyStartReminderState(t, h, userID))

	patchEditorEvent(editor, event, apitest.Object{"status": "published"}).RequireStatus(http.StatusOK)
	assert.Equal(t, model.ReminderPending, getOnlyStartReminderState(t, h, userID))
}

func TestEditIsPublicOnTheNextRequestToAnotherReplica(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor, guest := h.Editor(), h.NewReplica().Guest()
	event := createEditorEvent(editor, apitest.Object{"status": "draft"})
	assert.Empty(t, listPinsOnDate(guest, "2027-06-11"))

	patchEditorEvent(editor, event, apitest.Object{"status": "published"}).RequireStatus(http.StatusOK)

	assert.Len(t, listPinsOnDate(guest, "2027-06-11"), 1)
}
