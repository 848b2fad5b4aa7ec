package view

import (
	"fmt"
	"html/template"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

const appURLPrefix = "hereabouts://"

// Links builds absolute URLs of this server's pages.
type Links struct {
	publicURL string
}

// NewLinks returns the Links under publicURL, the value of PUBLIC_URL.
func NewLinks(publicURL string) Links { return Links{publicURL: strings.TrimRight(publicURL, "/")} }

// BuildEventURL returns the URL of an event's public page.
func (links Links) BuildEventURL(eventID uuid.UUID) string {
	return links.publicURL + "/pages/events/" + eventID.String()
}

// BuildSignInURL returns the URL of the page that opens a one-time sign-in link in the app.
func (links Links) BuildSignInURL(token string) string {
	return links.publicURL + "/pages/sign-in/" + url.PathEscape(token)
}

// BuildUnsubscribeURL returns the URL to which a POST switches a member's reminder emails off.
func (links Links) BuildUnsubscribeURL(token uuid.UUID) string {
	return links.publicURL + "/pages/unsubscribe/" + token.String()
}

func (links Links) buildCoverURL(photoID uuid.UUID) string {
	return links.publicURL + "/photos/" + photoID.String() + "/cover"
}

// buildMapsURL returns a walking route that opens on any device. Mail clients remove app links.
func buildMapsURL(venue *model.Venue) string {
	return fmt.Sprintf("https://www.google.com/maps/dir/?api=1&destination=%.6f%%2C%.6f&travelmode=walking", venue.Lat, venue.Lon)
}

// newLink bypasses the template's scheme filter, so trustedURL must have a fixed or validated scheme.
func newLink(label, trustedURL string) Link {
	return Link{Label: label, URL: template.URL(trustedURL)}
}
