package api

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
)

// DefaultTimeout is the deadline of an operation without x-timeout-seconds.
const DefaultTimeout = 10 * time.Second

const defaultMaxBodyBytes = 128 << 10

type contextKey int

const (
	operationKey contextKey = iota
	queryKey
	sessionKey
)

// accessLevel says who may call an operation. The zero value is the strictest.
type accessLevel int

const (
	accessEditor accessLevel = iota
	accessMember
	accessGuestOrMember // A session token is optional, and checked when it is present.
	accessPublic        // A session token is ignored.
)

// operation holds what the middleware needs from one operation of openapi.yaml.
type operation struct {
	parameters    openapi3.Parameters
	jsonBody      *openapi3.RequestBody // nil when the operation takes no body or a binary one.
	hasBinaryBody bool
	access        accessLevel
	timeout       time.Duration
	maxBodyBytes  int64
	isPublicRead  bool
	isStreamed    bool // The response is too large to buffer.
}

type route struct{ method, ginPath string }

type operationTable map[route]*operation

var loadOperations = sync.OnceValues(func() (operationTable, error) {
	spec, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded openapi.yaml: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationTable{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[route{method, toGinPath.Replace(path)}] = newOperation(method, path, definition)
		}
	}
	return operations, nil
})

func newOperation(method, path string, definition *openapi3.Operation) *operation {
	result := &operation{
		parameters:   definition.Parameters,
		access:       getAccessLevel(path, definition.Security),
		timeout:      DefaultTimeout,
		maxBodyBytes: defaultMaxBodyBytes,
	}
	result.isPublicRead = method == http.MethodGet && result.access == accessPublic
	if body := definition.RequestBody; body != nil {
		result.hasBinaryBody = body.Value.Content[gin.MIMEJSON] == nil
		if !result.hasBinaryBody {
			result.jsonBody = body.Value
		}
	}
	if response := definition.Responses.Status(http.StatusOK); response != nil {
		result.isStreamed = response.Value.Content["text/csv"] != nil
	}
	if seconds, isSet := definition.Extensions["x-timeout-seconds"].(float64); isSet {
		result.timeout = time.Duration(seconds) * time.Second
	}
	if byteCount, isSet := definition.Extensions["x-max-body-bytes"].(float64); isSet {
		result.maxBodyBytes = int64(byteCount)
	}
	return result
}

func getAccessLevel(path string, security *openapi3.SecurityRequirements) accessLevel {
	isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	switch {
	case strings.HasPrefix(path, "/editor/"):
		return accessEditor
	case security == nil:
		return accessMember
	case len(*security) == 0:
		return accessPublic
	case slices.ContainsFunc(*security, isAnonymous):
		return accessGuestOrMember
	default:
		return accessMember
	}
}

// resolve stores the operation of the route that Gin matched, for getOperation.
func (operations operationTable) resolve(c *gin.Context) {
	c.Set(operationKey, operations[route{c.Request.Method, c.FullPath()}])
}

func getOperation(c *gin.Context) *operation { return c.MustGet(operationKey).(*operation) }
