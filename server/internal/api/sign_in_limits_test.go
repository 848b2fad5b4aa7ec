package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
)

// exhaustWrongCodes enters the 10 wrong codes that signInEmail is allowed, over two challenges.
func exhaustWrongCodes(t *testing.T, h *apitest.Harness) {
	t.Helper()
	for range 2 {
		challenge := requestChallenge(h, signInEmail)
		for range 5 {
			assertSignInRefused(t, challenge.submitWrongCode(h), model.CodeWrongCode)
		}
		h.Clock.Advance(time.Minute)
	}
}

func TestConcurrentWrongGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	challenge := requestChallenge(h, signInEmail)

	outcomes := countConcurrentOutcomes(h, challenge.submitWrongCode)

	assert.Equal(t, map[model.ErrorCode]int{model.CodeWrongCode: 5, model.CodeTooManyAttempts: 45}, outcomes)
	assertSignInRefused(t, challenge.submitCode(h), model.CodeTooManyAttempts)
}

func TestConcurrentWrongGuessesOverSeveralChallengesGetTenAttempts(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	guesses := make(chan sentChallenge, 50)
	for range 5 {
		challenge := requestChallenge(h, signInEmail)
		for range 10 {
			guesses <- challenge
		}
		h.Clock.Advance(time.Minute)
	}

	outcomes := countConcurrentOutcomes(h, func(replica *apitest.Harness) *apitest.Response {
		return (<-guesses).submitWrongCode(replica)
	})

	assert.Equal(t, map[model.ErrorCode]int{model.CodeWrongCode: 10, model.CodeTooManyAttempts: 40}, outcomes)
}

func TestTenWrongCodesLockAnAddressForADay(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	exhaustWrongCodes(t, h)
	h.Clock.Advance(23 * time.Hour)
	h.RunJobs()

	problem := requestChallenge(h, signInEmail).submitCode(h).RequireProblem(http.StatusBadRequest)
	require.Equal(t, model.CodeTooManyAttempts, problem.Code)
	h.Clock.Advance(time.Duration(problem.RetryAfterSeconds) * time.Second)

	assert.WithinDuration(t, apitest.StartTime.Add(24*time.Hour), h.Clock.Now(), 10*time.Minute)
	requestChallenge(h, signInEmail).submitCode(h).RequireStatus(http.StatusOK)
}

func TestTheLinkWorksForALockedAddress(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	exhaustWrongCodes(t, h)

	requestChallenge(h, signInEmail).submitLink(h).RequireStatus(http.StatusOK)
}

func TestRightCodesDoNotCountTowardsTheLock(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	for range 11 {
		requestChallenge(h, signInEmail).submitCode(h).RequireStatus(http.StatusOK)
		h.Clock.Advance(time.Hour)
	}
}

func TestConcurrentCodeRequestsSendOneEmail(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	outcomes := countConcurrentOutcomes(h, func(replica *apitest.Harness) *apitest.Response {
		return postCodeRequest(replica.Guest(), signInEmail)
	})

	assert.Equal(t, map[model.ErrorCode]int{"": 1, model.CodeRateLimited: 49}, outcomes)
	assert.Len(t, h.Mail.ListMessages(), 1)
}

func TestAnEarlyResendSaysHowLongToWait(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	requestChallenge(h, signInEmail)
	h.Clock.Advance(20 * time.Second)

	response := postCodeRequest(h.Guest(), "ADA@example.com")

	assert.Equal(t, 40, response.RequireProblem(http.StatusTooManyRequests).RetryAfterSeconds)
	assert.Equal(t, "40", response.Header.Get("Retry-After"))
}

func TestFiveEmailsInAnHourSlowResendsToOneInTenMinutes(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	for _, expectedSeconds := range []int{60, 60, 60, 60, 600, 600} {
		require.Equal(t, expectedSeconds, requestChallenge(h, signInEmail).ResendAfterSeconds)
		h.Clock.Advance(time.Duration(expectedSeconds-1) * time.Second)
		postCodeRequest(h.Guest(), signInEmail).RequireProblem(http.StatusTooManyRequests)
		h.Clock.Advance(time.Second)
	}
}

func TestOnlyExpiredSessionsChallengesAndCountersArePurged(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	requestChallenge(h, signInEmail).submitCode(h).RequireStatus(http.StatusOK)
	h.Clock.Advance(30 * 24 * time.Hour)
	member := h.Member(signInEmail)
	pending := requestChallenge(h, "grace@example.com")

	h.RunJobs()

	for _, table := range []string{"sessions", "sign_in_challenges", "rate_limit_counters"} {
		assert.Equal(t, 1, h.CountRows(t, table), table)
	}
	member.Get("/me").RequireStatus(http.StatusOK)
	pending.submitCode(h).RequireStatus(http.StatusOK)
}
