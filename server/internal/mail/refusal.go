package mail

import (
	"errors"
	"net/textproto"
	"regexp"
	"slices"
)

var (
	// providerReplyCodes report a fault of the connection, TLS or login, whichever command they answer.
	providerReplyCodes = []int{421, 454, 530, 534, 535, 538}

	// The replies to RCPT TO that blame the address: the RFC 3463 statuses of a bad destination or
	// mailbox, and the reply codes that decide when there is no specific status. Other statuses, such as
	// 5.7.1 for denied relaying and 5.1.8 for a bad sender, are the operator's to fix.
	undeliverableStatuses   = []string{"5.1.1", "5.1.2", "5.1.3", "5.1.4", "5.1.6", "5.1.10", "5.2.1", "5.2.2"}
	undeliverableReplyCodes = []int{501, 550, 551, 553, 556}

	enhancedStatusPattern = regexp.MustCompile(`^\d\.\d+\.\d+`)
)

// RefusalError reports that one recipient or message was refused.
type RefusalError struct {
	ReplyCode       int // 0 when the message was refused before it reached the server.
	isUndeliverable bool
	cause           error
}

func (e *RefusalError) Error() string { return "message refused: " + e.cause.Error() }

func (e *RefusalError) Unwrap() error { return e.cause }

// IsRefusal reports whether err is a RefusalError. Any other sending error means that the provider
// is unavailable, which says nothing about the message.
func IsRefusal(err error) bool {
	_, isRefusal := errors.AsType[*RefusalError](err)
	return isRefusal
}

// IsUndeliverableAddress reports whether err is a permanent refusal of the recipient's address.
func IsUndeliverableAddress(err error) bool {
	refusal, isRefusal := errors.AsType[*RefusalError](err)
	return isRefusal && refusal.isUndeliverable
}

// classifyReply wraps an error from RCPT TO or DATA in a RefusalError when it concerns the message.
func classifyReply(err error, isRecipientReply bool) error {
	reply, isReply := errors.AsType[*textproto.Error](err)
	if !isReply || slices.Contains(providerReplyCodes, reply.Code) {
		return err
	}
	return &RefusalError{ReplyCode: reply.Code, isUndeliverable: isRecipientReply && blamesAddress(reply), cause: err}
}

func blamesAddress(reply *textproto.Error) bool {
	status := enhancedStatusPattern.FindString(reply.Msg)
	if status == "" || status == "5.0.0" {
		return slices.Contains(undeliverableReplyCodes, reply.Code)
	}
	return slices.Contains(undeliverableStatuses, status)
}
