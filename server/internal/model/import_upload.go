package model

import (
	"time"

	"github.com/google/uuid"
)

// ImportUpload is a file that an editor has uploaded to preview and apply.
type ImportUpload struct {
	ID        uuid.UUID
	Subject   string
	FileName  string
	Content   []byte
	CreatedAt time.Time `gorm:"autoCreateTime:false"`
}

// ImportState is how far an ImportUpload has been applied.
type ImportState string

// The import states.
const (
	ImportUploaded ImportState = "uploaded"
	ImportApplying ImportState = "applying"
	ImportApplied  ImportState = "applied"
	ImportFailed   ImportState = "failed"
)

// ImportProgress is the state of an ImportUpload.
type ImportProgress struct {
	State             ImportState
	ProcessedRowCount int
	TotalRowCount     int
	Report            []byte // JSON. Nil until the state is ImportApplied.
}
