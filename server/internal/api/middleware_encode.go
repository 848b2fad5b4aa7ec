package api

import (
	"bytes"
	"io"
	"net/http"
	"strconv"
	"strings"
	"sync"

	"github.com/cespare/xxhash/v2"
	gingzip "github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzip"
)

const (
	minCompressedBytes   = 1400    // A shorter body fits in one packet either way.
	maxPooledBufferBytes = 4 << 20 // Holds the largest nearby search.
)

var (
	bufferPool     = sync.Pool{New: func() any { return new(bytes.Buffer) }}
	compressorPool = sync.Pool{New: func() any {
		// Its small tables stay in the processor's cache, which makes it the fastest for a usual body.
		compressor, _ := gzip.NewWriterLevel(nil, gzip.StatelessCompression) // Only an invalid level is an error.
		return compressor
	}}
)

// bufferedWriter holds a response back until its ETag and content coding are known.
type bufferedWriter struct {
	gin.ResponseWriter
	buffer     *bytes.Buffer // nil until the first write.
	cachedBody *cachedJSON   // Replaces buffer when it is set.
}

func (w *bufferedWriter) Write(data []byte) (int, error)       { return w.getBody().Write(data) }
func (w *bufferedWriter) WriteString(text string) (int, error) { return w.getBody().WriteString(text) }
func (w *bufferedWriter) WriteHeaderNow()                      {}
func (w *bufferedWriter) Written() bool                        { return w.buffer != nil && w.buffer.Len() > 0 }

// getBody takes a buffer on first use, so that requests that wait for the database hold none.
func (w *bufferedWriter) getBody() *bytes.Buffer {
	if w.buffer == nil {
		w.buffer = bufferPool.Get().(*bytes.Buffer)
	}
	return w.buffer
}

// Unwrap lets http.ResponseController reach the connection.
func (w *bufferedWriter) Unwrap() http.ResponseWriter { return w.ResponseWriter }

// encodeResponse compresses responses, and answers conditional requests for public reads.
func encodeResponse(c *gin.Context) {
	operation := getOperation(c)
	if operation.isPublicRead {
		c.Header("Cache-Control", "no-cache") // A cache revalidates each time, so an edit shows at once.
	} else {
		c.Header("Cache-Control", "no-store")
	}
	if operation.isStreamed {
		return
	}

	writer := &bufferedWriter{ResponseWriter: c.Writer}
	c.Writer = writer
	defer func() {
		c.Writer = writer.ResponseWriter
		releaseBuffer(writer.getBody())
	}()
	c.Next()

	if operation.isPublicRead && writer.Status() == http.StatusOK {
		etag := writer.getETag()
		writer.Header().Set("ETag", etag)
		writer.Header().Add("Vary", "Accept-Encoding")
		if matchesETag(c.GetHeader("If-None-Match"), etag) {
			writer.Header().Del("Content-Length")
			writer.WriteHeader(http.StatusNotModified)
			return
		}
	}
	// A write fails only when the client has disconnected or stopped reading.
	_ = writer.sendBody(acceptsGzip(c.GetHeader("Accept-Encoding")))
}

// compressStream compresses the responses that encodeResponse does not buffer. It runs after
// limitBody because its writer hides the connection from http.ResponseController.
func compressStream() gin.HandlerFunc {
	return gingzip.Gzip(gingzip.BestSpeed, gingzip.WithCustomShouldCompressFn(func(c *gin.Context) bool {
		return getOperation(c).isStreamed && acceptsGzip(c.GetHeader("Accept-Encoding"))
	}))
}

func (w *bufferedWriter) getETag() string {
	if w.cachedBody != nil {
		return w.cachedBody.etag
	}
	return formatETag(xxhash.Sum64(w.getBody().Bytes()))
}

func (w *bufferedWriter) sendBody(canCompress bool) error {
	body := w.getBody().Bytes()
	switch {
	case w.cachedBody != nil && canCompress:
		w.Header().Set("Content-Encoding", "gzip")
		return w.sendBytes(w.cachedBody.compressed)
	case w.cachedBody != nil:
		decompressor, err := gzip.NewReader(bytes.NewReader(w.cachedBody.compressed))
		if err == nil {
			_, err = io.Copy(w.ResponseWriter, decompressor)
		}
		return err
	case canCompress && len(body) >= minCompressedBytes && !strings.HasPrefix(w.Header().Get("Content-Type"), "image/"):
		compressed := bufferPool.Get().(*bytes.Buffer)
		defer releaseBuffer(compressed)
		if err := compress(compressed, body); err != nil {
			return err
		}
		w.Header().Set("Content-Encoding", "gzip")
		return w.sendBytes(compressed.Bytes())
	case len(body) > 0:
		return w.sendBytes(body)
	default:
		return nil
	}
}

func (w *bufferedWriter) sendBytes(body []byte) error {
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	_, err := w.ResponseWriter.Write(body)
	return err
}

func compress(destination *bytes.Buffer, body []byte) error {
	compressor := compressorPool.Get().(*gzip.Writer)
	defer compressorPool.Put(compressor)
	compressor.Reset(destination)
	if _, err := compressor.Write(body); err != nil {
		return err
	}
	return compressor.Close()
}

func releaseBuffer(buffer *bytes.Buffer) {
	if buffer.Cap() <= maxPooledBufferBytes {
		buffer.Reset()
		bufferPool.Put(buffer)
	}
}

// formatETag returns a weak tag, since the same tag names the compressed and the plain body.
func formatETag(hash uint64) string {
	return `W/"` + strconv.FormatUint(hash, 16) + `"`
}

func matchesETag(ifNoneMatch, etag string) bool {
	return ifNoneMatch == "*" || strings.Contains(ifNoneMatch, strings.TrimPrefix(etag, "W/"))
}

func acceptsGzip(acceptEncoding string) bool {
	for item := range strings.SplitSeq(acceptEncoding, ",") {
		coding, weight, hasWeight := strings.Cut(strings.ReplaceAll(item, " ", ""), ";q=")
		if strings.EqualFold(coding, "gzip") {
			return !hasWeight || strings.Trim(weight, "0.") != ""
		}
	}
	return false
}
