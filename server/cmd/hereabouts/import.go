package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strconv"
	"strings"

	"hereabouts/server/internal/app"
	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// importRequest is the parsed command line of the import subcommand.
type importRequest struct {
	subject     importer.Subject
	path        string
	options     importer.Options
	shouldApply bool
}

func runImport(ctx context.Context, call invocation) error {
	request, err := parseImportArguments(call.args, call.stderr)
	if err != nil {
		return err
	}
	content, err := readImportFile(request.path)
	if err != nil {
		return err
	}
	file := importer.File{Subject: request.subject, Content: content}

	return call.useStore(ctx, func(database *store.Store) error {
		var report *importer.Report
		if request.shouldApply {
			report, err = importer.Apply(ctx, database, app.GetCurrentTime(), file, request.options, newProgressPrinter(call.stderr))
		} else {
			report, err = importer.Preview(ctx, database, app.GetCurrentTime(), file, request.options)
		}
		if model.HasErrorCode(err, model.CodeEncodingRequired) {
			return fmt.Errorf("%w\nPass --encoding %s for Excel on Windows, or --encoding %s for Excel on Mac",
				err, table.EncodingWindows, table.EncodingMacintosh)
		}
		if err != nil {
			return err
		}
		if err := printImportReport(call.stdout, report, request.shouldApply); err != nil {
			return err
		}
		if report.Counts.Refused > 0 && report.Counts.Refused == report.Counts.CountRows() {
			return errors.New("every row was refused")
		}
		return nil
	})
}

// parseImportArguments accepts flags before, between and after the subject and the path.
func parseImportArguments(args []string, stderr io.Writer) (importRequest, error) {
	var request importRequest
	flags := defineImportFlags(&request)
	flags.SetOutput(stderr)

	var operands []string
	for len(args) > 0 {
		if flags.Parse(args) != nil {
			return request, errUsage
		}
		if args = flags.Args(); len(args) > 0 {
			operands, args = append(operands, args[0]), args[1:]
		}
	}
	if len(operands) == 2 {
		request.subject, request.path = importer.Subject(operands[0]), operands[1]
	}
	if request.subject != importer.SubjectVenues && request.subject != importer.SubjectEvents {
		flags.Usage()
		return request, errUsage
	}
	return request, nil
}

func defineImportFlags(request *importRequest) *flag.FlagSet {
	options := &request.options
	options.Columns = map[int]column.Field{}

	flags := flag.NewFlagSet("import", flag.ContinueOnError)
	flags.BoolVar(&request.shouldApply, "apply", false, "write the changes instead of previewing them")
	flags.BoolVar(&options.Publish, "publish", false, "publish new events instead of keeping them as drafts")
	flags.BoolVar(&options.SiteListings, "site-listings", false, "publish a site listing for each venue with nothing listed")
	flags.StringVar(&options.Venue, "venue", "", "the venue, as `NAME_OR_ID`, of each event without one")
	flags.Func("category", "the `CATEGORY` of each new venue without one", func(value string) (err error) {
		options.Category, err = cell.Categories.Parse(value)
		return err
	})
	flags.Func("encoding", "the `ENCODING` of text that is not Unicode: windows-1252 or macintosh", func(value string) error {
		options.Encoding = table.Encoding(strings.ToLower(value))
		if options.Encoding != table.EncodingWindows && options.Encoding != table.EncodingMacintosh {
			return errors.New("expected windows-1252 or macintosh")
		}
		return nil
	})
	flags.Func("column", "read a column as a field, as `NUMBER=FIELD`; NUMBER= ignores it (repeatable)", func(value string) error {
		numberText, field, hasSeparator := strings.Cut(value, "=")
		number, err := strconv.Atoi(numberText)
		if err != nil || !hasSeparator {
			return errors.New("expected NUMBER=FIELD, such as 3=startDate")
		}
		options.Columns[number-1] = column.Field(field)
		return nil
	})
	return flags
}

func readImportFile(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return importer.ReadContent(file)
}
