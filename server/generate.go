// Package server holds the directives that generate the API's Go code from openapi.yaml.
package server

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// The generated code would parse the query string again for each parameter.
//go:generate gofmt -w -r "c.Request.URL.Query() -> getQuery(c)" internal/api/api.gen.go
