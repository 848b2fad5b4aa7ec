package api

import (
	"bytes"
	"io"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"hereabouts/server/internal/model"
)

const (
	maxFieldErrorCount    = 50
	unstorableTextMessage = "must be valid UTF-8 without NUL characters"
)

var validationOptions = &openapi3filter.Options{
	MultiError:          true,
	SkipSettingDefaults: true,
	KeepValidatedValue:  true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid": openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`),
		}),
	},
}

// validateRequest checks the parameters and a JSON body against openapi.yaml. It validates them
// separately because openapi3filter.ValidateRequest also reads a binary body into memory.
func validateRequest(c *gin.Context) {
	operation := getOperation(c)
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		abortWithProblem(c, model.NewError(model.CodeInvalidRequest, "the query string is not percent-encoded"))
		return
	}
	c.Set(queryKey, query)
	input := &openapi3filter.RequestValidationInput{
		Request: c.Request, QueryParams: query, PathParams: map[string]string{}, Options: validationOptions,
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}

	var fieldErrors []model.FieldError
	for _, parameter := range operation.parameters {
		fieldErrors = append(fieldErrors, validateParameter(input, parameter.Value)...)
	}
	if operation.hasBinaryBody && c.Request.ContentLength == 0 {
		fieldErrors = append(fieldErrors, model.FieldError{Field: "body", Message: "is required"})
	}
	if operation.jsonBody != nil {
		body, err := io.ReadAll(c.Request.Body)
		if err != nil {
			abortWithProblem(c, err)
			return
		}
		fieldErrors = append(fieldErrors, validateJSONBody(input, operation.jsonBody, body)...)
	}
	if len(fieldErrors) > 0 {
		slices.SortStableFunc(fieldErrors, func(a, b model.FieldError) int { return strings.Compare(a.Field, b.Field) })
		abortWithProblem(c, model.NewValidationError(fieldErrors[:min(len(fieldErrors), maxFieldErrorCount)]...))
	}
}

// getQuery returns the query string that validateRequest parsed. The generated code calls it.
func getQuery(c *gin.Context) url.Values { return c.MustGet(queryKey).(url.Values) }

func validateParameter(input *openapi3filter.RequestValidationInput, parameter *openapi3.Parameter) []model.FieldError {
	values := input.QueryParams[parameter.Name]
	if parameter.In == openapi3.ParameterInPath {
		values = []string{input.PathParams[parameter.Name]}
	}
	switch {
	case len(values) == 0 && !parameter.Required:
		return nil
	case len(values) == 0:
		return []model.FieldError{{Field: parameter.Name, Message: "is required"}}
	case len(values) > 1:
		return []model.FieldError{{Field: parameter.Name, Message: "must be given once"}}
	case !model.IsStorableText(values[0]):
		return []model.FieldError{{Field: parameter.Name, Message: unstorableTextMessage}}
	}
	err := openapi3filter.ValidateParameter(input.Request.Context(), input, parameter)
	if err == nil {
		return nil
	}
	if fieldErrors := listSchemaErrors(err, parameter.Name); len(fieldErrors) > 0 {
		return fieldErrors
	}
	return []model.FieldError{{Field: parameter.Name, Message: describeType(parameter.Schema.Value)}}
}

func validateJSONBody(
	input *openapi3filter.RequestValidationInput, definition *openapi3.RequestBody, body []byte,
) []model.FieldError {
	if !utf8.Valid(body) {
		return []model.FieldError{{Field: "body", Message: unstorableTextMessage}}
	}
	input.Request.Body = io.NopCloser(bytes.NewReader(body))
	if err := openapi3filter.ValidateRequestBody(input.Request.Context(), input, definition); err != nil {
		if fieldErrors := listSchemaErrors(err, "body"); len(fieldErrors) > 0 {
			return fieldErrors
		}
		return []model.FieldError{{Field: "body", Message: "must be a JSON object sent as application/json"}}
	}
	if validatedBody, isPresent := input.Request.Body.(interface{ ValidatedValue() any }); isPresent {
		return listUnstorableStrings(validatedBody.ValidatedValue(), nil)
	}
	return nil
}

func listUnstorableStrings(value any, path []string) (fieldErrors []model.FieldError) {
	switch value := value.(type) {
	case string:
		if !model.IsStorableText(value) {
			return []model.FieldError{{Field: strings.Join(path, "."), Message: unstorableTextMessage}}
		}
	case []any:
		for index, item := range value {
			fieldErrors = append(fieldErrors, listUnstorableStrings(item, append(path, strconv.Itoa(index)))...)
		}
	case map[string]any:
		for name, property := range value {
			fieldErrors = append(fieldErrors, listUnstorableStrings(property, append(path, name))...)
		}
	}
	return fieldErrors
}
