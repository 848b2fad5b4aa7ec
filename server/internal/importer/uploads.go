package importer

import (
	"context"
	"encoding/json"
	"errors"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const (
	uploadRetention       = 24 * time.Hour
	applyTimeout          = 5 * time.Minute
	releaseTimeout        = 10 * time.Second
	progressInterval      = 500 * time.Millisecond
	maxStoredProblemCount = 1000
	// Each import holds its file, and the records that its rows match, in memory.
	maxConcurrentImportCount = 2
)

// Uploads previews and applies files that are stored in the database, so that any replica can
// continue an import or report its progress.
type Uploads struct {
	store     *store.Store
	now       func() time.Time
	semaphore *semaphore.Weighted
}

// NewUploads returns an Uploads that reads the time from now.
func NewUploads(db *store.Store, now func() time.Time) *Uploads {
	return &Uploads{store: db, now: now, semaphore: semaphore.NewWeighted(maxConcurrentImportCount)}
}

// CreateUpload stores a file for uploadRetention.
func (u *Uploads) CreateUpload(ctx context.Context, file File, fileName string) (uuid.UUID, error) {
	upload := model.ImportUpload{
		ID: uuid.New(), Subject: string(file.Subject), FileName: fileName, Content: file.Content, CreatedAt: u.now(),
	}
	return upload.ID, u.store.CreateImportUpload(ctx, &upload)
}

// PurgeExpired deletes the uploads that are older than uploadRetention.
func (u *Uploads) PurgeExpired(ctx context.Context) error {
	return u.store.DeleteImportUploadsBefore(ctx, u.now().Add(-uploadRetention))
}

// PreviewUpload reports what ApplyUpload would do.
func (u *Uploads) PreviewUpload(ctx context.Context, id uuid.UUID, options Options) (*Report, error) {
	if err := u.semaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer u.semaphore.Release(1)
	file, err := u.loadFile(ctx, id)
	if err != nil {
		return nil, err
	}
	report, err := Preview(ctx, u.store, u.now(), file, options)
	if err != nil {
		return nil, err
	}
	return limitProblems(report), nil
}

// ApplyUpload applies an upload once. A call while another is running, or after one has succeeded,
// is a conflict. Cancelling ctx does not stop it, and its report is committed with the import, so
// a client that loses its connection can still read the outcome.
func (u *Uploads) ApplyUpload(ctx context.Context, id uuid.UUID, options Options) (report *Report, err error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), applyTimeout)
	defer cancel()
	claim, err := u.store.ClaimImportUpload(ctx, id)
	if err != nil {
		return nil, err
	}
	onProgress, stopPublishing := u.publishProgress(ctx, claim)
	defer func() {
		stopPublishing()
		if report == nil {
			releaseCtx, cancelRelease := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
			defer cancelRelease()
			err = errors.Join(err, u.store.FailImport(releaseCtx, claim))
		}
	}()

	if err := u.semaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer u.semaphore.Release(1)
	file, err := u.loadFile(ctx, id)
	if err != nil {
		return nil, err
	}
	return applyFile(ctx, u.store, u.now(), file, options, onProgress, func(tx *store.Store, report *Report) error {
		encodedReport, err := json.Marshal(limitProblems(report))
		if err != nil {
			return err
		}
		return tx.CompleteImport(ctx, claim, report.Counts.CountRows(), encodedReport)
	})
}

// GetProgress returns the state of an upload and, once it is applied, its report.
func (u *Uploads) GetProgress(ctx context.Context, id uuid.UUID) (progress *model.ImportProgress, report *Report, err error) {
	if progress, err = u.store.GetImportProgress(ctx, id); err == nil && progress.Report != nil {
		err = json.Unmarshal(progress.Report, &report)
	}
	return progress, report, err
}

// publishProgress writes the latest progress outside the import's transaction, which also renews
// the claim, until stop is called.
func (u *Uploads) publishProgress(ctx context.Context, claim store.ImportClaim) (onProgress ProgressFunc, stop func()) {
	var processed, total atomic.Int64
	var publisher sync.WaitGroup
	done := make(chan struct{})
	publisher.Go(func() {
		ticker := time.NewTicker(progressInterval)
		defer ticker.Stop()
		for {
			select {
			case <-done:
				return
			case <-ticker.C:
				// The next tick retries, and CompleteImport fails if the claim has been taken over.
				_ = u.store.RenewImportClaim(ctx, claim, int(processed.Load()), int(total.Load()))
			}
		}
	})
	onProgress = func(processedRowCount, totalRowCount int) {
		total.Store(int64(totalRowCount))
		processed.Store(int64(processedRowCount))
	}
	return onProgress, func() { close(done); publisher.Wait() }
}

func (u *Uploads) loadFile(ctx context.Context, id uuid.UUID) (File, error) {
	upload, err := u.store.GetImportUpload(ctx, id)
	if err != nil {
		return File{}, err
	}
	return File{Subject: Subject(upload.Subject), Content: upload.Content}, nil
}

func limitProblems(report *Report) *Report {
	report.Problems = report.Problems[:min(len(report.Problems), maxStoredProblemCount)]
	return report
}
