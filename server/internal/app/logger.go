package app

import (
	"bytes"
	"io"
	"log/slog"
	"regexp"
)

var emailAddressPattern = regexp.MustCompile(`[^\s<>"(),:;]+@[A-Za-z0-9.-]+\.[A-Za-z][A-Za-z0-9-]+`)

// NewLogger returns a logger that writes JSON lines. It removes email addresses from them, because
// a mail provider's reply often quotes the recipient.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(redactingWriter{output}, &slog.HandlerOptions{Level: level}))
}

// redactingWriter relies on slog writing each line in one call.
type redactingWriter struct{ output io.Writer }

func (w redactingWriter) Write(line []byte) (int, error) {
	redactedLine := line
	if bytes.ContainsRune(line, '@') { // The pattern is slow, and every request logs a line.
		redactedLine = emailAddressPattern.ReplaceAll(line, []byte("[address]"))
	}
	_, err := w.output.Write(redactedLine)
	return len(line), err
}
