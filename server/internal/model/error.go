package model

import (
	"errors"
	"fmt"
	"strings"
	"time"
)

// ErrorCode classifies an Error. The API maps each code to one HTTP status.
type ErrorCode string

// The error codes.
const (
	CodeInvalidRequest   ErrorCode = "invalid_request"
	CodeUnauthenticated  ErrorCode = "unauthenticated"
	CodeForbidden        ErrorCode = "forbidden"
	CodeNotFound         ErrorCode = "not_found"
	CodeMethodNotAllowed ErrorCode = "method_not_allowed"
	CodeConflict         ErrorCode = "conflict"
	CodeTooLarge         ErrorCode = "too_large"
	CodeRateLimited      ErrorCode = "rate_limited"
	CodeWrongCode        ErrorCode = "wrong_code"
	CodeExpiredCode      ErrorCode = "expired_code"
	CodeUsedCode         ErrorCode = "used_code"
	CodeTooManyAttempts  ErrorCode = "too_many_attempts"
	CodeEncodingRequired ErrorCode = "encoding_required"
	CodeUnreadableFile   ErrorCode = "unreadable_file"
	CodeMailUnavailable  ErrorCode = "mail_unavailable"
	CodeUnavailable      ErrorCode = "unavailable"
	CodeInternal         ErrorCode = "internal"
)

// Error is a failure whose Detail is safe to send to a client.
type Error struct {
	Code       ErrorCode
	Detail     string
	Fields     []FieldError
	RetryAfter time.Duration
}

// FieldError says why one field is invalid. Message continues a sentence that starts with Field.
type FieldError struct {
	Field   string `json:"field"`
	Message string `json:"message"`
}

func (e *Error) Error() string { return e.Detail }

// NewError returns an Error with a formatted Detail.
func NewError(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewValidationError returns an invalid_request Error whose Detail names each field.
func NewValidationError(fields ...FieldError) *Error {
	sentences := make([]string, len(fields))
	for index, field := range fields {
		sentences[index] = field.Field + " " + field.Message
	}
	return &Error{Code: CodeInvalidRequest, Detail: strings.Join(sentences, "; "), Fields: fields}
}

// NewFieldError returns a validation error for one field.
func NewFieldError(field, format string, args ...any) *Error {
	return NewValidationError(FieldError{Field: field, Message: fmt.Sprintf(format, args...)})
}

// HasErrorCode reports whether err is or wraps an Error with the given code.
func HasErrorCode(err error, code ErrorCode) bool {
	domainError, ok := errors.AsType[*Error](err)
	return ok && domainError.Code == code
}
