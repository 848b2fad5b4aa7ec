package api

import (
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
)

// getOrGenerateID returns the UUID that the client chose, or a random one when the field is absent.
func getOrGenerateID(field *uuid.UUID) uuid.UUID {
	if field != nil {
		return *field
	}
	return uuid.New()
}

// assignIfPresent sets target to an optional field's value, unless the field is absent.
func assignIfPresent[Value any](target, field *Value) {
	if field != nil {
		*target = *field
	}
}

// assignNullableText sets target to a nullable field's text, or to "" for null, unless the field is absent.
func assignNullableText(target *string, field nullable.Nullable[string]) {
	if field.IsSpecified() {
		*target = field.GetOrEmpty()
	}
}

// assignNullable points target at a nullable field's value, or at nil for null, unless the field is absent.
func assignNullable[Value any](target **Value, field nullable.Nullable[Value]) {
	switch {
	case field.IsNull():
		*target = nil
	case field.IsSpecified():
		*target = new(field.MustGet())
	}
}

// isEqualTo reports whether an optional field is present and equals expected.
func isEqualTo[Value comparable](field *Value, expected Value) bool {
	return field != nil && *field == expected
}

// toTextFilter returns the trimmed q parameter, or "" when it is absent.
func toTextFilter(text *TextFilter) string {
	if text == nil {
		return ""
	}
	return strings.TrimSpace(*text)
}
