package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func sendFromOrigin(t *testing.T, method, origin string) *httptest.ResponseRecorder {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), method, "/me", nil)
	request.Header.Set("Origin", origin)
	response := httptest.NewRecorder()
	allowPreviewOrigins(http.NotFoundHandler()).ServeHTTP(response, request)
	return response
}

func TestThePreviewMaySendItsSessionToken(t *testing.T) {
	response := sendFromOrigin(t, http.MethodOptions, "http://localhost:8082")

	assert.Equal(t, http.StatusNoContent, response.Code)
	assert.Equal(t, "http://localhost:8082", response.Header().Get("Access-Control-Allow-Origin"))
	assert.Contains(t, response.Header().Get("Access-Control-Allow-Headers"), "Authorization")
}

func TestAnotherOriginIsServedWithoutCORSHeaders(t *testing.T) {
	for _, origin := range []string{"", "null", "https://localhost.example.com"} {
		response := sendFromOrigin(t, http.MethodPost, origin)

		assert.Equal(t, http.StatusNotFound, response.Code, origin)
		assert.Empty(t, response.Header().Get("Access-Control-Allow-Origin"), origin)
	}
}
