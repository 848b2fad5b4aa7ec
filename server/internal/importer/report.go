package importer

import (
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
)

// Outcome is what an import does with a row.
type Outcome string

// The outcomes.
const (
	OutcomeCreated   Outcome = "created"
	OutcomeUpdated   Outcome = "updated"
	OutcomeUnchanged Outcome = "unchanged"
	OutcomeDuplicate Outcome = "duplicate"
	OutcomeRefused   Outcome = "refused"
)

// Severity says whether a Problem refuses its row.
type Severity string

// The severities.
const (
	SeverityError   Severity = "error"
	SeverityWarning Severity = "warning"
)

// Report says what an import does. It is stored as JSON with an applied upload.
type Report struct {
	Format       table.Format   `json:"format"`
	Fields       []column.Field `json:"fields"`
	Columns      []Column       `json:"columns"`
	Counts       Counts         `json:"counts"`
	Rows         []SampleRow    `json:"rows"`
	Problems     []Problem      `json:"problems"` // Errors first.
	ProblemCount int            `json:"problemCount"`
}

// Column is a column of the file with the field that it supplies.
type Column struct {
	Index   int          `json:"index"`
	Header  string       `json:"header"`
	Field   column.Field `json:"field"`
	Example string       `json:"example"`
}

// Counts holds the number of rows with each Outcome, and of the records that are not rows.
type Counts struct {
	Created        int `json:"created"`
	Updated        int `json:"updated"`
	Unchanged      int `json:"unchanged"`
	Duplicate      int `json:"duplicate"`
	Refused        int `json:"refused"`
	CreatedVenues  int `json:"createdVenues"` // By an events file.
	SiteListings   int `json:"siteListings"`
	UnlistedVenues int `json:"unlistedVenues"`
}

// SampleRow is a row as it was read.
type SampleRow struct {
	Line    int     `json:"line"`
	Outcome Outcome `json:"outcome"`
	Name    string  `json:"name"`
	Summary string  `json:"summary"`
}

// Problem is an error or a warning. Column is a header, or "" for the whole row.
type Problem struct {
	Line     int      `json:"line"`
	Column   string   `json:"column"`
	Severity Severity `json:"severity"`
	Message  string   `json:"message"`
}

// CountRows returns the number of rows in the file.
func (counts Counts) CountRows() int {
	return counts.Created + counts.Updated + counts.Unchanged + counts.Duplicate + counts.Refused
}
