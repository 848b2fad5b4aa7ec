package app

import (
	"io"
	"log/slog"
	"regexp"
)

var emailAddressPattern = regexp.MustCompile(`[^\s<>"(),:;]+@[A-Za-z0-9.-]+\.[A-Za-z][A-Za-z0-9-]+`)

// NewLogger returns a logger that writes JSON lines. It removes email addresses from errors, because
// a mail provider's reply often quotes the recipient.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactError}))
}

func redactError(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Value.Kind() == slog.KindAny {
		if err, isError := attribute.Value.Any().(error); isError {
			attribute.Value = slog.StringValue(emailAddressPattern.ReplaceAllString(err.Error(), "[address]"))
		}
	}
	return attribute
}
