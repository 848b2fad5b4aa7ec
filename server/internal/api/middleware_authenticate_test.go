package api_test

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/auth"
	"hereabouts/server/test/apitest"
)

// guestOperations names every operation that needs no session. It is kept apart from openapi.yaml,
// so that opening an operation to guests by mistake fails a test.
var guestOperations = []string{
	"GET /events", "GET /events/{id}", "GET /healthz", "GET /listings", "GET /news/active", "GET /offline-listings",
	"GET /pages/events/{id}", "GET /pages/sign-in/{token}", "GET /pages/unsubscribe/{token}", "GET /photos/{id}/{size}",
	"GET /pins", "GET /postcodes/{code}", "GET /readyz", "GET /search", "GET /venues", "GET /venues/{id}",
	"GET /venues/{id}/route", "POST /auth/request", "POST /auth/verify", "POST /auth/verify-link", "POST /feedback",
	"POST /pages/unsubscribe/{token}",
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// listOperations returns "METHOD /path" for each operation of openapi.yaml that isSelected accepts.
func listOperations(t *testing.T, isSelected func(operation string) bool) (operations []string) {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			if operation := method + " " + path; isSelected(operation) {
				operations = append(operations, operation)
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func isProtectedOperation(operation string) bool { return !slices.Contains(guestOperations, operation) }
func isEditorOperation(operation string) bool    { return strings.Contains(operation, " /editor/") }

func callOperation(client *apitest.Client, operation string) *apitest.Response {
	method, path, _ := strings.Cut(operation, " ")
	return client.Send(method, pathParameterPattern.ReplaceAllString(path, uuid.NewString()), nil)
}

// resignToken returns token with changed claims, where nil removes a claim, signed with method and key.
func resignToken(t *testing.T, token string, changes jwt.MapClaims, method jwt.SigningMethod, key any) string {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	maps.Copy(claims, changes)
	maps.DeleteFunc(claims, func(_ string, value any) bool { return value == nil })
	signed, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return signed
}

func TestEveryProtectedOperationRefusesAnInvalidToken(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	expired := h.Editor()
	h.Clock.Advance(30 * 24 * time.Hour)
	revoked, deleted := h.Editor(), h.Member("ada@example.com")
	revoked.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	deleted.Delete("/me").RequireStatus(http.StatusNoContent)
	forgedToken := resignToken(t, h.Editor().Token, nil, jwt.SigningMethodHS256, []byte("another-secret-of-at-least-32-bytes"))

	for name, client := range map[string]*apitest.Client{
		"missing": h.Guest(), "expired": expired, "forged": h.Guest().WithToken(forgedToken), "revoked": revoked, "deleted": deleted,
	} {
		for _, operation := range listOperations(t, isProtectedOperation) {
			assert.Equal(t, http.StatusUnauthorized, callOperation(client, operation).Status, "%s with a %s token", operation, name)
		}
	}
}

func TestEveryGuestOperationNeedsNoToken(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t).Guest()

	for _, operation := range guestOperations {
		assert.NotEqual(t, http.StatusUnauthorized, callOperation(guest, operation).Status, operation)
	}
}

func TestEveryEditorOperationRefusesAMember(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).Member("ada@example.com")

	for _, operation := range listOperations(t, isEditorOperation) {
		assert.Equal(t, http.StatusForbidden, callOperation(member, operation).Status, operation)
	}
}

func TestRevokingTheEditorFlagTakesEffectAtOnce(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor, operations := h.Editor(), listOperations(t, isEditorOperation)
	for _, operation := range operations {
		require.NotContains(t, []int{http.StatusUnauthorized, http.StatusForbidden}, callOperation(editor, operation).Status, operation)
	}

	require.NoError(t, auth.RevokeEditor(t.Context(), h.NewReplica().Store, apitest.EditorEmail))

	for _, operation := range operations {
		assert.Equal(t, http.StatusForbidden, callOperation(editor, operation).Status, operation)
	}
}

func TestATokenNeedsTheExpectedAlgorithmAndClaims(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	token, secret := h.Member("ada@example.com").Token, []byte(apitest.JWTSecret)
	changeClaims := func(changes jwt.MapClaims) string {
		return resignToken(t, token, changes, jwt.SigningMethodHS256, secret)
	}
	h.Guest().WithToken(changeClaims(nil)).Get("/me").RequireStatus(http.StatusOK)

	for name, invalidToken := range map[string]string{
		"unsigned":          resignToken(t, token, nil, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
		"another algorithm": resignToken(t, token, nil, jwt.SigningMethodHS512, secret),
		"no expiry":         changeClaims(jwt.MapClaims{"exp": nil}),
		"past expiry":       changeClaims(jwt.MapClaims{"exp": h.Clock.Now().Unix() - 1}),
		"no issuer":         changeClaims(jwt.MapClaims{"iss": nil}),
		"another audience":  changeClaims(jwt.MapClaims{"aud": "another-service"}),
		"another subject":   changeClaims(jwt.MapClaims{"sub": h.Editor().User.AuthSubject}),
		"no session":        changeClaims(jwt.MapClaims{"sid": nil}),
		"empty":             "",
	} {
		assert.Equal(t, http.StatusUnauthorized, h.Guest().WithToken(invalidToken).Get("/me").Status, name)
	}
}

func TestAPublicOperationIgnoresAnInvalidToken(t *testing.T) {
	t.Parallel()
	apitest.New(t).Guest().WithToken("invalid").Get("/readyz").RequireStatus(http.StatusOK)
}

func TestARecentTokenIsNotRenewed(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("ada@example.com")
	h.Clock.Advance(23 * time.Hour)

	assert.Empty(t, member.Get("/me").RequireStatus(http.StatusOK).Header.Get("X-Session-Token"))
}

func TestUsingATokenRenewsItForThirtyDays(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("ada@example.com")
	h.Clock.Advance(29 * 24 * time.Hour)

	renewed := member.WithToken(member.Get("/me").RequireStatus(http.StatusOK).Header.Get("X-Session-Token"))
	h.Clock.Advance(29 * 24 * time.Hour)

	renewed.Get("/me").RequireStatus(http.StatusOK)
	member.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSigningOutRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	phone, tablet := h.Member("ada@example.com"), h.Member("ada@example.com")

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone.WithReplica(h.NewReplica()).Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestADatabaseOutageAnswers503AndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()

	endOutage := h.StartOutage(t)
	for _, operation := range append(listOperations(t, isProtectedOperation), "GET /readyz") {
		assert.Equal(t, http.StatusServiceUnavailable, callOperation(editor, operation).Status, operation)
	}
	editor.Get("/healthz").RequireStatus(http.StatusOK)
	endOutage()

	editor.Get("/me").RequireStatus(http.StatusOK)
}
