package api_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/smtpfake"
)

const signInEmail = "ada@example.com"

var (
	signInCodePattern = regexp.MustCompile(`\b[0-9]{6}\b`)
	signInLinkPattern = regexp.MustCompile(`/pages/sign-in/([A-Za-z0-9_-]+)`)
)

// sentChallenge is a challenge with the secrets that its email carried.
type sentChallenge struct {
	api.SignInChallenge
	code      string
	linkToken string
}

func postCodeRequest(client *apitest.Client, email string) *apitest.Response {
	return client.Post("/auth/request", apitest.Object{"email": email})
}

func requestChallenge(h *apitest.Harness, email string) sentChallenge {
	challenge := apitest.Decode[api.SignInChallenge](postCodeRequest(h.Guest(), email), http.StatusOK)
	messages := h.Mail.ListMessages()
	text := messages[len(messages)-1].Text
	return sentChallenge{challenge, signInCodePattern.FindString(text), signInLinkPattern.FindStringSubmatch(text)[1]}
}

func (c sentChallenge) submitCode(h *apitest.Harness) *apitest.Response {
	return h.Guest().Post("/auth/verify", apitest.Object{"challengeId": c.ChallengeID, "code": c.code})
}

func (c sentChallenge) submitWrongCode(h *apitest.Harness) *apitest.Response {
	if c.code == "000000" {
		c.code = "000001"
	} else {
		c.code = "000000"
	}
	return c.submitCode(h)
}

func (c sentChallenge) submitLink(h *apitest.Harness) *apitest.Response {
	return h.Guest().Post("/auth/verify-link", apitest.Object{"token": c.linkToken})
}

func assertSignInRefused(t *testing.T, response *apitest.Response, expectedCode model.ErrorCode) {
	t.Helper()
	assert.Equal(t, expectedCode, response.RequireProblem(http.StatusBadRequest).Code)
}

// countConcurrentOutcomes sends 50 requests at once, half to a second replica, and counts the
// responses by error code. A success counts under "".
func countConcurrentOutcomes(h *apitest.Harness, send func(*apitest.Harness) *apitest.Response) map[model.ErrorCode]int {
	replicas := []*apitest.Harness{h, h.NewReplica()}
	responses := apitest.SendConcurrently(50, func(index int) *apitest.Response { return send(replicas[index%len(replicas)]) })

	counts := map[model.ErrorCode]int{}
	for _, response := range responses {
		counts[response.RequireProblem(response.Status).Code]++
	}
	return counts
}

func TestAFirstSignInCreatesAMemberWithTheDefaults(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	session := apitest.Decode[api.Session](requestChallenge(h, "  Ada@Example.COM ").submitCode(h), http.StatusOK)

	expected := api.User{
		ID: session.User.ID, Email: signInEmail, DefaultReminder: model.ReminderBoth, EmailRemindersOn: true,
		CreatedAt: apitest.StartTime,
	}
	assert.Equal(t, expected, session.User)
	assert.Equal(t, expected, apitest.Decode[api.User](h.Guest().WithToken(session.Token).Get("/me"), http.StatusOK))
}

func TestALaterSignInReturnsTheSameMember(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	expected := apitest.Decode[api.User](
		h.Editor().Patch("/me", apitest.Object{"displayName": "Ada", "emailRemindersOn": false}), http.StatusOK)

	session := apitest.Decode[api.Session](requestChallenge(h, apitest.EditorEmail).submitCode(h), http.StatusOK)

	assert.Equal(t, expected, session.User)
}

func TestACodeRequestAnswersTheSameForKnownAndUnknownAddresses(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	h.Member(signInEmail)

	known, unknown := requestChallenge(h, signInEmail), requestChallenge(h, "stranger@example.com")

	assert.Equal(t, 60, known.ResendAfterSeconds)
	assert.Equal(t, 60, unknown.ResendAfterSeconds)
	assert.Equal(t, 1, h.CountRows(t, "users"))
}

func TestACodeRequestRefusesAMalformedAddress(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	postCodeRequest(h.Guest(), "ada@example.com\r\nBcc: eve@example.com").RequireFieldError("email")

	assert.Empty(t, h.Mail.ListMessages())
}

func TestTheDatabaseHoldsNeitherTheCodeNorTheLink(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	challenge := requestChallenge(h, signInEmail)

	assert.Equal(t, 1, h.CountRows(t,
		"sign_in_challenges WHERE position($1::bytea IN code_hash) = 0 AND position($2::bytea IN link_hash) = 0",
		[]byte(challenge.code), []byte(challenge.linkToken)))
}

func TestAWrongCodeLeavesTheRightOneUsable(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	challenge := requestChallenge(h, signInEmail)

	for range 4 {
		assertSignInRefused(t, challenge.submitWrongCode(h), model.CodeWrongCode)
	}

	challenge.submitCode(h).RequireStatus(http.StatusOK)
}

func TestACodeBelongsToItsChallenge(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	own, other := requestChallenge(h, signInEmail), requestChallenge(h, "grace@example.com")
	h.Exec(t, "UPDATE sign_in_challenges SET code_hash = (SELECT code_hash FROM sign_in_challenges WHERE id = $1)", own.ChallengeID)

	other.code = own.code

	assertSignInRefused(t, other.submitCode(h), model.CodeWrongCode)
}

func TestAChallengeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	timely, late := requestChallenge(h, signInEmail), requestChallenge(h, "grace@example.com")

	h.Clock.Advance(10*time.Minute - time.Second)
	timely.submitCode(h).RequireStatus(http.StatusOK)
	h.Clock.Advance(time.Second)

	assertSignInRefused(t, late.submitCode(h), model.CodeExpiredCode)
	assertSignInRefused(t, late.submitLink(h), model.CodeExpiredCode)
}

func TestAnUnknownChallengeReadsAsExpired(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	unknown := sentChallenge{api.SignInChallenge{ChallengeID: uuid.New()}, "123456", "unknown"}

	assertSignInRefused(t, unknown.submitCode(h), model.CodeExpiredCode)
	assertSignInRefused(t, unknown.submitLink(h), model.CodeExpiredCode)
}

func TestUsingTheLinkConsumesTheCodeAndTheLink(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	challenge := requestChallenge(h, signInEmail)

	require.Equal(t, signInEmail, apitest.Decode[api.Session](challenge.submitLink(h), http.StatusOK).User.Email)

	assertSignInRefused(t, challenge.submitLink(h), model.CodeUsedCode)
	assertSignInRefused(t, challenge.submitCode(h), model.CodeUsedCode)
}

func TestConcurrentVerificationsOfOneCodeYieldOneSession(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	outcomes := countConcurrentOutcomes(h, requestChallenge(h, signInEmail).submitCode)

	assert.Equal(t, map[model.ErrorCode]int{"": 1, model.CodeUsedCode: 49}, outcomes)
	assert.Equal(t, 1, h.CountRows(t, "sessions"))
}

func TestConcurrentUsesOfOneLinkYieldOneSession(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	outcomes := countConcurrentOutcomes(h, requestChallenge(h, signInEmail).submitLink)

	assert.Equal(t, map[model.ErrorCode]int{"": 1, model.CodeUsedCode: 49}, outcomes)
}

func TestAMailOutageIsReportedAndDoesNotDelayTheNextRequest(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	h.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageGreeting, ReplyCode: 421, Count: 1})

	problem := postCodeRequest(h.Guest(), signInEmail).RequireProblem(http.StatusServiceUnavailable)

	assert.Equal(t, model.CodeMailUnavailable, problem.Code)
	requestChallenge(h, signInEmail).submitCode(h).RequireStatus(http.StatusOK)
}

func TestARefusedRecipientIsAFieldErrorForKnownAndUnknownAddresses(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	h.Member(signInEmail)
	h.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageRecipient, ReplyCode: 550})

	known, unknown := postCodeRequest(h.Guest(), signInEmail), postCodeRequest(h.Guest(), "stranger@example.com")

	assert.Equal(t, "cannot receive email", known.RequireFieldError("email").Message)
	assert.Equal(t, known.RequireProblem(http.StatusBadRequest), unknown.RequireProblem(http.StatusBadRequest))
}

func TestTheReplyThatRefusesARecipientIsLogged(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	h.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageRecipient, ReplyCode: 550})

	postCodeRequest(h.Guest(), signInEmail).RequireFieldError("email")

	assert.Regexp(t, "550.*Injected fault", h.Logs.String())
}

func TestARefusalToRelayIsAMailOutage(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	h.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageRecipient, ReplyCode: 550, Status: [3]int{5, 7, 1}})

	problem := postCodeRequest(h.Guest(), signInEmail).RequireProblem(http.StatusServiceUnavailable)

	assert.Equal(t, model.CodeMailUnavailable, problem.Code)
}

func TestTheEmailedLinkOpensAPageThatConsumesNothing(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	challenge := requestChallenge(h, signInEmail)

	h.Guest().Get("/pages/sign-in/" + challenge.linkToken).RequireStatus(http.StatusOK)

	challenge.submitLink(h).RequireStatus(http.StatusOK)
}
