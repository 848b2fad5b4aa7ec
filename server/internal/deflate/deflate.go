// Package deflate builds a gzip body from fragments that are compressed separately, so that a change
// to one fragment costs only its own compression.
package deflate

import (
	"bytes"
	"encoding/binary"
	"encoding/json"
	"hash/crc32"
	"io"
	"sync"

	"github.com/klauspost/compress/flate"
)

var (
	gzipHeader = []byte{0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff} // RFC 1952: DEFLATE, with no optional fields.
	finalBlock = []byte{0x03, 0}                               // RFC 1951: an empty block with BFINAL set.
	zeroBytes  = make([]byte, 16<<10)
)

// Fragment is a run of DEFLATE blocks that ends on a byte boundary and refers to no earlier data, so
// it may follow any other. The zero value is empty.
type Fragment struct {
	blocks   []byte
	checksum uint32 // The CRC-32 of the uncompressed bytes.
	size     int    // Their count.
}

// Compressor makes fragments at one level. It is safe for concurrent use.
type Compressor struct{ writers sync.Pool } // Each writer has about 1 MB of tables.

// The compressors.
var (
	Fast    = newCompressor(flate.BestSpeed)
	Default = newCompressor(flate.DefaultCompression)
)

func newCompressor(level int) *Compressor {
	return &Compressor{writers: sync.Pool{New: func() any {
		writer, _ := flate.NewWriter(nil, level) // Only an invalid level is an error.
		return writer
	}}}
}

// Compress returns a fragment of what write writes. Only write can fail, since the output is in memory.
func (c *Compressor) Compress(write func(io.Writer) error) (Fragment, error) {
	var blocks bytes.Buffer
	flateWriter := c.writers.Get().(*flate.Writer)
	defer c.writers.Put(flateWriter)
	flateWriter.Reset(&blocks)

	writer := checksumWriter{Writer: flateWriter}
	if err := write(&writer); err != nil {
		return Fragment{}, err
	}
	err := flateWriter.Flush() // Close would mark the last block as final.
	return Fragment{blocks: bytes.Clone(blocks.Bytes()), checksum: writer.checksum, size: writer.size}, err
}

// CompressJSON returns a fragment of the JSON encoding of value.
func (c *Compressor) CompressJSON(value any) (Fragment, error) {
	return c.Compress(func(writer io.Writer) error { return json.NewEncoder(writer).Encode(value) })
}

// CompressText returns a fragment of text.
func (c *Compressor) CompressText(text string) Fragment {
	fragment, _ := c.Compress(func(writer io.Writer) error {
		_, err := io.WriteString(writer, text)
		return err
	})
	return fragment
}

type checksumWriter struct {
	io.Writer
	checksum uint32
	size     int
}

func (w *checksumWriter) Write(data []byte) (int, error) {
	w.checksum = crc32.Update(w.checksum, crc32.IEEETable, data)
	w.size += len(data)
	return w.Writer.Write(data)
}

// JoinAsGzip returns the fragments as one gzip member. A member for each fragment would also be valid
// gzip, but HTTP clients such as Android's OkHttp read only the first.
func JoinAsGzip(fragments []Fragment) []byte {
	pieces := [][]byte{gzipHeader}
	var checksum, size uint32
	for _, fragment := range fragments {
		pieces = append(pieces, fragment.blocks)
		checksum = shiftChecksum(checksum, fragment.size) ^ fragment.checksum
		size += uint32(fragment.size)
	}
	trailer := binary.LittleEndian.AppendUint32(binary.LittleEndian.AppendUint32(nil, checksum), size)
	return bytes.Join(append(pieces, finalBlock, trailer), nil)
}

// shiftChecksum returns what checksum contributes to a CRC-32 after byteCount more bytes. A CRC is
// linear, so that does not depend on the bytes. The complements cancel those in crc32.Update.
func shiftChecksum(checksum uint32, byteCount int) uint32 {
	for ; byteCount > 0; byteCount -= len(zeroBytes) {
		checksum = ^crc32.Update(^checksum, crc32.IEEETable, zeroBytes[:min(byteCount, len(zeroBytes))])
	}
	return checksum
}
