package api

import (
	"bytes"
	"context"
	"io"

	"github.com/google/uuid"

	"hereabouts/server/internal/photo"
)

// UploadPhoto stores the thumbnail and cover sizes of an image.
func (s *Server) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	data, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	sizes, err := photo.Render(ctx, data)
	if err != nil {
		return nil, err
	}
	id := uuid.New()
	if err := s.store.CreatePhoto(ctx, id, sizes, s.now()); err != nil {
		return nil, err
	}
	return UploadPhoto201JSONResponse{ID: id}, nil
}

// GetPhoto serves one size of a photo. A new upload has a new id, so the response never changes.
func (s *Server) GetPhoto(ctx context.Context, request GetPhotoRequestObject) (GetPhotoResponseObject, error) {
	data, err := s.store.GetPhotoData(ctx, request.ID, request.Size == PhotoSizeThumbnail)
	if err != nil {
		return nil, err
	}
	return GetPhoto200ImageJpegResponse{
		Body:          bytes.NewReader(data),
		ContentLength: int64(len(data)),
		Headers:       GetPhoto200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, nil
}
