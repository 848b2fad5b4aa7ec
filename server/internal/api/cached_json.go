package api

import (
	"net/http"

	"github.com/cespare/xxhash/v2"
	"github.com/gin-gonic/gin"

	"hereabouts/server/internal/deflate"
)

// cachedJSON is a response body that is encoded, compressed and hashed once, and then served to
// many requests. To return one from a handler, give it the operation's Visit method, which calls visit.
type cachedJSON struct {
	compressed []byte
	etag       string
}

func newCachedJSON(fragments ...deflate.Fragment) *cachedJSON {
	compressed := deflate.JoinAsGzip(fragments)
	return &cachedJSON{compressed: compressed, etag: formatETag(xxhash.Sum64(compressed))}
}

// visit answers 200 with the body. writer must be the one that encodeResponse installed.
func (body *cachedJSON) visit(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", gin.MIMEJSON)
	writer.(*bufferedWriter).cachedBody = body
	return nil
}
