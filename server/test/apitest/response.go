package apitest

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
)

// Response is the answer to one request. Body is decompressed.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	harness     *Harness
	requestLine string
}

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

func newResponse(harness *Harness, request *http.Request, recorder *httptest.ResponseRecorder) *Response {
	t := harness.t
	t.Helper()
	response := &Response{
		Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(),
		harness: harness, requestLine: request.Method + " " + request.URL.String(),
	}
	if response.Header.Get("Content-Encoding") == "gzip" {
		decompressor, err := gzip.NewReader(recorder.Body)
		require.NoError(t, err)
		response.Body, err = io.ReadAll(decompressor)
		require.NoError(t, err)
	}
	assert.NoError(t, response.validate(request), "%s: the response does not match openapi.yaml", response.requestLine)
	return response
}

func (r *Response) validate(request *http.Request) error {
	router, err := getSpecRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil && (r.Status == http.StatusNotFound || r.Status == http.StatusMethodNotAllowed) {
		return nil
	} else if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.Contains(r.Header.Get("Content-Type"), "json"),
		},
	})
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	t := r.harness.t
	t.Helper()
	if r.Status == http.StatusInternalServerError {
		t.Log(r.harness.Logs)
	}
	require.Equal(t, expectedStatus, r.Status, "%s answered %.1000s", r.requestLine, r.Body)
	return r
}

// RequireProblem returns the problem details of a response that has expectedStatus.
func (r *Response) RequireProblem(expectedStatus int) api.Problem {
	r.harness.t.Helper()
	return Decode[api.Problem](r, expectedStatus)
}

// RequireFieldError stops the test unless the response is a 400 that names field.
func (r *Response) RequireFieldError(field string) model.FieldError {
	r.harness.t.Helper()
	for _, fieldError := range r.RequireProblem(http.StatusBadRequest).Errors {
		if fieldError.Field == field {
			return fieldError
		}
	}
	require.FailNow(r.harness.t, "no error names the field "+field, "%s answered %s", r.requestLine, r.Body)
	return model.FieldError{}
}

// Decode returns the JSON body of a response that has expectedStatus.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.harness.t.Helper()
	var body Body
	require.NoError(response.harness.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	return body
}
