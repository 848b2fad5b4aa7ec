package api

import (
	"context"

	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
)

// UploadImportFile stores a file to preview and apply.
func (s *Server) UploadImportFile(ctx context.Context, request UploadImportFileRequestObject) (UploadImportFileResponseObject, error) {
	content, err := importer.ReadContent(request.Body)
	if err != nil {
		return nil, err
	}
	file := importer.File{Subject: importer.Subject(request.Params.Subject), Content: content}
	id, err := s.imports.CreateUpload(ctx, file, request.Params.FileName)
	if err != nil {
		return nil, err
	}
	return UploadImportFile201JSONResponse{ID: id}, nil
}

// PreviewImport reports what applying an upload would do.
func (s *Server) PreviewImport(ctx context.Context, request PreviewImportRequestObject) (PreviewImportResponseObject, error) {
	report, err := s.imports.PreviewUpload(ctx, request.ID, toImporterOptions(request.Body))
	if err != nil {
		return nil, err
	}
	return PreviewImport200JSONResponse(toImportReport(report)), nil
}

// ApplyImport applies an upload in one transaction.
func (s *Server) ApplyImport(ctx context.Context, request ApplyImportRequestObject) (ApplyImportResponseObject, error) {
	report, err := s.imports.ApplyUpload(ctx, request.ID, toImporterOptions(request.Body))
	if err != nil {
		return nil, err
	}
	return ApplyImport200JSONResponse(toImportReport(report)), nil
}

// GetImportProgress returns the progress of applying an upload, with its report once it is applied.
func (s *Server) GetImportProgress(ctx context.Context, request GetImportProgressRequestObject) (GetImportProgressResponseObject, error) {
	progress, report, err := s.imports.GetProgress(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response := GetImportProgress200JSONResponse{
		State:             ImportProgressState(progress.State),
		ProcessedRowCount: progress.ProcessedRowCount,
		TotalRowCount:     progress.TotalRowCount,
	}
	if report != nil {
		response.Report = new(toImportReport(report))
	}
	return response, nil
}

func toImporterOptions(body *ImportOptions) importer.Options {
	options := importer.Options{Columns: map[int]column.Field{}}
	var encoding ImportOptionsEncoding
	var choices []ColumnChoice
	assignIfPresent(&encoding, body.Encoding)
	assignIfPresent(&choices, body.Columns)
	assignIfPresent(&options.Category, body.Category)
	assignIfPresent(&options.Venue, body.Venue)
	assignIfPresent(&options.Publish, body.Publish)
	assignIfPresent(&options.SiteListings, body.SiteListings)

	options.Encoding = table.Encoding(encoding)
	for _, choice := range choices {
		options.Columns[choice.Index] = column.Field(choice.Field)
	}
	return options
}

func toImportReport(report *importer.Report) ImportReport {
	counts := report.Counts
	return ImportReport{
		Format: ImportReportFormat(report.Format),
		Fields: convertEach(report.Fields, func(field column.Field) string { return string(field) }),
		Columns: convertEach(report.Columns, func(c importer.Column) ImportColumn {
			return ImportColumn{Index: c.Index, Header: c.Header, Field: string(c.Field), Example: c.Example}
		}),
		Counts: ImportCounts{
			Created: counts.Created, Updated: counts.Updated, Unchanged: counts.Unchanged,
			Duplicate: counts.Duplicate, Refused: counts.Refused, CreatedVenues: counts.CreatedVenues,
			SiteListings: counts.SiteListings, UnlistedVenues: counts.UnlistedVenues,
		},
		Rows: convertEach(report.Rows, func(row importer.SampleRow) ImportRow {
			return ImportRow{Line: row.Line, Outcome: ImportRowOutcome(row.Outcome), Name: row.Name, Summary: row.Summary}
		}),
		Problems: convertEach(report.Problems, func(p importer.Problem) ImportProblem {
			return ImportProblem{Line: p.Line, Column: p.Column, Severity: ImportProblemSeverity(p.Severity), Message: p.Message}
		}),
		ProblemCount: report.ProblemCount,
	}
}
