// Package server holds the directive that generates the API's Go code from openapi.yaml.
package server

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
