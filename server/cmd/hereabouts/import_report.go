package main

import (
	"cmp"
	"fmt"
	"io"
	"text/tabwriter"
	"time"

	"hereabouts/server/internal/importer"
)

const progressPrintInterval = time.Second

func newProgressPrinter(output io.Writer) importer.ProgressFunc {
	printedAt := time.Now()
	return func(processedRowCount, totalRowCount int) {
		if time.Since(printedAt) >= progressPrintInterval {
			printedAt = time.Now()
			fmt.Fprintf(output, "%d of %d rows\n", processedRowCount, totalRowCount)
		}
	}
}

func printImportReport(output io.Writer, report *importer.Report, isApplied bool) error {
	writer := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(writer, "Columns")
	for _, column := range report.Columns {
		fmt.Fprintf(writer, "  %d\t%s\t%s\t%s\n", column.Index+1, column.Header, cmp.Or(column.Field, "(ignored)"), column.Example)
	}
	if len(report.Rows) > 0 {
		fmt.Fprintln(writer, "\nFirst rows")
	}
	for _, row := range report.Rows {
		fmt.Fprintf(writer, "  line %d\t%s\t%s\t%s\n", row.Line, row.Outcome, row.Name, row.Summary)
	}
	if len(report.Problems) > 0 {
		fmt.Fprintln(writer, "\nProblems")
	}
	for _, problem := range report.Problems {
		position := fmt.Sprintf("line %d", problem.Line)
		if problem.Column != "" {
			position += ", " + problem.Column
		}
		fmt.Fprintf(writer, "  %s: %s: %s\n", position, problem.Severity, problem.Message)
	}

	counts := report.Counts
	fmt.Fprintf(writer, "\nRows: %d (%d created, %d updated, %d unchanged, %d duplicate, %d refused)\n",
		counts.CountRows(), counts.Created, counts.Updated, counts.Unchanged, counts.Duplicate, counts.Refused)
	if counts.CreatedVenues > 0 {
		fmt.Fprintf(writer, "New venues: %d\n", counts.CreatedVenues)
	}
	if counts.SiteListings > 0 {
		fmt.Fprintf(writer, "Site listings: %d\n", counts.SiteListings)
	}
	if counts.UnlistedVenues > 0 {
		fmt.Fprintf(writer, "Venues with nothing listed, so not on the map: %d (see --site-listings)\n", counts.UnlistedVenues)
	}
	if isApplied {
		fmt.Fprintln(writer, "Applied.")
	} else {
		fmt.Fprintln(writer, "This is a preview. Add --apply to write the changes.")
	}
	return writer.Flush()
}
