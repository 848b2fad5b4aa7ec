package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
)

func TestAnInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t).Guest()

	for path, expected := range map[string]model.FieldError{
		"/venues?lon=0":                         {Field: "lat", Message: "is required"},
		"/venues?lat=&lon=0":                    {Field: "lat", Message: "must be of type number"},
		"/venues?lat=NaN&lon=0":                 {Field: "lat", Message: "must be of type number"},
		"/venues?lat=91&lon=0":                  {Field: "lat", Message: "must be at most 90"},
		"/venues?lat=51&lat=52&lon=0":           {Field: "lat", Message: "must be given once"},
		"/venues?lat=51&lon=0&radius=0":         {Field: "radius", Message: "must be more than 0"},
		"/pins?date=2027-02-30":                 {Field: "date", Message: "must be a date in the form YYYY-MM-DD"},
		"/pins?date=":                           {Field: "date", Message: "must be a date in the form YYYY-MM-DD"},
		"/pins?kind=opera":                      {Field: "kind", Message: "must be one of [all event exhibition site]"},
		"/pins?free=maybe":                      {Field: "free", Message: "must be of type boolean"},
		"/events/1%20OR%201=1":                  {Field: "id", Message: "must be a UUID"},
		"/search?q=a%00b":                       {Field: "q", Message: "must be valid UTF-8 without NUL characters"},
		"/postcodes/%FF":                        {Field: "code", Message: "must be valid UTF-8 without NUL characters"},
		"/search?q=" + strings.Repeat("é", 151): {Field: "q", Message: "must be at most 150 characters"},
	} {
		assert.Equal(t, expected, guest.Get(path).RequireFieldError(expected.Field), path)
	}
}

func TestAMalformedQueryStringIsRefused(t *testing.T) {
	t.Parallel()
	apitest.New(t).Guest().Get("/pins?kind=%zz").RequireProblem(http.StatusBadRequest)
}

func TestEveryInvalidBodyFieldIsListed(t *testing.T) {
	t.Parallel()
	response := apitest.New(t).Guest().Post("/feedback", apitest.Object{"type": "praise", "venueName": 7, "handled": true})

	assert.Equal(t, []model.FieldError{
		{Field: "handled", Message: "is not a known field"},
		{Field: "message", Message: "is required"},
		{Field: "type", Message: "must be one of [improvement missing_venue]"},
		{Field: "venueName", Message: "must be of type string"},
	}, response.RequireProblem(http.StatusBadRequest).Errors)
}

func TestANestedBodyFieldIsNamedByItsPath(t *testing.T) {
	t.Parallel()
	apitest.New(t).Editor().Post("/editor/venues", apitest.Object{
		"name": "Tate Modern", "category": "gallery", "otherNames": []string{"Tate", "Bank\x00side"},
	}).RequireFieldError("otherNames.1")
}

func TestABodyThatIsNotAJSONObjectIsRefused(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t).Guest()

	for _, body := range []any{
		nil,
		[]byte(`{"email":"ada@example.com"}`),
		apitest.RawJSON(`{"email":`),
		apitest.RawJSON(`null`),
		apitest.RawJSON(`[]`),
		apitest.RawJSON("{\"email\":\"ada\xff@example.com\"}"),
		apitest.RawJSON(strings.Repeat("[", 100_000)),
	} {
		guest.Post("/auth/request", body).RequireFieldError("body")
	}
}

func TestAnUploadWithoutABodyIsRefused(t *testing.T) {
	t.Parallel()
	apitest.New(t).Editor().Post("/editor/imports?subject=venues&fileName=venues.csv", nil).RequireFieldError("body")
}
