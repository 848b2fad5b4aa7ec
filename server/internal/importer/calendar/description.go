package calendar

import (
	"regexp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

var (
	// It matches neither "<https://example.com>" nor "<a@example.com>", which Outlook writes in plain text.
	htmlTagPattern    = regexp.MustCompile(`(?i)<br\s*/?>|</(a|b|div|em|html-blob|i|li|p|span|strong|u)>`)
	blankLinesPattern = regexp.MustCompile(`\n\s*\n`)
)

// toPlainText converts a description that is HTML, as Google Calendar writes it, and keeps the
// targets of its links. Other text is returned unchanged.
func toPlainText(description string) string {
	if !htmlTagPattern.MatchString(description) {
		return description
	}
	document, err := html.Parse(strings.NewReader(description))
	if err != nil {
		return description
	}
	return strings.TrimSpace(blankLinesPattern.ReplaceAllString(renderText(document), "\n\n"))
}

func renderText(node *html.Node) string {
	if node.Type == html.TextNode {
		return node.Data
	}
	var content strings.Builder
	for child := range node.ChildNodes() {
		content.WriteString(renderText(child))
	}
	text := content.String()

	switch node.DataAtom {
	case atom.Script, atom.Style:
		return ""
	case atom.Br:
		return "\n"
	case atom.Li:
		return "\n• " + strings.TrimSpace(text)
	case atom.P, atom.Div, atom.Ul, atom.Ol, atom.Tr, atom.H1, atom.H2, atom.H3, atom.H4:
		return "\n" + text + "\n"
	case atom.Td, atom.Th:
		return text + " "
	case atom.A:
		for _, attribute := range node.Attr {
			if attribute.Key == "href" && !strings.Contains(attribute.Val, text) {
				return text + " (" + attribute.Val + ")"
			}
		}
	}
	return text
}
