package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// CreatePhoto stores the sizes of a new photo.
func (s *Store) CreatePhoto(ctx context.Context, id uuid.UUID, sizes model.PhotoSizes, now time.Time) error {
	return translateError(s.db.WithContext(ctx).Table("photos").Create(map[string]any{
		"id": id, "thumbnail": sizes.Thumbnail, "cover": sizes.Cover, "created_at": now,
	}).Error)
}

// GetPhotoData returns the JPEG data of a photo's thumbnail or cover.
func (s *Store) GetPhotoData(ctx context.Context, id uuid.UUID, isThumbnail bool) ([]byte, error) {
	var row struct{ Data []byte }
	err := s.db.WithContext(ctx).Table("photos").
		Select("CASE WHEN ? THEN thumbnail ELSE cover END AS data", isThumbnail).
		Take(&row, "id = ?", id).Error
	return row.Data, translateError(err)
}

// HasPhoto reports whether the photo with id is stored.
func (s *Store) HasPhoto(ctx context.Context, id uuid.UUID) (bool, error) {
	var rowCount int64
	err := s.db.WithContext(ctx).Table("photos").Where("id = ?", id).Count(&rowCount).Error
	return rowCount > 0, translateError(err)
}

// DeleteUnusedPhotos deletes the photos that were uploaded before cutoff and belong to no venue or event.
func (s *Store) DeleteUnusedPhotos(ctx context.Context, cutoff time.Time) error {
	return translateError(s.db.WithContext(ctx).Exec(`
		DELETE FROM photos WHERE created_at < ?
		AND NOT EXISTS (SELECT FROM venues WHERE photo_id = photos.id)
		AND NOT EXISTS (SELECT FROM events WHERE photo_id = photos.id)`, cutoff).Error)
}
