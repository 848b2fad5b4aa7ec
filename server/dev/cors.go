package main

import (
	"net/http"
	"net/url"
)

// allowPreviewOrigins lets the browser preview, which runs on another loopback port, call the API.
// A phone sends no Origin header, so production needs no CORS.
func allowPreviewOrigins(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		header := writer.Header()
		header.Add("Vary", "Origin")
		origin, err := url.Parse(request.Header.Get("Origin"))
		if err != nil || !isLoopbackHost(origin.Hostname()) {
			next.ServeHTTP(writer, request)
			return
		}
		header.Set("Access-Control-Allow-Origin", origin.String())
		header.Set("Access-Control-Expose-Headers", "Content-Disposition, ETag, Retry-After, X-Export-Bytes, X-Request-Id, X-Session-Token")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
			return
		}
		header.Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
		header.Set("Access-Control-Allow-Headers", "Authorization, Content-Type, If-None-Match")
		header.Set("Access-Control-Max-Age", "7200")
		writer.WriteHeader(http.StatusNoContent)
	})
}
