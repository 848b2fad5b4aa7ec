package smtpfake

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/emersion/go-message/mail"
)

// Message is an accepted email. Subject, Text and HTML are decoded, with \n line endings.
type Message struct {
	From       string // The envelope sender.
	To         string // The envelope recipient.
	Subject    string
	Text       string
	HTML       string
	Header     mail.Header
	ReceivedAt time.Time
}

func parseMessage(content io.Reader) (Message, error) {
	// Reading to the end first rejects a message whose connection closed before the final dot.
	raw, err := io.ReadAll(content)
	if err != nil {
		return Message{}, fmt.Errorf("read message: %w", err)
	}
	reader, err := mail.CreateReader(bytes.NewReader(raw))
	if err != nil {
		return Message{}, fmt.Errorf("parse header: %w", err)
	}
	message := Message{Header: reader.Header, ReceivedAt: time.Now()}
	if message.Subject, err = reader.Header.Subject(); err != nil {
		return Message{}, fmt.Errorf("decode subject: %w", err)
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return Message{}, fmt.Errorf("parse part: %w", err)
		}
		body, err := io.ReadAll(part.Body)
		if err != nil {
			return Message{}, fmt.Errorf("decode part: %w", err)
		}
		text := strings.ReplaceAll(string(body), "\r\n", "\n")
		if strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			message.HTML = text
		} else {
			message.Text = text
		}
	}
}
