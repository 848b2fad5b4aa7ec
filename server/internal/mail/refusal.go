package mail

import (
	"errors"
	"net/textproto"
	"slices"
)

// providerReplyCodes report a fault of the connection, TLS or login, whichever command they answer.
var providerReplyCodes = []int{421, 454, 530, 534, 535, 538}

// RefusalError reports that one recipient or message was refused.
type RefusalError struct {
	ReplyCode int // 0 when the message was refused before it reached the server.
	cause     error
}

func (e *RefusalError) Error() string { return "message refused: " + e.cause.Error() }

func (e *RefusalError) Unwrap() error { return e.cause }

// IsRefusal reports whether err is a RefusalError. Any other sending error means that the provider
// is unavailable, which says nothing about the message.
func IsRefusal(err error) bool {
	_, isRefusal := errors.AsType[*RefusalError](err)
	return isRefusal
}

// classifyReply wraps an error from RCPT or DATA in a RefusalError when it concerns the message.
func classifyReply(err error) error {
	reply, isReply := errors.AsType[*textproto.Error](err)
	if !isReply || slices.Contains(providerReplyCodes, reply.Code) {
		return err
	}
	return &RefusalError{ReplyCode: reply.Code, cause: err}
}
