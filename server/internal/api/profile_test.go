package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
)

func getProfile(client *apitest.Client) api.User {
	return apitest.Decode[api.User](client.Get("/me"), http.StatusOK)
}

func TestAProfileUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).Member("ada@example.com")
	expected := getProfile(member)

	member.Patch("/me", apitest.Object{"displayName": " Ada Lovelace ", "endingSoonEmailsOn": true}).RequireStatus(http.StatusOK)
	response := member.Patch("/me", apitest.Object{"defaultReminder": "end"})

	expected.DisplayName, expected.EndingSoonEmailsOn, expected.DefaultReminder = "Ada Lovelace", true, model.ReminderEnd
	assert.Equal(t, expected, apitest.Decode[api.User](response, http.StatusOK))
	assert.Equal(t, expected, getProfile(member))
}

func TestAProfileUpdateStoresFalse(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).Member("ada@example.com")

	member.Patch("/me", apitest.Object{"emailRemindersOn": false}).RequireStatus(http.StatusOK)

	assert.False(t, getProfile(member).EmailRemindersOn)
}

func TestAProfileUpdateLeavesOtherMembersUnchanged(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	other := h.Member("grace@example.com")
	expected := getProfile(other)

	h.Member("ada@example.com").Patch("/me", apitest.Object{"displayName": "Ada"}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, getProfile(other))
}

func TestADisplayNameCountsCharactersNotBytes(t *testing.T) {
	t.Parallel()
	apitest.New(t).Member("ada@example.com").
		Patch("/me", apitest.Object{"displayName": strings.Repeat("🎭", 40)}).RequireStatus(http.StatusOK)
}

func TestAnInvalidDisplayNameChangesNothing(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).Member("ada@example.com")
	expected := getProfile(member)

	for _, displayName := range []any{"", "   ", "Ada\nLovelace", "Ada\x00", strings.Repeat("a", 41), nil} {
		member.Patch("/me", apitest.Object{"displayName": displayName, "emailRemindersOn": false}).RequireFieldError("displayName")
	}

	assert.Equal(t, expected, getProfile(member))
}

func TestAMemberCannotSetTheirEditorFlagOrEmail(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).Member("ada@example.com")

	response := member.Patch("/me", apitest.Object{"isEditor": true, "email": "grace@example.com"})

	response.RequireFieldError("isEditor")
	response.RequireFieldError("email")
}

func TestDeletingAnAccountRemovesOnlyThatMembersData(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	for _, email := range []string{signInEmail, "grace@example.com"} {
		requestChallenge(h, email).submitCode(h).RequireStatus(http.StatusOK)
	}

	h.Member(signInEmail).Delete("/me").RequireStatus(http.StatusNoContent)

	for _, table := range []string{"users", "sessions", "sign_in_challenges"} {
		assert.Equal(t, 1, h.CountRows(t, table), table)
	}
	assert.Equal(t, 1, h.CountRows(t, "users WHERE email = 'grace@example.com'"))
}

func TestDeletingAnAccountKeepsItsFeedbackAnonymously(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("ada@example.com")
	postSuggestion(member).RequireStatus(http.StatusCreated)
	postSuggestion(h.Member("grace@example.com")).RequireStatus(http.StatusCreated)

	member.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, h.CountRows(t, "feedback WHERE user_id IS NULL AND reply_email = ''"))
	assert.Equal(t, 1, h.CountRows(t, "feedback WHERE user_id IS NOT NULL AND reply_email = 'grace@example.com'"))
}

func TestALateProfileWriteDoesNotRestoreADeletedAccount(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("ada@example.com")
	member.Delete("/me").RequireStatus(http.StatusNoContent)

	err := h.Store.UpdateProfile(t.Context(), &member.User)

	require.True(t, model.HasErrorCode(err, model.CodeNotFound), err)
	assert.Zero(t, h.CountRows(t, "users"))
}

func TestSigningInAfterDeletionStartsANewAccount(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	deleted := h.Editor()
	deleted.Delete("/me").RequireStatus(http.StatusNoContent)

	session := apitest.Decode[api.Session](requestChallenge(h, apitest.EditorEmail).submitCode(h), http.StatusOK)

	assert.NotEqual(t, deleted.User.ID, session.User.ID)
	assert.False(t, session.User.IsEditor)
	deleted.Get("/me").RequireStatus(http.StatusUnauthorized)
}
