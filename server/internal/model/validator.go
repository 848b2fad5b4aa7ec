package model

import (
	"fmt"
	"net/url"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
)

const maxURLLength = 2000

// validator collects the field errors of one record.
type validator struct {
	fieldErrors []FieldError
}

func (v *validator) check(isValid bool, field, format string, args ...any) {
	if !isValid {
		v.fieldErrors = append(v.fieldErrors, FieldError{Field: field, Message: fmt.Sprintf(format, args...)})
	}
}

// checkID refuses uuid.Nil, which means "no record" to the importer and to GORM.
func (v *validator) checkID(id uuid.UUID) { v.check(id != uuid.Nil, "id", "must not be the nil UUID") }

// checkText refuses text that is too long or that PostgreSQL cannot store.
func (v *validator) checkText(field, text string, maxLength int) {
	v.check(utf8.RuneCountInString(text) <= maxLength, field, "must be at most %d characters", maxLength)
	v.check(IsStorableText(text), field, "must be valid UTF-8 without NUL characters")
}

func (v *validator) checkRequiredText(field, text string, maxLength int) {
	v.check(strings.TrimSpace(text) != "", field, "is required")
	v.checkText(field, text, maxLength)
}

func (v *validator) checkOptionalURL(field, text string) {
	v.check(text == "" || IsHTTPSURL(text), field, "must be a link that starts with https://")
	v.checkText(field, text, maxURLLength)
}

func (v *validator) checkDateRange(field string, date Date) {
	isInRange := !date.Before(minStoredDate) && !date.After(MaxStoredDate)
	v.check(isInRange, field, "must be from %s to %s", minStoredDate, MaxStoredDate)
}

func checkOneOf[T comparable](v *validator, field string, value T, allowedValues []T) {
	v.check(slices.Contains(allowedValues, value), field, "must be one of %v", allowedValues)
}

// toError returns nil when every check passed.
func (v *validator) toError() error {
	if len(v.fieldErrors) == 0 {
		return nil
	}
	return NewValidationError(v.fieldErrors...)
}

// IsStorableText reports whether text is valid UTF-8 without NUL characters.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// IsHTTPSURL reports whether text is an absolute https URL without credentials or white space.
func IsHTTPSURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Scheme == "https" && parsed.Hostname() != "" && parsed.User == nil &&
		!strings.ContainsFunc(text, unicode.IsSpace)
}
