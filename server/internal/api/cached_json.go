package api

import (
	"bytes"
	"io"
	"net/http"

	"github.com/cespare/xxhash/v2"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzip"
)

// cachedJSON is a response body that is encoded, compressed and hashed once, and then served to
// many requests. To return one from a handler, give it the operation's Visit method, which calls visit.
type cachedJSON struct {
	compressed []byte
	etag       string
}

// buildCachedJSON caches what writeJSON writes, without holding the uncompressed body in memory.
func buildCachedJSON(compressionLevel int, writeJSON func(io.Writer) error) (*cachedJSON, error) {
	var compressed bytes.Buffer
	compressor, err := gzip.NewWriterLevel(&compressed, compressionLevel)
	if err != nil {
		return nil, err
	}
	hash := xxhash.New()
	if err := writeJSON(io.MultiWriter(compressor, hash)); err != nil {
		return nil, err
	}
	if err := compressor.Close(); err != nil {
		return nil, err
	}
	return &cachedJSON{compressed: bytes.Clone(compressed.Bytes()), etag: formatETag(hash.Sum64())}, nil
}

// visit answers 200 with the body. writer must be the one that encodeResponse installed.
func (body *cachedJSON) visit(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", gin.MIMEJSON)
	writer.(*bufferedWriter).cachedBody = body
	return nil
}
