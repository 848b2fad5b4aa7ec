package api

import (
	"context"
	"errors"
	"io"
	"os"

	"hereabouts/server/internal/importer"
)

// ExportCatalog returns every venue or event as CSV. The export goes through a temporary file, because
// the response states its size first and the largest export does not fit in memory.
func (s *Server) ExportCatalog(ctx context.Context, request ExportCatalogRequestObject) (ExportCatalogResponseObject, error) {
	file, err := os.CreateTemp("", "hereabouts-export-*.csv")
	if err != nil {
		return nil, err
	}
	byteCount, err := s.spoolExport(ctx, importer.Subject(request.Subject), file)
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	// The response closes file.
	return ExportCatalog200TextCsvResponse{Body: file, Headers: ExportCatalog200ResponseHeaders{XExportBytes: byteCount}}, nil
}

// spoolExport writes the export to file and rewinds it.
func (s *Server) spoolExport(ctx context.Context, subject importer.Subject, file *os.File) (byteCount int64, err error) {
	// An unlinked file stays usable until it is closed, and a killed process leaves nothing behind.
	if err := os.Remove(file.Name()); err != nil {
		return 0, err
	}
	if err := importer.Export(ctx, s.store, subject, file); err != nil {
		return 0, err
	}
	if byteCount, err = file.Seek(0, io.SeekCurrent); err != nil {
		return 0, err
	}
	_, err = file.Seek(0, io.SeekStart)
	return byteCount, err
}
