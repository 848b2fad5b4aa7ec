package api

import (
	"cmp"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"hereabouts/server/internal/model"
)

var descriptionByFormat = map[string]string{
	"date":      "a date in the form YYYY-MM-DD",
	"date-time": "an RFC 3339 instant",
	"uuid":      "a UUID",
}

// listSchemaErrors returns one field error for each schema violation in err. rootField names the
// validated value itself.
func listSchemaErrors(err error, rootField string) (fieldErrors []model.FieldError) {
	if nestedErrors, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, nestedError := range nestedErrors {
			fieldErrors = append(fieldErrors, listSchemaErrors(nestedError, rootField)...)
		}
		return fieldErrors
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return nil
	}
	path, message := schemaError.JSONPointer(), describeSchemaError(schemaError)
	var propertyName string
	if _, err := fmt.Sscanf(schemaError.Reason, "property %q is unsupported", &propertyName); err == nil {
		path, message = append(path, propertyName), "is not a known field"
	}
	return []model.FieldError{{Field: cmp.Or(strings.Join(path, "."), rootField), Message: message}}
}

func describeSchemaError(schemaError *openapi3.SchemaError) string {
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "required", "minLength":
		return "is required"
	case "maxLength":
		return fmt.Sprintf("must be at most %d characters", *schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("must be at least %g", *schema.Min)
	case "exclusiveMinimum":
		return fmt.Sprintf("must be more than %g", *schema.Min)
	case "maximum":
		return fmt.Sprintf("must be at most %g", *schema.Max)
	case "minItems":
		return fmt.Sprintf("must have at least %d items", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("must have at most %d items", *schema.MaxItems)
	case "uniqueItems":
		return "must not repeat an item"
	case "enum":
		return fmt.Sprintf("must be one of %v", schema.Enum)
	case "pattern":
		return "must match " + schema.Pattern
	default:
		return describeType(schema)
	}
}

func describeType(schema *openapi3.Schema) string {
	if description, hasFormat := descriptionByFormat[schema.Format]; hasFormat {
		return "must be " + description
	}
	return "must be of type " + strings.Join(schema.Type.Slice(), " or ")
}
