package api

import (
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"hereabouts/server/internal/view"
)

const pageSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; " +
	"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

// pageResponse is an HTML response. The generated ones cannot set a charset or security headers.
type pageResponse struct {
	status        int
	content       view.Content
	hasTokenInURL bool
}

func (page pageResponse) write(writer http.ResponseWriter) error {
	html, err := page.content.RenderHTML()
	if err != nil {
		return err
	}
	header := writer.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", pageSecurityPolicy)
	header.Set("Referrer-Policy", "no-referrer")
	if page.hasTokenInURL {
		header.Set("Cache-Control", "no-store")
		header.Set("X-Robots-Tag", "noindex")
	}
	writer.WriteHeader(page.status)
	_, err = io.WriteString(writer, html)
	return err
}

func (page pageResponse) VisitGetEventPageResponse(writer http.ResponseWriter) error {
	return page.write(writer)
}

func (page pageResponse) VisitGetSignInPageResponse(writer http.ResponseWriter) error {
	return page.write(writer)
}

func (page pageResponse) VisitGetUnsubscribePageResponse(writer http.ResponseWriter) error {
	return page.write(writer)
}

func (page pageResponse) VisitUnsubscribeResponse(writer http.ResponseWriter) error {
	return page.write(writer)
}

// isBrokenPageLink reports whether request is for a web page and failed with status because of its URL.
func isBrokenPageLink(request *http.Request, status int) bool {
	return strings.HasPrefix(request.URL.Path, "/pages/") && (status == http.StatusBadRequest || status == http.StatusNotFound)
}

func abortWithBrokenLinkPage(c *gin.Context) {
	c.Abort()
	page := pageResponse{status: http.StatusNotFound, content: view.NewBrokenLinkPage(), hasTokenInURL: true}
	if err := page.write(c.Writer); err != nil {
		_ = c.Error(err) // observeRequests logs it.
	}
}
