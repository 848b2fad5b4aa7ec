// Package view renders emails and public web pages in one layout, as HTML and as plain text.
package view

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/layout.html"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/layout.txt"))
)

// Tone selects the colours of a Tag.
type Tone string

// The tones.
const (
	TonePrimary Tone = "primary"
	ToneWarning Tone = "warning"
	ToneError   Tone = "error"
)

// Tag is a short status above the heading.
type Tag struct {
	Label string
	Tone  Tone
}

// Fact is one labelled row, such as when or where an event is.
type Fact struct {
	Label         string
	Value         string
	Detail        string
	PreviousValue string // What Value was before an edit.
}

// Link is a labelled URL. URL may have any scheme, so it must be built by this package or validated.
type Link struct {
	Label string
	URL   htmltemplate.URL
}

// Image is a picture with an absolute URL.
type Image struct {
	URL     string
	AltText string
	Credit  string
}

// Content is one email or page. Empty fields are left out, and all text is escaped.
type Content struct {
	Title        string // The email's subject or the page's title.
	Summary      string // The text of the inbox preview or link preview.
	CanonicalURL string // Adds link-preview tags.
	Image        *Image
	Tag          *Tag
	Heading      string
	Introduction string
	Code         string
	Facts        []Fact
	Links        []Link // The first is the primary button.
	SubmitLabel  string // Adds a form that posts to the page's own URL.
	Description  string // Only pages show it.
	Footer       string
	FooterLink   *Link
}

// RenderHTML returns the content as a complete HTML document without scripts.
func (content Content) RenderHTML() (string, error) {
	var output strings.Builder
	if err := htmlLayout.Execute(&output, content); err != nil {
		return "", fmt.Errorf("render HTML layout: %w", err)
	}
	return output.String(), nil
}

// RenderText returns the content as plain text.
func (content Content) RenderText() (string, error) {
	var output strings.Builder
	if err := textLayout.Execute(&output, content); err != nil {
		return "", fmt.Errorf("render text layout: %w", err)
	}
	return output.String(), nil
}
