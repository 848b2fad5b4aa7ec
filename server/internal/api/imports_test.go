package api_test

import (
	"bytes"
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

const importedVenueCSV = "name,postcode\nClock Museum,SW7 2DD\n"

// uploadImportFile returns the path and the id of a new upload.
func uploadImportFile(editor *apitest.Client, subject, content string) (string, api.Upload) {
	upload := apitest.Decode[api.Upload](editor.Post("/editor/imports?fileName=file.csv&subject="+subject, []byte(content)), http.StatusCreated)
	return "/editor/imports/" + upload.ID.String(), upload
}

func applyImportFile(editor *apitest.Client, subject, content string, options apitest.Object) api.ImportReport {
	path, _ := uploadImportFile(editor, subject, content)
	return apitest.Decode[api.ImportReport](editor.Post(path+"/apply", options), http.StatusOK)
}

func getImportProgress(editor *apitest.Client, path string) api.ImportProgress {
	return apitest.Decode[api.ImportProgress](editor.Get(path), http.StatusOK)
}

func TestImportPreviewAsksForTheEncodingOfTextThatIsNotUnicode(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	path, _ := uploadImportFile(editor, "venues", "name,postcode\nCaf\xe9,SW7 2DD\n")

	problem := editor.Post(path+"/preview", apitest.Object{}).RequireProblem(http.StatusBadRequest)

	assert.Equal(t, model.CodeEncodingRequired, problem.Code)
}

func TestImportPreviewWritesNothing(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	path, _ := uploadImportFile(editor, "venues", importedVenueCSV)

	editor.Post(path+"/preview", apitest.Object{}).RequireStatus(http.StatusOK)

	assert.Zero(t, h.CountRows(t, "venues"))
}

func TestImportPreviewUsesEveryOption(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	path, _ := uploadImportFile(editor, "venues", "Building,postcode\nCaf\xe9,SW7 2DD\n")

	report := apitest.Decode[api.ImportReport](editor.Post(path+"/preview", apitest.Object{
		"encoding": "windows-1252", "category": "music", "siteListings": true,
		"columns": []apitest.Object{{"index": 0, "field": "name"}},
	}), http.StatusOK)

	assert.Equal(t, api.ImportCounts{Created: 1, SiteListings: 1}, report.Counts)
	assert.Equal(t, []api.ImportRow{{Line: 2, Outcome: "created", Name: "Café", Summary: "music · SW7 2DD"}}, report.Rows)
}

func TestImportReportListsAtMost1000ProblemsWithRefusalsFirst(t *testing.T) {
	t.Parallel()
	content := importedVenueCSV + strings.Repeat("Clock Museum,SW7 2DD\n", 1200) + "No position,\n"
	report := applyImportFile(apitest.New(t).Editor(), "venues", content, apitest.Object{"category": "museum"})

	assert.Len(t, report.Problems, 1000)
	assert.Equal(t, 1201, report.ProblemCount)
	assert.Equal(t, 1203, report.Problems[0].Line)
}

func TestImportOutcomeIsReadableFromAnotherReplica(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	path, _ := uploadImportFile(editor, "venues", importedVenueCSV)
	report := apitest.Decode[api.ImportReport](editor.Post(path+"/apply", apitest.Object{}), http.StatusOK)

	assert.Equal(t, api.ImportProgress{State: "applied", ProcessedRowCount: 1, TotalRowCount: 1, Report: &report},
		getImportProgress(editor.WithReplica(h.NewReplica()), path))
}

// runDuringImport calls check while another replica is applying the upload at path.
func runDuringImport(t *testing.T, check func(editor *apitest.Client, path string)) {
	h := apitest.New(t)
	editor := h.Editor().WithReplica(h.NewReplica())
	path, upload := uploadImportFile(editor, "venues", importedVenueCSV)
	result := make(chan error, 1)

	// The held catalogue lock suspends the import.
	require.NoError(t, h.Store.EditCatalog(t.Context(), func(*store.Store) error {
		go func() {
			_, err := importer.NewUploads(h.Store, h.Clock.Now).ApplyUpload(t.Context(), upload.ID, importer.Options{})
			result <- err
		}()
		require.Eventually(t, func() bool { return getImportProgress(editor, path).TotalRowCount == 1 }, 20*time.Second, 50*time.Millisecond)
		check(editor, path)
		return nil
	}))
	require.NoError(t, <-result)
}

func TestImportInProgressIsVisibleToAnotherReplica(t *testing.T) {
	t.Parallel()
	runDuringImport(t, func(editor *apitest.Client, path string) {
		assert.EqualValues(t, "applying", getImportProgress(editor, path).State)
	})
}

func TestImportInProgressCannotBeAppliedAgain(t *testing.T) {
	t.Parallel()
	runDuringImport(t, func(editor *apitest.Client, path string) {
		editor.Post(path+"/apply", apitest.Object{}).RequireProblem(http.StatusConflict)
	})
}

func TestAppliedImportCannotBeAppliedAgain(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	path, _ := uploadImportFile(editor, "venues", importedVenueCSV)
	editor.Post(path+"/apply", apitest.Object{}).RequireStatus(http.StatusOK)

	editor.Post(path+"/apply", apitest.Object{}).RequireProblem(http.StatusConflict)
}

func TestImportCompletesAfterItsRequestIsCancelled(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	_, upload := uploadImportFile(h.Editor(), "venues", importedVenueCSV)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := importer.NewUploads(h.Store, h.Clock.Now).ApplyUpload(ctx, upload.ID, importer.Options{})
	require.NoError(t, err)
	assert.Equal(t, 1, h.CountRows(t, "venues"))
}

func TestFailedImportCanBeAppliedAgain(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	path, _ := uploadImportFile(editor, "venues", "name,postcode\nCaf\xe9,SW7 2DD\n")
	editor.Post(path+"/apply", apitest.Object{}).RequireProblem(http.StatusBadRequest)

	assert.EqualValues(t, "failed", getImportProgress(editor, path).State)
	editor.Post(path+"/apply", apitest.Object{"encoding": "windows-1252"}).RequireStatus(http.StatusOK)
}

func TestImportOfAStoppedReplicaFailsAndCanBeTakenOver(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	path, upload := uploadImportFile(editor, "venues", importedVenueCSV)
	staleClaim, err := h.Store.ClaimImportUpload(t.Context(), upload.ID)
	require.NoError(t, err)
	h.Exec(t, "UPDATE import_uploads SET claim_expires_at = now() - interval '1 second'")

	assert.EqualValues(t, "failed", getImportProgress(editor, path).State)
	editor.Post(path+"/apply", apitest.Object{}).RequireStatus(http.StatusOK)
	assert.True(t, model.HasErrorCode(h.Store.CompleteImport(t.Context(), staleClaim, 1, []byte("{}")), model.CodeConflict))
}

func TestImportUploadIsPurgedAfterADay(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	path, _ := uploadImportFile(editor, "venues", importedVenueCSV)

	h.Clock.Advance(23 * time.Hour)
	h.RunJobs()
	editor.Get(path).RequireStatus(http.StatusOK)
	h.Clock.Advance(2 * time.Hour)
	h.RunJobs()
	editor.Get(path).RequireProblem(http.StatusNotFound)
}

func TestImportUploadOver20MBIsRefused(t *testing.T) {
	t.Parallel()
	content := bytes.Repeat([]byte("a"), 20<<20+1)
	apitest.New(t).Editor().Post("/editor/imports?fileName=a.csv&subject=venues", content).RequireProblem(http.StatusRequestEntityTooLarge)
}

// reimportSavedEvent imports content, has a member save its earliest event, and imports changedContent.
// It returns the second report and the member's saved event.
func reimportSavedEvent(t *testing.T, content, changedContent string) (api.ImportReport, api.SavedEvent) {
	h := apitest.New(t)
	editor, member := h.Editor(), h.Member("member@example.com")
	options := apitest.Object{"venue": fixtures.CreateVenue(t, h.Store, "Assembly Hall").Name, "publish": true}
	applyImportFile(editor, "events", content, options)
	var eventID string
	require.NoError(t, h.SQL.QueryRowContext(t.Context(), "SELECT id FROM events ORDER BY start_date LIMIT 1").Scan(&eventID))
	member.Put("/saved/"+eventID, apitest.Object{"reminder": "start"}).RequireStatus(http.StatusOK)

	report := applyImportFile(editor, "events", changedContent, options)
	saved := apitest.Decode[struct{ Items []api.SavedEvent }](member.Get("/saved"), http.StatusOK)
	require.Len(t, saved.Items, 1)
	return report, saved.Items[0]
}

func TestReimportKeepsASaveAndItsReminder(t *testing.T) {
	t.Parallel()
	const content = "id,title,date\n1,Talk,3/7/27\n2,Tour,4/7/27\n3,Gig,5/7/27\n"
	report, saved := reimportSavedEvent(t, content, strings.Replace(content, "Talk", "Lecture", 1))

	assert.Equal(t, api.ImportCounts{Updated: 1, Unchanged: 2}, report.Counts)
	assert.Equal(t, "Lecture", saved.Event.Title)
	assert.EqualValues(t, "pending", saved.StartReminderState)
}

func TestImportedCancellationSkipsPendingReminders(t *testing.T) {
	t.Parallel()
	_, saved := reimportSavedEvent(t, "id,title,date\n1,Talk,3/7/27\n", "id,status\n1,Cancelled\n")
	assert.EqualValues(t, "skipped", saved.StartReminderState)
}
