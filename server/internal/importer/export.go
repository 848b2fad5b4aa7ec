package importer

import (
	"context"
	"encoding/csv"
	"io"
	"strconv"
	"strings"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\ufeff"

type exportColumn[Record any] struct {
	field   column.Field
	getText func(*Record) string
}

var venueColumns = []exportColumn[model.Venue]{
	{column.Name, func(v *model.Venue) string { return v.Name }},
	{column.OtherNames, func(v *model.Venue) string { return cell.FormatList(v.OtherNames) }},
	{column.Category, func(v *model.Venue) string { return string(v.Category) }},
	{column.Address, func(v *model.Venue) string { return v.Address }},
	{column.Postcode, func(v *model.Venue) string { return v.Postcode }},
	{column.Lat, func(v *model.Venue) string { return strconv.FormatFloat(v.Lat, 'f', -1, 64) }},
	{column.Lon, func(v *model.Venue) string { return strconv.FormatFloat(v.Lon, 'f', -1, 64) }},
	{column.Description, func(v *model.Venue) string { return v.Description }},
	{column.WebsiteURL, func(v *model.Venue) string { return v.WebsiteURL }},
	{column.OpeningHours, formatWeeklyHours},
	{column.HoursExceptions, formatHoursExceptions},
	{column.OpeningNotes, func(v *model.Venue) string { return v.OpeningNotes }},
	{column.StepFreeEntry, func(v *model.Venue) string { return string(v.StepFreeEntry) }},
	{column.AccessibleToilet, func(v *model.Venue) string { return string(v.AccessibleToilet) }},
	{column.HearingLoop, func(v *model.Venue) string { return string(v.HearingLoop) }},
	{column.Archived, func(v *model.Venue) string { return strconv.FormatBool(v.Archived) }},
	{column.ExternalID, func(v *model.Venue) string { return v.ExternalID }},
	{column.CatalogID, func(v *model.Venue) string { return v.ID.String() }},
}

var eventColumns = []exportColumn[model.Event]{
	{column.Title, func(e *model.Event) string { return e.Title }},
	{column.Venue, func(e *model.Event) string { return e.Venue.Name }},
	{column.Kind, func(e *model.Event) string { return string(e.Kind) }},
	{column.StartDate, func(e *model.Event) string { return e.StartDate.String() }},
	{column.EndDate, func(e *model.Event) string { return e.EndDate.String() }},
	{column.StartTime, func(e *model.Event) string { return formatOptionalTime(e.StartTime) }},
	{column.EndTime, formatEndTime},
	{column.PriceType, func(e *model.Event) string { return string(e.PriceType) }},
	{column.PriceNote, func(e *model.Event) string { return e.PriceNote }},
	{column.BookingURL, func(e *model.Event) string { return e.BookingURL }},
	{column.AccessFeatures, func(e *model.Event) string { return cell.FormatAccessFeatures(e.AccessFeatures) }},
	{column.Description, func(e *model.Event) string { return e.Description }},
	{column.Status, func(e *model.Event) string { return string(e.Status) }},
	{column.ExternalID, func(e *model.Event) string { return e.ExternalID }},
	{column.SeriesID, formatSeriesID},
	{column.VenueID, func(e *model.Event) string { return e.VenueID.String() }},
	{column.CatalogID, func(e *model.Event) string { return e.ID.String() }},
}

// Export streams every venue or event to output, as CSV that imports back unchanged.
func Export(ctx context.Context, db *store.Store, subject Subject, output io.Writer) error {
	if subject == SubjectVenues {
		return writeCSV(ctx, output, venueColumns, db.VisitAllVenues)
	}
	return writeCSV(ctx, output, eventColumns, db.VisitAllEvents)
}

func writeCSV[Record any](
	ctx context.Context, output io.Writer, columns []exportColumn[Record],
	visitAll func(ctx context.Context, visit func(*Record) error) error,
) error {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	cells := make([]string, len(columns))
	for index, exported := range columns {
		cells[index] = strings.ReplaceAll(exported.field.ToLabel(), " ", "_")
	}
	cells[0] = byteOrderMark + cells[0]
	if err := writer.Write(cells); err != nil {
		return err
	}

	err := visitAll(ctx, func(record *Record) error {
		for index, exported := range columns {
			cells[index] = exported.getText(record)
			if exported.field != column.Lon { // A negative longitude has to stay a number.
				cells[index] = cell.Escape(cells[index])
			}
		}
		return writer.Write(cells)
	})
	if err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

func formatWeeklyHours(venue *model.Venue) string {
	if venue.OpeningHours == nil {
		return ""
	}
	return cell.FormatWeeklyHours(venue.OpeningHours.Weekly)
}

func formatHoursExceptions(venue *model.Venue) string {
	if venue.OpeningHours == nil {
		return ""
	}
	return cell.FormatHoursExceptions(venue.OpeningHours.Exceptions)
}

func formatEndTime(event *model.Event) string {
	if event.EndTime == nil {
		return ""
	}
	return cell.FormatEndTime(event.StartTime, *event.EndTime)
}

func formatSeriesID(event *model.Event) string {
	if event.SeriesID == nil {
		return ""
	}
	return event.SeriesID.String()
}
