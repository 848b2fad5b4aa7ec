package editing

import (
	"context"
	"time"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// unusedPhotoRetention is how long a form can stay open between an upload and its save.
const unusedPhotoRetention = 7 * 24 * time.Hour

// PurgeUnusedPhotos deletes the photos that no venue or event uses, except recent uploads.
func PurgeUnusedPhotos(ctx context.Context, db *store.Store, now time.Time) error {
	return db.DeleteUnusedPhotos(ctx, now.Add(-unusedPhotoRetention))
}

func checkPhotoExists(ctx context.Context, db *store.Store, photo *model.Photo) error {
	if photo == nil {
		return nil
	}
	exists, err := db.HasPhoto(ctx, photo.ID)
	if err == nil && !exists {
		return model.NewFieldError("photo", "must be uploaded again")
	}
	return err
}
