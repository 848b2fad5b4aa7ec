package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// A claim is timed by the database's clock, which every replica shares. One that is not renewed,
// because its replica has stopped, expires and reads as failed.
const (
	nextClaimExpiry    = "clock_timestamp() + interval '30 seconds'"
	currentImportState = "CASE WHEN state = 'applying' AND claim_expires_at < clock_timestamp() THEN 'failed' ELSE state END"
	isClaimHeld        = "id = @id AND claim_token = @token AND state = 'applying'"
)

// ImportClaim is the exclusive right to apply one upload.
type ImportClaim struct {
	UploadID uuid.UUID
	Token    uuid.UUID
}

// CreateImportUpload inserts upload.
func (s *Store) CreateImportUpload(ctx context.Context, upload *model.ImportUpload) error {
	return translateError(s.db.WithContext(ctx).Create(upload).Error)
}

// GetImportUpload returns an upload with its content.
func (s *Store) GetImportUpload(ctx context.Context, id uuid.UUID) (*model.ImportUpload, error) {
	var upload model.ImportUpload
	if err := s.db.WithContext(ctx).Where("id = ?", id).Take(&upload).Error; err != nil {
		return nil, translateError(err)
	}
	return &upload, nil
}

// GetImportProgress returns the state of an upload.
func (s *Store) GetImportProgress(ctx context.Context, id uuid.UUID) (*model.ImportProgress, error) {
	var progress model.ImportProgress
	err := s.db.WithContext(ctx).Table("import_uploads").
		Select(currentImportState+" AS state, processed_row_count, total_row_count, report").
		Where("id = ?", id).Take(&progress).Error
	if err != nil {
		return nil, translateError(err)
	}
	return &progress, nil
}

// ClaimImportUpload marks an upload as applying. It is a conflict when the upload is applying or applied.
func (s *Store) ClaimImportUpload(ctx context.Context, id uuid.UUID) (ImportClaim, error) {
	claim := ImportClaim{UploadID: id, Token: uuid.New()}
	err := requireAffectedRow(s.db.WithContext(ctx).Exec(`
		UPDATE import_uploads
		SET state = 'applying', claim_token = ?, claim_expires_at = `+nextClaimExpiry+`, processed_row_count = 0
		WHERE id = ? AND `+currentImportState+` IN ('uploaded', 'failed')`, claim.Token, id))
	if !model.HasErrorCode(err, model.CodeNotFound) {
		return claim, err
	}
	progress, err := s.GetImportProgress(ctx, id)
	if err != nil {
		return claim, err
	}
	return claim, model.NewError(model.CodeConflict, "the upload's state is already %s", progress.State)
}

// RenewImportClaim extends claim and records its progress.
func (s *Store) RenewImportClaim(ctx context.Context, claim ImportClaim, processedRowCount, totalRowCount int) error {
	return s.updateClaimedUpload(ctx, claim,
		"claim_expires_at = "+nextClaimExpiry+", processed_row_count = @processed, total_row_count = @total",
		map[string]any{"processed": processedRowCount, "total": totalRowCount})
}

// CompleteImport records the report of claim's upload. Call it in the transaction that applies the upload.
func (s *Store) CompleteImport(ctx context.Context, claim ImportClaim, rowCount int, reportJSON []byte) error {
	return s.updateClaimedUpload(ctx, claim,
		"state = 'applied', processed_row_count = @count, total_row_count = @count, report = @report",
		map[string]any{"count": rowCount, "report": string(reportJSON)})
}

// FailImport releases claim, so that the upload can be applied again.
func (s *Store) FailImport(ctx context.Context, claim ImportClaim) error {
	return s.updateClaimedUpload(ctx, claim, "state = 'failed', processed_row_count = 0", map[string]any{})
}

// updateClaimedUpload is a conflict when claim is no longer held.
func (s *Store) updateClaimedUpload(ctx context.Context, claim ImportClaim, assignments string, parameters map[string]any) error {
	parameters["id"], parameters["token"] = claim.UploadID, claim.Token
	err := requireAffectedRow(s.db.WithContext(ctx).Exec(
		"UPDATE import_uploads SET "+assignments+" WHERE "+isClaimHeld, parameters))
	if model.HasErrorCode(err, model.CodeNotFound) {
		return model.NewError(model.CodeConflict, "another request has claimed the upload")
	}
	return err
}

// DeleteImportUploadsBefore deletes the uploads created before cutoff, except one that is being applied.
func (s *Store) DeleteImportUploadsBefore(ctx context.Context, cutoff time.Time) error {
	return translateError(s.db.WithContext(ctx).Exec(
		"DELETE FROM import_uploads WHERE created_at < ? AND "+currentImportState+" <> 'applying'", cutoff).Error)
}
