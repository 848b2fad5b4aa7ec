package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/model"
)

// Object is a JSON object, for request bodies.
type Object = map[string]any

// RawJSON is a request body that is sent unchanged as application/json.
type RawJSON string

// Client sends requests to one replica. It is safe for concurrent use.
type Client struct {
	User  model.User // As it was when the session started.
	Token string

	harness *Harness
	header  http.Header
}

// WithToken returns a copy of the client that sends token.
func (c *Client) WithToken(token string) *Client {
	client := c.WithHeader("Authorization", "Bearer "+token)
	client.Token = token
	return client
}

// WithHeader returns a copy of the client that also sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	if client.header = c.header.Clone(); client.header == nil {
		client.header = http.Header{}
	}
	client.header.Set(name, value)
	return &client
}

// WithReplica returns a copy of the client that sends its requests to replica.
func (c *Client) WithReplica(replica *Harness) *Client {
	client := *c
	client.harness = replica
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request. Send describes body.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request. Send describes body.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request. Send describes body.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request. body is nil for none, []byte or io.Reader for a binary body, RawJSON, or a
// value to encode as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.harness.t
	t.Helper()
	var reader io.Reader
	contentType := "application/json"
	switch body := body.(type) {
	case nil:
		contentType = ""
	case []byte:
		reader, contentType = bytes.NewReader(body), "application/octet-stream"
	case io.Reader:
		reader, contentType = body, "application/octet-stream"
	case RawJSON:
		reader = bytes.NewBufferString(string(body))
	default:
		encodedBody, err := json.Marshal(body)
		require.NoError(t, err)
		reader = bytes.NewReader(encodedBody)
	}

	request := httptest.NewRequestWithContext(t.Context(), method, path, reader)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	return c.SendRequest(request)
}

// SendRequest adds the client's headers to request and sends it.
func (c *Client) SendRequest(request *http.Request) *Response {
	c.harness.t.Helper()
	for name, values := range c.header {
		request.Header[name] = values
	}
	recorder := httptest.NewRecorder()
	c.harness.App.Handler.ServeHTTP(recorder, request)
	return newResponse(c.harness, request, recorder)
}
