package main

import (
	"encoding/json"
	"net/http"
	"strings"
	"time"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
)

const dateTimeInputLayout = "2006-01-02T15:04"

// addDeliveryRoute adds POST /deliver to the mailbox. It delivers the emails that are due at the
// form or query field "at", a London wall-clock time or an RFC 3339 instant. A browser returns to
// the mailbox, and any other client receives the reminder.Report.
func addDeliveryRoute(mailbox http.Handler, dispatcher *reminder.Dispatcher) http.Handler {
	router := http.NewServeMux()
	router.Handle("/", mailbox)
	router.HandleFunc("POST /deliver", func(writer http.ResponseWriter, request *http.Request) {
		deliveryTime, err := parseDeliveryTime(request.FormValue("at"))
		if err != nil {
			http.Error(writer, "at must be a London time such as 2027-06-20T08:00, or an RFC 3339 instant", http.StatusBadRequest)
			return
		}
		report, err := dispatcher.DeliverDue(request.Context(), func() time.Time { return deliveryTime })
		switch {
		case err != nil:
			http.Error(writer, err.Error(), http.StatusServiceUnavailable)
		case strings.Contains(request.Header.Get("Accept"), "text/html"):
			http.Redirect(writer, request, "/", http.StatusSeeOther)
		default:
			writer.Header().Set("Content-Type", "application/json")
			_ = json.NewEncoder(writer).Encode(report) // It fails only when the client disconnects.
		}
	})
	return http.NewCrossOriginProtection().Handler(router)
}

func parseDeliveryTime(text string) (time.Time, error) {
	if instant, err := time.Parse(time.RFC3339, text); err == nil {
		return instant, nil
	}
	return time.ParseInLocation(dateTimeInputLayout, text, model.London)
}
