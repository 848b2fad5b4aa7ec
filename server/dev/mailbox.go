package main

import (
	_ "embed"
	"encoding/json"
	"html/template"
	"net/http"
	"slices"
	"time"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/smtpfake"
)

//go:embed mailbox.html
var mailboxSource string

var mailboxTemplate = template.Must(template.New("mailbox").Parse(mailboxSource))

type mailboxMessage struct {
	To         string    `json:"to"`
	Subject    string    `json:"subject"`
	Text       string    `json:"text"`
	HTML       string    `json:"html"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// newMailboxHandler shows the captured email: as a page at /, newest first, and as JSON at
// /messages, oldest first. The query parameter "to" selects one recipient.
func newMailboxHandler(mailServer *smtpfake.Server) http.Handler {
	router := http.NewServeMux()
	router.HandleFunc("GET /{$}", func(writer http.ResponseWriter, request *http.Request) {
		messages := listMessages(mailServer, request.FormValue("to"))
		slices.Reverse(messages)
		_ = mailboxTemplate.Execute(writer, messages) // It fails only when the browser disconnects.
	})
	router.HandleFunc("GET /messages", func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(listMessages(mailServer, request.FormValue("to"))) // As above.
	})
	return router
}

func listMessages(mailServer *smtpfake.Server, recipient string) []mailboxMessage {
	messages := []mailboxMessage{}
	for _, message := range mailServer.ListMessages() {
		if recipient == "" || message.To == recipient {
			messages = append(messages, mailboxMessage{
				To: message.To, Subject: message.Subject, Text: message.Text, HTML: message.HTML,
				ReceivedAt: message.ReceivedAt.In(model.London),
			})
		}
	}
	return messages
}
