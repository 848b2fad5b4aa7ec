package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/apitest"
)

// trustTestPeer makes the address that httptest gives every request a trusted proxy.
const trustTestPeer = "TRUSTED_PROXIES=192.0.2.1"

func postSuggestion(client *apitest.Client) *apitest.Response {
	return client.Post("/feedback", apitest.Object{"type": "improvement", "message": "More jazz"})
}

func exhaustFeedbackLimit(client *apitest.Client) {
	for range 30 {
		postSuggestion(client).RequireStatus(http.StatusCreated)
	}
}

func TestAnIPAddressIsLimitedAcrossReplicasForTenMinutes(t *testing.T) {
	t.Parallel()
	for name, limit := range map[string]struct {
		maxRequestCount int
		send            func(*apitest.Client) *apitest.Response
	}{
		"code requests": {60, func(client *apitest.Client) *apitest.Response {
			return postCodeRequest(client, uuid.NewString()+"@example.com")
		}},
		"verifications": {150, func(client *apitest.Client) *apitest.Response {
			return client.Post("/auth/verify", apitest.Object{"challengeId": uuid.New(), "code": "123456"})
		}},
		"link verifications": {150, func(client *apitest.Client) *apitest.Response {
			return client.Post("/auth/verify-link", apitest.Object{"token": "unknown"})
		}},
		"feedback": {30, postSuggestion},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			h := apitest.New(t)
			for range limit.maxRequestCount {
				require.NotEqual(t, http.StatusTooManyRequests, limit.send(h.Guest()).Status)
			}

			problem := limit.send(h.NewReplica().Guest()).RequireProblem(http.StatusTooManyRequests)
			h.Clock.Advance(10 * time.Minute)

			assert.Equal(t, 600, problem.RetryAfterSeconds)
			assert.NotEqual(t, http.StatusTooManyRequests, limit.send(h.Guest()).Status)
		})
	}
}

func TestForwardedAddressesAreIgnoredByDefault(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t).Guest()
	exhaustFeedbackLimit(guest)

	postSuggestion(guest.WithHeader("X-Forwarded-For", "198.51.100.7")).RequireProblem(http.StatusTooManyRequests)
}

func TestClientsBehindATrustedProxyAreLimitedSeparately(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t, trustTestPeer).Guest()
	exhaustFeedbackLimit(guest.WithHeader("X-Forwarded-For", "198.51.100.7"))

	postSuggestion(guest.WithHeader("X-Forwarded-For", "198.51.100.8")).RequireStatus(http.StatusCreated)
	postSuggestion(guest.WithHeader("X-Forwarded-For", "198.51.100.9, 198.51.100.7")).RequireProblem(http.StatusTooManyRequests)
}

func TestAnIPv6NetworkSharesOneLimit(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t, trustTestPeer).Guest()
	fromNetwork := func(network, host int) *apitest.Client {
		return guest.WithHeader("X-Forwarded-For", fmt.Sprintf("2001:db8:0:%d::%d", network, host))
	}
	exhaustFeedbackLimit(fromNetwork(1, 1))

	postSuggestion(fromNetwork(1, 2)).RequireProblem(http.StatusTooManyRequests)
	postSuggestion(fromNetwork(2, 1)).RequireStatus(http.StatusCreated)
}
